import fc from 'fast-check'
import {
  checkFinanceForm,
  checkMileage,
  mileageAmount,
  sumEntries,
  withRunningBalance,
} from '../../src/season'

const form = {
  kind: 'Expense',
  category: 'Travel',
  amount: '1',
  currency: 'EUR',
  distance: '',
  rate: '0.30',
  text: '',
  date: '3.5.2027',
}
const check = (typed, matchCurrency) => checkFinanceForm({ ...form, ...typed }, { matchCurrency })

test.each([
  ['32,50', 32.5],
  ['32.50', 32.5],
  ['32,5', 32.5],
  ['1.234,50', 1234.5],
  ['1,234.50', 1234.5],
  ['1 234,50', 1234.5],
  ["1'234.50", 1234.5],
  ['1.234.567', 1234567],
  ['32,50 €', 32.5],
  ['€32.50', 32.5],
  ['eur 32', 32],
  ['32 Euro', 32],
  ['32,-', 32],
  ['1.234,- €', 1234],
  [',5', 0.5],
  ['0.01', 0.01],
])('the amount %j is %d', (amount, expected) => {
  expect(check({ amount }).value.amount).toBe(expected)
})

test.each([
  ['', 'required'],
  ['0', 'amountTooSmall'],
  ['-5', 'amountTooSmall'],
  ['0.005', 'amountDecimals'],
  ['12.3456', 'amountDecimals'],
  ['1.234', 'numberAmbiguous'],
  ['1,234', 'numberAmbiguous'],
  ['1.23.4', 'notANumber'],
  ['1e3', 'notANumber'],
  ['ten', 'notANumber'],
  ['32 CHF', 'amountInOtherCurrency'],
  ['$32', 'amountInOtherCurrency'],
  ['1000000000', 'amountTooLarge'],
])('the amount %j is refused as %s', (amount, code) => {
  expect(check({ amount }).problems).toEqual({ amount: expect.objectContaining({ code }) })
})

test("a match's first entry sets its currency", () => {
  expect(check({ currency: ' chf' }).value.currency).toBe('CHF')
  expect(check({ currency: '€' }, 'EUR').value.currency).toBe('EUR')
  expect(check({ currency: 'CHF' }, 'EUR').problems).toEqual({
    currency: { code: 'secondCurrency', currency: 'EUR' },
  })
  expect(check({ currency: 'Franken' }).problems.currency.code).toBe('currencyCode')
})

test('an amount reads back exactly, however a region spells it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2e9 }),
      fc.constantFrom('de-DE', 'de-CH', 'en-US', 'fr-FR'),
      (cents, locale) => {
        const amount = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' })
        expect(check({ amount }).value.amount).toBe(cents / 100)
      },
    ),
  )
})

test('a balance is exact to the cent, in any order', () => {
  const line = fc.record({
    cents: fc.integer({ min: 1, max: 1e7 }),
    sign: fc.constantFrom(1, -1),
    day: fc.integer({ min: 1, max: 9 }),
  })
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, size: 'medium' }), (lines) => {
      const entries = lines.map(({ cents, sign, day }) => ({
        amount: cents / 100,
        kind: sign > 0 ? 'Income' : 'Expense',
        date: `2027-05-0${day}`,
      }))
      const balance = lines.reduce((sum, { cents, sign }) => sum + cents * sign, 0) / 100
      expect(sumEntries(entries).balance).toBe(balance)
      expect(withRunningBalance(entries).at(-1).balance).toBe(balance)
    }),
  )
})

test('the running balance goes by date', () => {
  const entries = [
    { kind: 'Income', amount: 50, date: '2027-05-04' },
    { kind: 'Expense', amount: 32.5, date: '2027-05-03' },
  ]
  expect(withRunningBalance(entries).map(({ balance }) => balance)).toEqual([-32.5, 17.5])
})

describe('mileage', () => {
  test('whole kilometres at whole cents give the exact amount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 5000 }),
        fc.integer({ min: 1, max: 200 }),
        (km, cents) => {
          const { value } = checkMileage({ distance: `${km} km`, rate: (cents / 100).toFixed(2) })
          expect(mileageAmount(value)).toBe((km * cents) / 100)
        },
      ),
    )
  })

  test('is never rounded', () => {
    expect(check({ distance: '12,5', rate: '0,35' }).problems).toEqual({
      distance: { code: 'mileageFraction' },
    })
  })

  test('is kept only on a Travel entry', () => {
    expect(check({ distance: '10', amount: '3' }).value.mileage).toEqual({
      distance: 10,
      rate: 0.3,
    })
    expect(check({ distance: '10', category: 'Food' }).value.mileage).toBeNull()
  })
})
