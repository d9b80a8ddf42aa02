export { matchDeleted, rulebookDeleted, tablesReplaced } from './actions'
export { compareWithBackup } from './backupComparison'
export { selectUpcomingExport } from './calendarSelectors'
export { deleteCalendarEvents, exportToCalendar, inspectCalendar } from './calendarThunks'
export { downloadRulebook, fetchCatalogue } from './catalogueThunks'
export {
  deleteAllData,
  exportBackup,
  keepDailyCopy,
  replaceData,
  saveNow,
  startEmpty,
} from './dataThunks'
export { selectFinanceEntries } from './FinanceEntriesSlice'
export { selectMatchDays } from './MatchDaysSlice'
export { selectMatch, selectMatches } from './MatchesSlice'
export {
  removeFinanceEntry,
  removeNote,
  removeTeamMember,
  saveFinanceEntry,
  saveNote,
  saveTeamMember,
} from './matchRowThunks'
export { assignRole, moveStatus, saveMatches, updateMatch } from './matchThunks'
export { selectNotes } from './NotesSlice'
export {
  applySourceChange,
  dismissSourceChange,
  fetchMatchList,
  importMatches,
} from './onlineImportThunks'
export {
  rulebookChanged,
  selectRulebook,
  selectRulebooks,
  selectRulebooksByTitle,
  starToggled,
} from './RulebooksSlice'
export { addRulebook, attachRulebookFile, deleteRulebook, registerRulebook } from './rulebookThunks'
export {
  selectActiveOrNextMatch,
  selectAllYearsPoints,
  selectCurrentYear,
  selectMatchesInDateRange,
  selectOverdueMatches,
  selectRoleOnDate,
  selectStanding,
  selectStandingMatches,
  selectStandingTargets,
  selectYearEntries,
  selectYearPoints,
  selectYearPointsByType,
  selectYearTotalsByCurrency,
} from './seasonSelectors'
export {
  selectClashingIds,
  selectColleagues,
  selectCommitments,
  selectCountedMatches,
  selectCountedMatchesOfYear,
  selectMatchesByStatus,
} from './selectors'
export { selectSettings, settingsChanged } from './SettingsSlice'
export { createStore } from './store'
export { selectTeamMembers } from './TeamMembersSlice'
export { readClock, selectToday } from './TodaySlice'
