import { createSelector } from '@reduxjs/toolkit'
import {
  earnsPoints,
  findClashingIds,
  groupByStatus,
  isCommitment,
  listColleagues,
  startingInYear,
} from '../season'
import { compareText } from '../text'
import { selectMatches } from './MatchesSlice'
import { rowsOf } from './matchRows'

export const selectMatchesByDate = createSelector([selectMatches], (matches) =>
  [...matches].sort((a, b) => compareText(a.startDate, b.startDate)),
)

export const selectCountedMatches = createSelector(
  [selectMatchesByDate, (state) => state.matchDays],
  (matches, days) => matches.filter((match) => earnsPoints(match, rowsOf(days, match.id))),
)

export const selectCountedMatchesOfYear = createSelector(
  [selectCountedMatches, (_, year) => year],
  startingInYear,
)

export const selectMatchesByStatus = createSelector([selectMatchesByDate], groupByStatus)

export const selectCommitments = createSelector([selectMatchesByDate], (matches) =>
  matches.filter(isCommitment),
)

export const selectClashingIds = createSelector([selectCommitments], findClashingIds)

export const selectColleagues = createSelector(
  [selectMatchesByDate, (state) => state.teamMembers],
  (matches, teams) => listColleagues(matches.map(({ id }) => rowsOf(teams, id))),
)
