import { compareText } from '../text'
import { yearOf } from '../time'
import { sumEntries } from './money'

/** Groups by each entry's own date, as a tax return does, and not by the date of its match. */
export function groupEntriesByYear(entriesByMatchId) {
  const entriesByYear = {}
  for (const entries of Object.values(entriesByMatchId)) {
    for (const entry of entries) (entriesByYear[yearOf(entry.date)] ??= []).push(entry)
  }
  return entriesByYear
}

/** Returns `{ currency, income, expenses, balance }` per currency, in alphabetical order. */
export function sumByCurrency(entries) {
  const currencies = new Set(entries.map(({ currency }) => currency))
  return [...currencies].sort(compareText).map((currency) => ({
    currency,
    ...sumEntries(entries.filter((entry) => entry.currency === currency)),
  }))
}
