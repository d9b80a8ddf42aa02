export { matchDeleted, rulebookDeleted, tablesReplaced } from './actions'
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
export { rulebookChanged, selectRulebook, selectRulebooks } from './RulebooksSlice'
export {
  selectClashingIds,
  selectColleagues,
  selectCommitments,
  selectCountedMatches,
  selectCountedMatchesOfYear,
  selectMatchesByDate,
  selectMatchesByStatus,
} from './selectors'
export { selectSettings, settingsChanged } from './SettingsSlice'
export { createStore } from './store'
export { selectTeamMembers } from './TeamMembersSlice'
export { readClock, selectToday } from './TodaySlice'
