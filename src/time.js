import { DateTime } from 'luxon'

// A date is a 'YYYY-MM-DD' string. Days are counted in UTC, where each has 24 hours.
const inUtc = (date) => DateTime.utc(...date.split('-').map(Number))

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && inUtc(text).isValid
}

/** The date that the phone shows at a moment. */
export function localDateOf(moment) {
  return DateTime.fromJSDate(moment).toISODate()
}

export function localMidnightOf(date) {
  return DateTime.fromISO(date).toJSDate()
}

export function yearOf(date) {
  return Number(date.slice(0, 4))
}

export function addDays(date, days) {
  return inUtc(date).plus({ days }).toISODate()
}

/** Counts both the first and the last day. */
export function countDays(startDate, endDate) {
  return inUtc(endDate).diff(inUtc(startDate)).as('days') + 1
}

export function listDates(startDate, endDate) {
  return Array.from({ length: countDays(startDate, endDate) }, (_, day) => addDays(startDate, day))
}
