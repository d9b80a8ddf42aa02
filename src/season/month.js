import { DateTime } from 'luxon'
import { listDates } from '../time'

// A month is a 'YYYY-MM' string.

const DAYS_PER_WEEK = 7
const STATUS_PRECEDENCE = ['Active', 'Fix', 'Completed', 'Pending', 'Marker']

const parseMonth = (month) => DateTime.fromISO(month, { zone: 'utc' })

export function getMonth(date) {
  return date.slice(0, 7)
}

export function addMonths(month, monthCount) {
  return getMonth(parseMonth(month).plus({ months: monthCount }).toISODate())
}

/** Returns the dates of every week that overlaps `month`, each week from Monday to Sunday. */
export function listWeeks(month) {
  const monthStart = parseMonth(month)
  const dates = listDates(
    monthStart.startOf('week').toISODate(),
    monthStart.endOf('month').endOf('week').toISODate(),
  )
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  )
}

/** Keeps the matches with at least one day from `firstDate` to `lastDate`, inclusive. */
export function filterByDateRange(matches, firstDate, lastDate) {
  return matches.filter(({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate)
}

export function filterByMonth(matches, month) {
  return filterByDateRange(matches, `${month}-01`, parseMonth(month).endOf('month').toISODate())
}

/** Returns the matches on `date`, ordered by `STATUS_PRECEDENCE`. */
export function listMatchesOnDate(matches, date) {
  const getRank = ({ status }) => STATUS_PRECEDENCE.indexOf(status)
  return filterByDateRange(matches, date, date).sort((a, b) => getRank(a) - getRank(b))
}
