import { readDate, unreadable } from '../../season'
import { countDays, yearOf } from '../../time'
import { isIsoTimestamp, parseSourceDate } from './sourceDates'

const MAX_TEXT_LENGTH = 120

// "8:00", "18.30 Uhr", "9 am"
const TIME = '\\d\\d?(?:(?::\\d\\d){1,2}(?: ?(?:uhr|h|[ap]m))?|(?:\\.\\d\\d)? ?(?:uhr|[ap]m))'
// ", 8:00 - 17:00 Uhr", " von 9 bis 17 Uhr", " ab 18.30 Uhr"
const TIME_PHRASE = new RegExp(
  `(?:^|,? | [-–] )(?:(?:ab|um|von|at) )?(?:(?:${TIME}|\\d\\d?) ?(?:[-–]|bis) ?)?${TIME}`,
  'gi',
)
// " (Mo)", " (Sa/So)"
const WEEKDAYS_IN_PARENTHESES = / ?\([a-z./-]+\)/gi
// "vom ", "Sa/So, ", "Sa.-So. "
const LEADING_WORDS = /^(vom |am |from |[a-z]{2,3}\.? ?[-–/+] ?[a-z]{2,3}[., ]+)/i
// "October 9-10, 2027"
const MONTH_BEFORE_DAYS = /^([a-z]{3,})\.? (\d\d?) ?[-–] ?(\d\d?),? (\d{4})$/i
// "09.", "Sa 09.", "9th"
const DAY_OF_MONTH = /^(?:[a-z]+[., ]+)?(\d\d?)(?:\.|st|nd|rd|th)?$/i

const SEPARATOR = /[-–—/+&]| bis | to | und | and /gi
// These enumerate two days, and say nothing about the days between them.
const ENUMERATION_SEPARATOR = /[/+&]|und|and/i

function removeTimesAndFillers(text) {
  return text
    .replace(TIME_PHRASE, '')
    .replace(WEEKDAYS_IN_PARENTHESES, '')
    .replace(LEADING_WORDS, '')
    .replace(MONTH_BEFORE_DAYS, '$2-$3 $1 $4')
}

/** Completes a start such as "30.10." with the year of `endDate`. */
function parseStartWithoutYear(text, endDate, dayFirst) {
  const [, delimiter = ' '] = /\d([./-]) ?\d/.exec(text) ?? []
  const parseInYear = (year) => readDate(text.replace(/\.$/, '') + delimiter + year, dayFirst)
  const start = parseInYear(yearOf(endDate))
  const crossesNewYear = start.value?.includes('-12-') && endDate.includes('-01-')
  return crossesNewYear ? parseInYear(yearOf(endDate) - 1) : start
}

/** The start of a range may omit the year, or the month and year, that it shares with `endDate`. */
function parseStart(text, endDate, dayFirst) {
  const start = parseSourceDate(text, dayFirst)
  if (start.problem?.code === 'dateNeedsYear') return parseStartWithoutYear(text, endDate, dayFirst)
  const [, day] = DAY_OF_MONTH.exec(text) ?? []
  return day ? readDate(endDate.replace(/\d\d$/, day)) : start
}

function parseAroundSeparator(text, separatorMatch, dayFirst) {
  const [separator] = separatorMatch
  const startText = text.slice(0, separatorMatch.index).trim()
  const endText = text.slice(separatorMatch.index + separator.length).trim()

  const end = parseSourceDate(endText, dayFirst)
  if (end.problem) return end
  const start = parseStart(startText, end.value, dayFirst)
  if (start.problem) return start

  const isIsoInterval = separator === '/' && isIsoTimestamp(startText)
  const isEnumeration = ENUMERATION_SEPARATOR.test(separator) && !isIsoInterval
  if (isEnumeration && countDays(start.value, end.value) !== 2) return unreadable('notADate')
  return { value: { startDate: start.value, endDate: end.value } }
}

const hasSpecificError = (result) => !['notADate', 'required'].includes(result.problem.code)

/** The value is `{ startDate }` for a date or timestamp, and `{ startDate, endDate }` for a range. */
export function parseDateRange(sourceText, dayFirst) {
  if (sourceText.length > MAX_TEXT_LENGTH) return unreadable('notADate')
  const text = isIsoTimestamp(sourceText) ? sourceText : removeTimesAndFillers(sourceText)

  const singleDate = parseSourceDate(text, dayFirst)
  if (singleDate.value) return { value: { startDate: singleDate.value } }
  if (singleDate.problem.code !== 'notADate') return singleDate

  // Hyphens and slashes also occur inside dates, so every occurrence is tried.
  const results = Array.from(text.matchAll(SEPARATOR), (separatorMatch) =>
    parseAroundSeparator(text, separatorMatch, dayFirst),
  )
  return results.find((result) => result.value) ?? results.find(hasSpecificError) ?? singleDate
}
