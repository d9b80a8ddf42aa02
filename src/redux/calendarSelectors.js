import { createSelector } from '@reduxjs/toolkit'
import { filterExportableMatches, hasCalendarEventIds, hasRole } from '../season'
import { rowsOf } from './matchRows'
import { selectMatchesByDate } from './selectors'
import { selectToday } from './TodaySlice'

export const selectUpcomingExport = createSelector(
  [selectMatchesByDate, (state) => state.matchDays, selectToday],
  (allMatches, daysByMatch, today) => {
    const matches = filterExportableMatches(allMatches, today)
    const matchesWithRole = matches.filter(({ id }) => rowsOf(daysByMatch, id).some(hasRole))
    return {
      matchIds: matches.map(({ id }) => id),
      withoutRoleCount: matches.length - matchesWithRole.length,
      // A match without roles can still have events to remove.
      canExport: matchesWithRole.length > 0 || matches.some(hasCalendarEventIds),
    }
  },
)
