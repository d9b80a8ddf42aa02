import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import {
  computeStanding,
  filterByDateRange,
  findActiveOrNextMatch,
  findFirstRecordedYear,
  getStandingStartYear,
  groupEntriesByYear,
  hasEarnedOrPlannedPoints,
  isOverdue,
  startingInYear,
  sumByCurrency,
  sumPoints,
  sumPointsByType,
} from '../season'
import { yearOf } from '../time'
import { selectMatchDays } from './MatchDaysSlice'
import { rowsOf } from './matchRows'
import {
  selectCommitments,
  selectCountedMatches,
  selectCountedMatchesOfYear,
  selectMatchesByDate,
} from './selectors'
import { selectSettings } from './SettingsSlice'
import { selectToday } from './TodaySlice'

// The Dashboard stays mounted behind other screens. Returning the previous array when its
// elements are unchanged keeps unrelated edits from re-rendering it. Reselect looks that array
// up by all inputs but the first, so the input that changes most often comes first.
const STABLE_ARRAY_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } }

const selectYearArgument = (_, year) => year

export const selectCurrentYear = (state) => yearOf(selectToday(state))

export const selectStandingTargets = (state) => selectSettings(state).standingTargets

export const selectRoleOnDate = (state, matchId, date) =>
  selectMatchDays(state, matchId).find((day) => day.date === date)?.role ?? 'None'

export const selectActiveOrNextMatch = createSelector(
  [selectCommitments, selectToday],
  findActiveOrNextMatch,
)

export const selectOverdueMatches = createSelector(
  [selectCommitments, selectToday],
  (matches, today) => matches.filter((match) => isOverdue(match, today)),
  STABLE_ARRAY_OPTIONS,
)

export const selectMatchesInDateRange = createSelector(
  [selectMatchesByDate, (_, firstDate) => firstDate, (_, firstDate, lastDate) => lastDate],
  filterByDateRange,
  STABLE_ARRAY_OPTIONS,
)

export const selectAllYearsPoints = createSelector([selectCountedMatches], sumPoints)

export const selectYearPoints = createSelector([selectCountedMatchesOfYear], sumPoints)

export const selectYearPointsByType = createSelector(
  [selectCountedMatches, selectYearArgument],
  (matches, year) => sumPointsByType(startingInYear(matches, year)),
  {
    memoizeOptions: {
      resultEqualityCheck: (previous, next) =>
        previous.every(({ points }, index) => points === next[index].points),
    },
  },
)

const selectMatchesInStandingYears = createSelector(
  [selectMatchesByDate, selectYearArgument, selectStandingTargets],
  (matches, year, targets) => {
    const firstDate = `${getStandingStartYear(year, targets)}-01-01`
    const lastDate = `${year}-12-31`
    return matches.filter(({ startDate }) => startDate >= firstDate && startDate <= lastDate)
  },
)

/** The matches behind the standing of a year, newest first. */
export const selectStandingMatches = createSelector(
  [(state) => state.matchDays, selectMatchesInStandingYears],
  (days, matches) =>
    matches.filter((match) => hasEarnedOrPlannedPoints(match, rowsOf(days, match.id))).reverse(),
  STABLE_ARRAY_OPTIONS,
)

const selectFirstRecordedYear = createSelector(
  [selectMatchesByDate, selectCurrentYear],
  findFirstRecordedYear,
)

export const selectStanding = createSelector(
  [
    selectStandingMatches,
    selectYearArgument,
    selectCurrentYear,
    selectFirstRecordedYear,
    selectStandingTargets,
  ],
  (matches, year, currentYear, firstRecordedYear, targets) =>
    computeStanding(matches, { year, currentYear, firstRecordedYear, targets }),
)

const selectEntriesByYear = createSelector([(state) => state.financeEntries], groupEntriesByYear)

export const selectYearEntries = createSelector(
  [selectEntriesByYear, selectYearArgument],
  (entriesByYear, year) => entriesByYear[year] ?? [],
  STABLE_ARRAY_OPTIONS,
)

export const selectYearTotalsByCurrency = createSelector([selectYearEntries], sumByCurrency)
