import { assignRole, saveFinanceEntry, saveNote } from '../../src/redux'
import {
  selectActiveOrNextMatch,
  selectAllYearsPoints,
  selectOverdueMatches,
  selectStanding,
  selectYearPoints,
  selectYearPointsByType,
  selectYearTotalsByCurrency,
} from '../../src/redux/seasonSelectors'
import { createSeasonStore } from '../support/seasonStore'

const DASHBOARD_SELECTORS = {
  selectActiveOrNextMatch,
  selectAllYearsPoints,
  selectOverdueMatches,
  selectStanding,
  selectYearPoints,
  selectYearPointsByType,
  selectYearTotalsByCurrency,
}
const SELECTOR_NAMES = Object.keys(DASHBOARD_SELECTORS)

let store
let completedId
let fixId

beforeEach(() => {
  store = createSeasonStore([
    { status: 'Completed', startDate: '2027-03-01', finances: [{ amount: 20 }] },
    { status: 'Fix', startDate: '2027-06-01' },
    { status: 'Active', startDate: '2027-04-01' },
  ])
  completedId = store.ids[0]
  fixId = store.ids[1]
})

const selectAll = (year = 2027) =>
  SELECTOR_NAMES.map((name) => store.select(DASHBOARD_SELECTORS[name], year))

/** Dispatches `action` and names the selectors whose result is no longer the same reference. */
function listChangedSelectors(action) {
  const before = selectAll()
  store.dispatch(action)
  const after = selectAll()
  return SELECTOR_NAMES.filter((_, index) => before[index] !== after[index])
}

test('saving a note recomputes no Dashboard selector', () => {
  selectAll()
  for (const selector of Object.values(DASHBOARD_SELECTORS)) selector.resetRecomputations()
  store.dispatch(saveNote(completedId, { text: 'Popper recalibrated' }))
  selectAll()
  expect(SELECTOR_NAMES.filter((name) => DASHBOARD_SELECTORS[name].recomputations())).toEqual([])
})

test('a role change that keeps the points changes no result', () => {
  expect(listChangedSelectors(assignRole(completedId, 'Both'))).toEqual([])
})

test('a role change that keeps the points changes no result after another year was selected', () => {
  selectAll()
  selectAll(2026)
  expect(listChangedSelectors(assignRole(completedId, 'Both'))).toEqual([])
})

test('removing the RO day of a Fix match changes only the standing', () => {
  expect(listChangedSelectors(assignRole(fixId, 'Shooter'))).toEqual(['selectStanding'])
})

test('removing the RO day of a Completed match changes only the points and the standing', () => {
  expect(listChangedSelectors(assignRole(completedId, 'Shooter'))).toEqual([
    'selectAllYearsPoints',
    'selectStanding',
    'selectYearPoints',
    'selectYearPointsByType',
  ])
})

test('a finance entry in another year changes no result', () => {
  const entry = { kind: 'Expense', amount: 5, currency: 'EUR', category: 'Fee', date: '2026-11-02' }
  expect(listChangedSelectors(saveFinanceEntry(fixId, entry))).toEqual([])
})
