import { financeInputSchema } from './matchSchemas'
import { checkMileage } from './mileage'
import { unreadable } from './problems'
import { readDate } from './typedDates'
import { readAmount, readCurrency } from './typedNumbers'
import { checkTyped } from './validation'

/** `matchCurrency` is that of the match's other entries. */
export function checkFinanceForm(typed, { matchCurrency, dayFirst }) {
  const currency = readCurrency(typed.currency)
  const mixesCurrencies = matchCurrency && currency !== matchCurrency
  const entry = checkTyped(financeInputSchema, typed, {
    amount: (text) => readAmount(text, currency),
    currency: () =>
      mixesCurrencies
        ? unreadable('secondCurrency', { currency: matchCurrency })
        : { value: currency },
    date: (text) => readDate(text, dayFirst),
  })
  const mileage = typed.category === 'Travel' && typed.distance.trim() ? checkMileage(typed) : {}

  if (entry.problems || mileage.problems)
    return { problems: { ...entry.problems, ...mileage.problems } }
  return { value: { ...entry.value, mileage: mileage.value ?? null } }
}
