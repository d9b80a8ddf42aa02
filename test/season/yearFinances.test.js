import { selectYearTotalsByCurrency } from '../../src/redux/seasonSelectors'
import { createSeasonStore } from '../support/seasonStore'

test('each currency has its own totals', () => {
  const { select } = createSeasonStore([
    { finances: [{ amount: 32.5 }, { kind: 'Income', amount: 50 }] },
    { finances: [{ amount: 900, currency: 'CZK' }] },
  ])
  expect(select(selectYearTotalsByCurrency, 2027)).toEqual([
    { currency: 'CZK', income: 0, expenses: 900, balance: -900 },
    { currency: 'EUR', income: 50, expenses: 32.5, balance: 17.5 },
  ])
})

test('amounts of different matches are added in whole cents', () => {
  const { select } = createSeasonStore([
    { finances: [{ amount: 0.1 }] },
    { finances: [{ amount: 0.2 }] },
  ])
  expect(select(selectYearTotalsByCurrency, 2027)[0].expenses).toBe(0.3)
})

test('an entry counts in the year of its own date, not of its match', () => {
  const { select } = createSeasonStore([
    { startDate: '2027-05-03', finances: [{ amount: 90, date: '2026-12-31' }] },
  ])
  expect(select(selectYearTotalsByCurrency, 2026)).toMatchObject([{ expenses: 90 }])
  expect(select(selectYearTotalsByCurrency, 2027)).toEqual([])
})
