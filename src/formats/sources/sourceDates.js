import { readDate, unreadable } from '../../season'
import { localDateOf } from '../../time'

// "2027-05-03", "20270503", "2027-05-03 08:00", "2027-05-03T08:00:00.000+02:00"
const ISO_TIMESTAMP =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,]\d+)?)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i
const UTC_OFFSET = /^(Z|UTC|[+-]00(:?00)?)$/i
// Seconds or milliseconds.
const UNIX_TIME = /^(\d{10})(?:\d{3})?$/
// In "27-05-03" the year can be the first part or the last.
const THREE_DIGIT_PAIRS = /^\d\d-\d\d-\d\d$/
// "03/05/2027", "03-05-2027" and "03/05/27", which countries order differently.
const REGIONAL_DATES = [
  /(?<![\d/])(\d\d?)\/(\d\d?)\/(?:\d{4}|\d\d)\b/g,
  /(?<![\d-])(\d\d?)-(\d\d?)-\d{4}/g,
]

export function isIsoTimestamp(text) {
  return ISO_TIMESTAMP.test(text)
}

/** Whether the day precedes the month in `dateTexts`. Undefined unless they prove one order. */
export function inferDayFirst(dateTexts) {
  const allText = dateTexts.join('\n')
  const dates = REGIONAL_DATES.flatMap((pattern) => Array.from(allText.matchAll(pattern)))
  const hasDayFirst = dates.some(([, firstPart]) => Number(firstPart) > 12)
  const hasMonthFirst = dates.some(([, , secondPart]) => Number(secondPart) > 12)
  return hasDayFirst === hasMonthFirst ? undefined : hasDayFirst
}

/** Keeps the date as written, except that a UTC time other than midnight is converted to local. */
function parseTimestamp(text) {
  const [, year, month, day, hour, minute, second = '00', offset = ''] = ISO_TIMESTAMP.exec(text)
  const writtenDate = readDate(`${year}-${month}-${day}`)
  const time = `${hour}:${minute}:${second}`
  if (writtenDate.problem || !UTC_OFFSET.test(offset) || time === '00:00:00') return writtenDate

  const localDate = localDateOf(new Date(`${writtenDate.value}T${time}Z`))
  return localDate ? { value: localDate } : unreadable('notADate')
}

/** Like `readDate`, and also accepts ISO timestamps and Unix time. */
export function parseSourceDate(text, dayFirst) {
  const [, unixSeconds] = UNIX_TIME.exec(text) ?? []
  if (unixSeconds) return parseTimestamp(new Date(Number(unixSeconds) * 1000).toISOString())
  if (isIsoTimestamp(text)) return parseTimestamp(text)
  if (THREE_DIGIT_PAIRS.test(text)) return unreadable('dateAmbiguous', { text })
  return readDate(text, dayFirst)
}
