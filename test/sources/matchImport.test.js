import fc from 'fast-check'
import { buildTables } from '../../dev/samples/buildTables'
import { DEFAULT_SETTINGS } from '../../src/season'
import { buildCandidates, buildMatchInput, groupCandidates } from '../../src/season/matchImport'

const HOST = 'club.example'

const formatMayDate = (day) => `2027-05-${String(day).padStart(2, '0')}`
const buildRange = (startDay, endDay) => ({
  startDate: formatMayDate(startDay),
  endDate: formatMayDate(endDay),
})
const buildStartOnly = (day) => ({ ...buildRange(day, day), hasEndDate: false })

const sourceMatch = {
  externalId: 'a',
  name: 'Heide-Cup',
  matchType: 'Level2',
  location: 'Eichwald',
  hasEndDate: true,
  ...buildRange(8, 9),
}

/** Imports `sourceMatch` with the fields `imported`, applies `edits`, and fetches it with `fetched`. */
function buildCandidate({ imported, edits, fetched, host = HOST }) {
  const input = buildMatchInput(
    { ...sourceMatch, ...imported },
    HOST,
    DEFAULT_SETTINGS.pointsByType,
  )
  const { matches } = buildTables({ matches: [{ ...input, ...edits }] })
  return buildCandidates([{ ...sourceMatch, ...fetched }], matches, host)[0]
}

describe('a known external id', () => {
  test('identifies the imported match on the same host', () => {
    expect(buildCandidate({}).importedMatch).toMatchObject({ externalId: 'a' })
  })

  test('is another match on another host', () => {
    expect(buildCandidate({ host: 'other.example' }).importedMatch).toBeNull()
  })

  test('identifies a match without a recorded host on any host', () => {
    const candidate = buildCandidate({ edits: { importedFrom: null }, host: 'other.example' })
    expect(candidate).toMatchObject({ importedMatch: { externalId: 'a' }, change: null })
  })
})

describe('a source change', () => {
  test("is never caused by the user's edits", () => {
    const startDays = fc.integer({ min: 1, max: 15 })
    const locations = fc.constantFrom(null, 'Stand 3')
    fc.assert(
      fc.property(startDays, fc.nat(13), locations, (startDay, extraDays, location) => {
        const edits = { ...buildRange(startDay, startDay + extraDays), location }
        expect(buildCandidate({ edits }).change).toBeNull()
      }),
    )
  })

  test.each([
    [
      'takes new dates',
      { fetched: buildRange(15, 16) },
      { ...buildRange(15, 16), location: 'Eichwald' },
    ],
    [
      "of the location keeps the user's dates",
      { edits: buildRange(7, 9), fetched: { location: 'Hochtal' } },
      { ...buildRange(7, 9), location: 'Hochtal' },
    ],
    [
      "of the end date keeps the user's start date and location",
      { edits: { ...buildRange(7, 9), location: 'Stand 3' }, fetched: buildRange(8, 10) },
      { ...buildRange(7, 10), location: 'Stand 3' },
    ],
    [
      'takes both source dates if the merged range is invalid',
      { edits: buildRange(9, 9), fetched: buildRange(8, 8) },
      { ...buildRange(8, 8), location: 'Eichwald' },
    ],
    [
      "without an end date keeps the user's number of days",
      { imported: buildStartOnly(8), edits: buildRange(8, 10), fetched: buildStartOnly(15) },
      { ...buildRange(15, 17), location: 'Eichwald' },
    ],
    [
      'never replaces the location with an empty one',
      { fetched: { ...buildRange(15, 16), location: null } },
      { ...buildRange(15, 16), location: 'Eichwald' },
    ],
  ])('%s', (_, scenario, expectedChange) => {
    expect(buildCandidate(scenario).change).toEqual(expectedChange)
  })

  test.each([
    ['the source removed the location', { fetched: { location: null } }],
    ['the source removed the end date', { fetched: buildStartOnly(8) }],
    ['the user has made the same edit', { edits: buildRange(15, 16), fetched: buildRange(15, 16) }],
  ])('is not reported when %s', (_, scenario) => {
    expect(buildCandidate(scenario).change).toBeNull()
  })
})

describe('grouping candidates', () => {
  const today = formatMayDate(10)

  test('sorts upcoming matches by start, including one that ends today', () => {
    const [later, endingToday] = [buildRange(20, 20), buildRange(9, 10)]
    expect(groupCandidates([later, endingToday], today).upcoming).toEqual([endingToday, later])
  })

  test('sorts past matches latest first', () => {
    const [earlier, later] = [buildRange(1, 1), buildRange(3, 3)]
    expect(groupCandidates([earlier, later], today).past).toEqual([later, earlier])
  })

  test('lists a changed match only as changed', () => {
    const candidate = { ...buildRange(2, 2), change: buildRange(2, 2) }
    expect(groupCandidates([candidate], today)).toEqual({
      changed: [candidate],
      upcoming: [],
      past: [],
    })
  })
})
