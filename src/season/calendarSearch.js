import { compareText } from '../text'
import { addDays, countDays } from '../time'

// iOS silently truncates a search range to four years.
const MAX_RANGE_DAYS = 730

/**
 * Returns the `{ startDate, endDate }` ranges that cover each match and its `calendarDates`, with
 * `marginDays` on both sides. Overlapping ranges are merged.
 */
export function buildSearchRanges(matches, marginDays) {
  const buildRange = (startDate, endDate) => ({
    startDate: addDays(startDate, -marginDays),
    endDate: addDays(endDate, marginDays),
  })
  const ranges = matches
    .flatMap((match) => [
      buildRange(match.startDate, match.endDate),
      ...match.calendarDates.map((date) => buildRange(date, date)),
    ])
    .sort((a, b) => compareText(a.startDate, b.startDate))

  const mergedRanges = []
  for (const range of ranges) {
    const previous = mergedRanges.at(-1)
    const canMerge =
      previous &&
      range.startDate <= previous.endDate &&
      countDays(previous.startDate, range.endDate) <= MAX_RANGE_DAYS
    if (!canMerge) mergedRanges.push(range)
    else if (range.endDate > previous.endDate) previous.endDate = range.endDate
  }
  return mergedRanges
}
