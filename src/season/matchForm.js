import { matchInputSchema } from './matchSchemas'
import { unreadable } from './problems'
import { allowedStatuses } from './status'
import { readDate } from './typedDates'
import { readNumber } from './typedNumbers'
import { checkTyped } from './validation'

export function checkMatchForm(typed, { currentStatus, dayFirst }) {
  const readTypedDate = (text) => readDate(text, dayFirst)
  return checkTyped(matchInputSchema, typed, {
    startDate: readTypedDate,
    endDate: readTypedDate,
    roPoints: readNumber,
    status: (value) =>
      allowedStatuses(currentStatus).includes(value) ? { value } : unreadable('statusMove'),
  })
}
