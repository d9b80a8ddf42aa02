export { droppedDays, planDays } from './days'
export {
  financeEntrySchema,
  matchDaySchema,
  matchInputSchema,
  matchSchema,
  noteInputSchema,
  noteSchema,
  teamMemberInputSchema,
  teamMemberSchema,
} from './matchSchemas'
export { DEFAULT_CURRENCY, signedAmount, sumEntries, withRunningBalance } from './money'
export { earnsPoints, hasOfficerDay, startingInYear, sumPoints, sumPointsByType } from './points'
export { problemOf, Refusal, unreadable } from './problems'
export { rulebookInputSchema, rulebookSchema } from './rulebookSchema'
export { DEFAULT_SETTINGS, pointsByTypeSchema, settingsSchema } from './settingsSchema'
export { allowedStatuses, awaitsCompletion } from './status'
export { readDate } from './typedDates'
export { readNumber } from './typedNumbers'
export { checkRow, checkTyped, FIRST_YEAR, LAST_YEAR } from './validation'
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
export { clashesWith, findClashingIds, isCommitment } from './clashes'
export { checkFinanceForm } from './financeForm'
export { checkMatchForm } from './matchForm'
export { groupByStatus, searchMatches } from './matchList'
export { checkMileage, mileageAmount } from './mileage'
export { listColleagues, suggestColleagues } from './team'
