import Joi from 'joi'
import { checkRow, matchSchema } from '../../season'
import { parseCalendarRows } from './calendarRows'
import { parseDateRange } from './dateRanges'
import { MATCH_ALIASES } from './fieldAliases'
import { parseJsonRows } from './jsonRows'
import { parseLevel } from './levels'
import { findDuplicates, normalizeText, partitionRows } from './rows'
import { inferDayFirst } from './sourceDates'

const CANCELLED_STATUS = /^(cancell?ed|abgesagt|entfällt|storniert)$/i
const REQUIRED_FIELDS = { name: 'name', startDate: 'startDate' }

const sourceMatchSchema = Joi.object({
  name: matchSchema.extract('name'),
  startDate: matchSchema.extract('startDate'),
  endDate: matchSchema.extract('endDate'),
  location: matchSchema.extract('location'),
  matchType: matchSchema.extract('matchType'),
  externalId: matchSchema.extract('externalId'),
  // An invalid discipline is dropped, and the match is kept.
  discipline: matchSchema.extract('discipline').failover(null),
  hasEndDate: Joi.boolean(),
})

function validateMatchRow(row, { dayFirst, duplicateUrls }) {
  const isCancelled = CANCELLED_STATUS.test(normalizeText(row.status))
  if (isCancelled) return { problems: { status: { code: 'matchCancelled' } } }
  if (row.isRecurring) return { problems: { startDate: { code: 'matchRecurring' } } }

  const start = parseDateRange(normalizeText(row.startDate), dayFirst)
  if (start.problem) return { problems: { startDate: start.problem } }
  const end = parseDateRange(normalizeText(row.endDate), dayFirst)
  if (end.problem && end.problem.code !== 'required') return { problems: { endDate: end.problem } }

  const { startDate } = start.value
  const endDate = end.value?.endDate ?? end.value?.startDate ?? start.value.endDate
  const name = normalizeText(row.name)
  // A URL that several rows share, such as the club's home page, identifies none of them.
  const uniqueUrl = duplicateUrls.has(row.url) ? '' : row.url

  return checkRow(sourceMatchSchema, {
    name,
    matchType: parseLevel(normalizeText(row.matchType)),
    location: normalizeText(row.location),
    discipline: normalizeText(row.discipline),
    startDate,
    endDate: endDate ?? startDate,
    hasEndDate: Boolean(endDate),
    externalId: normalizeText(row.externalId || row.key || uniqueUrl) || `${name} ${startDate}`,
  })
}

/**
 * Parses JSON or iCalendar into `{ matches, skippedRows }`, or throws `unreadableSource`.
 * Yields after each row, so that the caller can keep the UI responsive.
 */
export function* parseMatchList(body) {
  const text = body.trim()
  const rows = /^BEGIN:VCALENDAR/i.test(text)
    ? yield* parseCalendarRows(text)
    : yield* parseJsonRows(text, MATCH_ALIASES, REQUIRED_FIELDS)

  const dayFirst = inferDayFirst(rows.flatMap((row) => [row.startDate, row.endDate]))
  const duplicateUrls = findDuplicates(rows.map((row) => row.url))
  const { valid, skippedRows } = yield* partitionRows(rows, {
    validateRow: (row) => validateMatchRow(row, { dayFirst, duplicateUrls }),
    idField: 'externalId',
    labelField: 'name',
  })
  return { matches: valid, skippedRows }
}
