import Joi from 'joi'
import { isWholeCents } from './money'
import { readNumber } from './typedNumbers'
import { checkTyped } from './validation'

export const rateField = Joi.number().positive().max(1000)

export const mileageSchema = Joi.object({
  distance: Joi.number().positive().max(100_000).required(),
  rate: rateField.required(),
})

export function mileageAmount({ distance, rate }) {
  // Twelve digits drop the noise of binary fractions and keep every real fraction of a cent.
  return Number((distance * rate).toPrecision(12))
}

export function checkMileage(typed) {
  const checked = checkTyped(mileageSchema, typed, {
    distance: (text) => readNumber(text.replace(/km$/i, '')),
    rate: readNumber,
  })
  if (checked.problems) return checked
  return isWholeCents(mileageAmount(checked.value))
    ? checked
    : { problems: { distance: { code: 'mileageFraction' } } }
}
