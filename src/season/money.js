import { compareText } from '../text'

export const DEFAULT_CURRENCY = 'EUR'
const AMOUNT_CEILING = 1e9

const toCents = (amount) => Math.round(amount * 100)

export const isWholeCents = (amount) => toCents(amount) / 100 === amount

export const signedAmount = ({ kind, amount }) => (kind === 'Income' ? amount : -amount)

export function amountProblem(amount) {
  if (amount >= AMOUNT_CEILING) return { code: 'amountTooLarge' }
  if (!isWholeCents(amount)) return { code: 'amountDecimals' }
  if (amount < 0.01) return { code: 'amountTooSmall' }
}

/** Income, expenses and balance of entries in one currency, added in whole cents. */
export function sumEntries(entries) {
  const cents = { Income: 0, Expense: 0 }
  for (const { kind, amount } of entries) cents[kind] += toCents(amount)
  return {
    income: cents.Income / 100,
    expenses: cents.Expense / 100,
    balance: (cents.Income - cents.Expense) / 100,
  }
}

/** The entries by date, each with the balance after it. */
export function withRunningBalance(entries) {
  let cents = 0
  return [...entries]
    .sort((a, b) => compareText(a.date, b.date))
    .map((entry) => {
      cents += toCents(signedAmount(entry))
      return { entry, balance: cents / 100 }
    })
}
