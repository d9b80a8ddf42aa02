import { compareText } from '../text'
import { addDays, countDays } from '../time'
import { matchSchema } from './matchSchemas'
import { checkRow } from './validation'

// A source match is a valid row of a match list. A candidate is a source match with two more
// fields: the `importedMatch` created from it, and the `change` at the source since then.

const TRACKED_FIELDS = ['location', 'startDate', 'endDate']

const hasSameTrackedFields = (a, b) => TRACKED_FIELDS.every((field) => a[field] === b[field])

/** A three-way merge with `importedFrom` as its base. An empty source value is never taken. */
function mergeField(match, sourceMatch, field) {
  const hasNewValue = sourceMatch[field] && sourceMatch[field] !== match.importedFrom[field]
  return hasNewValue ? sourceMatch[field] : match[field]
}

function mergeDates(match, sourceMatch) {
  const startDate = mergeField(match, sourceMatch, 'startDate')
  // Without an end date from the source, the match keeps its number of days.
  const endDate = sourceMatch.hasEndDate
    ? mergeField(match, sourceMatch, 'endDate')
    : addDays(startDate, countDays(match.startDate, match.endDate) - 1)

  const isValidRange = !checkRow(matchSchema, { ...match, startDate, endDate }).problems
  if (isValidRange) return { startDate, endDate }
  return { startDate: sourceMatch.startDate, endDate: sourceMatch.endDate }
}

/** The tracked fields of `match` with the source's changes merged in, or null if none differs. */
function findSourceChange(match, sourceMatch) {
  if (!match.importedFrom || hasSameTrackedFields(sourceMatch, match.importedFrom)) return null
  const change = {
    location: mergeField(match, sourceMatch, 'location'),
    ...mergeDates(match, sourceMatch),
  }
  return hasSameTrackedFields(change, match) ? null : change
}

/** A backup can hold an `externalId` without `importedFrom`. Such an id is valid for every host. */
function isImportedFromHost({ externalId, importedFrom }, host) {
  return Boolean(externalId) && (!importedFrom || importedFrom.host === host)
}

export function buildCandidates(sourceMatches, matches, host) {
  const matchesByExternalId = new Map(
    matches
      .filter((match) => isImportedFromHost(match, host))
      .map((match) => [match.externalId, match]),
  )
  return sourceMatches.map((sourceMatch) => {
    const importedMatch = matchesByExternalId.get(sourceMatch.externalId) ?? null
    const change = importedMatch && findSourceChange(importedMatch, sourceMatch)
    return { ...sourceMatch, importedMatch, change }
  })
}

/** `changed` and `upcoming` are sorted by ascending start date, `past` by descending. */
export function groupCandidates(candidates, today) {
  const sorted = candidates.slice().sort((a, b) => compareText(a.startDate, b.startDate))
  const unchanged = sorted.filter(({ change }) => !change)
  return {
    changed: sorted.filter(({ change }) => change),
    upcoming: unchanged.filter(({ endDate }) => endDate >= today),
    past: unchanged.filter(({ endDate }) => endDate < today).reverse(),
  }
}

/** The value of a match's `importedFrom`. */
export function buildSourceSnapshot({ location, startDate, endDate }, host) {
  return { host, location, startDate, endDate }
}

export function buildMatchInput(sourceMatch, host, pointsByType) {
  const { externalId, name, matchType, discipline, location, startDate, endDate } = sourceMatch
  return {
    externalId,
    name,
    matchType,
    discipline,
    location,
    startDate,
    endDate,
    status: 'Marker',
    roPoints: pointsByType[matchType],
    importedFrom: buildSourceSnapshot(sourceMatch, host),
  }
}
