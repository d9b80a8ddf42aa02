export {
  filterExportableMatches,
  getExportStatus,
  getPreselectedCalendarId,
  hasCalendarEventIds,
  hasRole,
} from './calendarExport'
export { parseMarker } from './calendarMarker'
export { compareSnapshot, planCalendarExport, planCalendarRemoval } from './calendarPlan'
export { buildSearchRanges } from './calendarSearch'
export { groupByDiscipline, markStoredItems } from './catalogueItems'
export { clashesWith, findClashingIds, isCommitment } from './clashes'
export { droppedDays, planDays } from './days'
export { checkFinanceForm } from './financeForm'
export { checkMatchForm } from './matchForm'
export {
  buildCandidates,
  buildMatchInput,
  buildSourceSnapshot,
  groupCandidates,
} from './matchImport'
export { groupByStatus, searchMatches } from './matchList'
export {
  financeEntrySchema,
  matchDaySchema,
  matchSchema,
  noteInputSchema,
  noteSchema,
  teamMemberInputSchema,
  teamMemberSchema,
} from './matchSchemas'
export { checkMileage, mileageAmount } from './mileage'
export { DEFAULT_CURRENCY, signedAmount, sumEntries, withRunningBalance } from './money'
export {
  addMonths,
  filterByDateRange,
  filterByMonth,
  getMonth,
  listMatchesOnDate,
  listWeeks,
} from './month'
export { checkIdentityForm, checkMileageRateForm, checkTargetsForm } from './officerSettings'
export { earnsPoints, hasOfficerDay, startingInYear, sumPoints, sumPointsByType } from './points'
export { problemOf, Refusal, unreadable } from './problems'
export { addRecentSearch, deriveTitle, parsePageNumber } from './rulebookInput'
export {
  LARGEST_PDF_BYTES,
  LARGEST_PDF_MEGABYTES,
  LONGEST_SEARCH,
  rulebookInputSchema,
  rulebookSchema,
} from './rulebookSchema'
export { DEFAULT_SETTINGS, pointsByTypeSchema, settingsSchema } from './settingsSchema'
export { CATALOGUE_FIELDS, catalogueFieldsSchema, checkSourceUrlForm } from './sourceSettings'
export { getSourceHost, parseSourceUrl, resolveSourceUrl, urlField } from './sourceUrl'
export {
  computeStanding,
  findFirstRecordedYear,
  getOverallResult,
  getStandingStartYear,
  hasEarnedOrPlannedPoints,
  tallyPoints,
  WINDOW_YEAR_COUNT,
} from './standing'
export { allowedStatuses, awaitsCompletion } from './status'
export { listColleagues, suggestColleagues } from './team'
export { readDate } from './typedDates'
export { readNumber } from './typedNumbers'
export { findActiveOrNextMatch, isOverdue } from './upcoming'
export { checkRow, checkTyped, FIRST_YEAR, LAST_YEAR, momentField, optional } from './validation'
export {
  DAY_ROLES,
  FINANCE_CATEGORIES,
  FINANCE_KINDS,
  LANGUAGES,
  MATCH_ROW_TABLES,
  MATCH_TYPES,
  OFFICER_FUNCTIONS,
  STATUSES,
  THEMES,
} from './vocabulary'
export { groupEntriesByYear, sumByCurrency } from './yearFinances'
