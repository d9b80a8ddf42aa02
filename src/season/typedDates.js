import { searchSpellings } from '../text'
import { unreadable } from './problems'
import { dateProblem, FIRST_YEAR } from './validation'

const MONTH_NAMES = [
  'january januar jaenner',
  'february februar',
  'march maerz marz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
].map((names) => names.split(' '))

const WEEKDAY = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*[.,\s]+/
const YEAR_FIRST = /^(\d{4})[-./ ](\d{1,2})[-./ ](\d{1,2})$/
const YEAR_LAST = /^(\d{1,2})([-./, ]) ?(\d{1,2})(?:\2 ?(\d{4}|\d{2})?)?$/
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-. ]*([a-z]{3,})[-., ]*(\d{4}|\d{2})?$/
const NAME_THEN_DAY = /^([a-z]{3,})[. ]*(\d{1,2})(?:st|nd|rd|th)?(?:[, ]+(\d{4}))?$/

function monthNumber(word) {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1
}

function fullYear(digits) {
  if (digits.length === 4) return digits
  const lastCentury = 1900 + Number(digits)
  return lastCentury < FIRST_YEAR ? lastCentury + 100 : lastCentury
}

function assemble(year, month, day) {
  if (month === 0) return unreadable('notADate')
  if (!year) return unreadable('dateNeedsYear')
  const value = [fullYear(year), month, day].map((part) => String(part).padStart(2, '0')).join('-')
  const problem = dateProblem(value)
  return problem ? { problem } : { value }
}

function readYearLast([text, first, separator, second, year], dayFirst) {
  if ('.,'.includes(separator) || first > 12) return assemble(year, second, first)
  if (second > 12) return assemble(year, first, second)
  if (year && dayFirst === undefined && Number(first) !== Number(second)) {
    return unreadable('dateAmbiguous', { text })
  }
  return dayFirst ? assemble(year, second, first) : assemble(year, first, second)
}

/**
 * Reads an ISO, German or English date, with or without its weekday.
 * `dayFirst` settles 03/05/2027, which is ambiguous without it.
 */
export function readDate(typed, dayFirst) {
  const [spelling] = searchSpellings(typed.trim())
  if (!spelling) return unreadable('required')
  const text = spelling.replace(/\s+/g, ' ').replace(WEEKDAY, '')
  let parts
  if ((parts = YEAR_FIRST.exec(text))) return assemble(parts[1], parts[2], parts[3])
  if ((parts = YEAR_LAST.exec(text))) return readYearLast(parts, dayFirst)
  if ((parts = DAY_THEN_NAME.exec(text))) return assemble(parts[3], monthNumber(parts[2]), parts[1])
  if ((parts = NAME_THEN_DAY.exec(text))) return assemble(parts[3], monthNumber(parts[1]), parts[2])
  return unreadable('notADate')
}
