import fc from 'fast-check'
import {
  assignRole,
  matchDeleted,
  moveStatus,
  removeFinanceEntry,
  removeNote,
  removeTeamMember,
  rulebookChanged,
  rulebookDeleted,
  saveFinanceEntry,
  saveMatches,
  saveNote,
  saveTeamMember,
  settingsChanged,
  updateMatch,
} from '../../src/redux'
import { starToggled } from '../../src/redux/RulebooksSlice'
import { registerRulebook } from '../../src/redux/rulebookThunks'
import {
  checkFinanceForm,
  checkTyped,
  DAY_ROLES,
  FINANCE_CATEGORIES,
  FINANCE_KINDS,
  MATCH_TYPES,
  noteInputSchema,
  OFFICER_FUNCTIONS,
  STATUSES,
  teamMemberInputSchema,
} from '../../src/season'
import { addRecentSearch } from '../../src/season/rulebookInput'
import { addDays } from '../../src/time'
import { dateWithin } from './plannerArbitraries'

// Characters that JSON, UTF-8 or a text decoder treat specially, including a lone surrogate.
const SPECIAL_CHARACTERS = ['"', '\\', '\n', '\r', '\0', ' ', '\u2028', '\ufeff', '\ud83c', '🎯']

const typedText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
})
const nonBlankText = typedText.filter((text) => text.trim() !== '')
const points = fc.nat(198).map((halves) => halves / 2)
const date = dateWithin('2026-12-01', 60)
const dateRange = fc
  .tuple(date, fc.nat(13))
  .map(([startDate, extraDays]) => ({ startDate, endDate: addDays(startDate, extraDays) }))

const matchFields = fc.record({
  name: nonBlankText,
  matchType: fc.constantFrom(...MATCH_TYPES),
  status: fc.constantFrom(...STATUSES),
  roPoints: points,
  location: typedText,
  notes: typedText,
  discipline: typedText,
  externalId: typedText,
  officerFunction: fc.constantFrom(null, ...OFFICER_FUNCTIONS),
  abroad: fc.boolean(),
})

const settingsChanges = fc.record({
  officerName: fc.option(nonBlankText),
  defaultCalendarId: fc.constantFrom(null, '3'),
  language: fc.constantFrom(null, 'en', 'de'),
  standingEnabled: fc.boolean(),
  pointsByType: fc.record(Object.fromEntries(MATCH_TYPES.map((type) => [type, points]))),
})

/** Generates the values that `checkForm` accepts from the form `fields`. */
function generateFormResult(fields, checkForm) {
  return fc
    .record(fields)
    .map((formValues) => checkForm(formValues).value)
    .filter(Boolean)
}

const noteInput = generateFormResult({ text: typedText }, (formValues) =>
  checkTyped(noteInputSchema, formValues),
)

const teamMemberInput = generateFormResult(
  { name: typedText, function: fc.constantFrom(...OFFICER_FUNCTIONS), note: typedText },
  (formValues) => checkTyped(teamMemberInputSchema, formValues),
)

const financeInput = generateFormResult(
  {
    kind: fc.constantFrom(...FINANCE_KINDS),
    category: fc.constantFrom(...FINANCE_CATEGORIES),
    amount: fc.integer({ min: 1, max: 1e11 }).map((cents) => (cents / 100).toFixed(2)),
    currency: fc.constantFrom('EUR', 'chf'),
    text: typedText,
    date,
    distance: fc.constantFrom('', '120'),
    rate: fc.constant('0,30'),
  },
  (formValues) => checkFinanceForm(formValues, { dayFirst: true }),
)

/** Generates edits that dispatch `createAction(row, value)` for an existing row of `tableName`. */
function generateRowEdit(tableName, createAction, valueArbitrary = fc.constant(null)) {
  return fc.tuple(fc.nat(), valueArbitrary).map(([index, value]) => (app) => {
    const rows = app.getTables()[tableName]
    if (rows.length) app.dispatch(createAction(rows[index % rows.length], value))
  })
}

const addMatchEdit = fc.tuple(matchFields, dateRange).map(
  ([fields, dates]) =>
    (app) =>
      app.dispatch(saveMatches([{ ...fields, ...dates }])),
)

const addRulebookEdit = fc
  .record({ title: nonBlankText, discipline: nonBlankText, version: typedText })
  .map(
    (details) => (app) =>
      app.dispatch(registerRulebook({ id: app.device.newId(), sizeBytes: 4 }, details)),
  )

const addSearch = ({ id, recentSearches }, query) =>
  rulebookChanged({ id, changes: { recentSearches: addRecentSearch(recentSearches, query) } })

const linkRulebook =
  ({ id }) =>
  (dispatch, getState) =>
    dispatch(updateMatch(id, { rulebookId: getState().rulebooks.ids[0] ?? null }))

/** Functions `(app) => void`, each of which applies one user edit through the app's own actions. */
export const editArbitrary = fc.oneof(
  { arbitrary: addMatchEdit, weight: 4 },
  { arbitrary: addRulebookEdit, weight: 2 },
  settingsChanges.map((changes) => (app) => app.dispatch(settingsChanged(changes))),
  generateRowEdit('matches', ({ id }, dates) => saveMatches([{ id, ...dates }]), dateRange),
  generateRowEdit(
    'matches',
    ({ id }, status) => moveStatus(id, status),
    fc.constantFrom(...STATUSES),
  ),
  generateRowEdit(
    'matches',
    ({ id, endDate }, role) => assignRole(id, role, endDate),
    fc.constantFrom(...DAY_ROLES),
  ),
  generateRowEdit('matches', ({ id }, input) => saveNote(id, input), noteInput),
  generateRowEdit('matches', ({ id }, input) => saveTeamMember(id, input), teamMemberInput),
  generateRowEdit('matches', ({ id }, input) => saveFinanceEntry(id, input), financeInput),
  generateRowEdit('matches', linkRulebook),
  generateRowEdit('matches', ({ id }) => matchDeleted(id)),
  generateRowEdit('notes', removeNote),
  generateRowEdit('teamMembers', removeTeamMember),
  generateRowEdit('financeEntries', removeFinanceEntry),
  generateRowEdit(
    'financeEntries',
    ({ id, matchId }, input) => saveFinanceEntry(matchId, input, id),
    financeInput,
  ),
  generateRowEdit('rulebooks', ({ id }) => starToggled({ id, ruleKey: '10.5.1' })),
  generateRowEdit('rulebooks', addSearch, typedText),
  generateRowEdit('rulebooks', ({ id }) => rulebookDeleted(id)),
)
