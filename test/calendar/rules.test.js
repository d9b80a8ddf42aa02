import * as fc from 'fast-check'
import { STATUSES } from '../../src/season'
import {
  filterExportableMatches,
  getExportStatus,
  getPreselectedCalendarId,
} from '../../src/season/calendarExport'
import { formatMarker, parseMarker, removeMarker } from '../../src/season/calendarMarker'
import { buildSearchRanges } from '../../src/season/calendarSearch'
import { addDays, countDays } from '../../src/time'

const dateArbitrary = fc.nat(4000).map((offsetDays) => addDays('2024-01-01', offsetDays))

describe('a marker', () => {
  const text = fc.string({ unit: 'grapheme' })
  const eventArbitrary = fc
    .record({ matchId: fc.uuid(), date: dateArbitrary, title: text, prefix: text, suffix: text })
    .map((event) => ({
      ...event,
      notes: event.prefix + formatMarker(event.matchId, event.date, event.title) + event.suffix,
    }))
  const assertForAnyEvent = (verifyEvent) => fc.assert(fc.property(eventArbitrary, verifyEvent))

  test('is parsed from any surrounding notes', () => {
    assertForAnyEvent(({ matchId, date, title, notes }) => {
      expect(parseMarker({ title, notes })).toEqual({ matchId, date, isRenamed: false })
    })
  })

  test('detects a changed title', () => {
    assertForAnyEvent(({ title, notes }) => {
      expect(parseMarker({ title: `${title}!`, notes }).isRenamed).toBe(true)
    })
  })

  test('is removed without changing the surrounding notes', () => {
    assertForAnyEvent(({ notes, prefix, suffix }) => {
      expect(removeMarker(notes)).toBe((prefix + suffix).trim())
    })
  })

  // Exported events outlive app updates, so the format and the hash must never change.
  test('has a fixed format', () => {
    const matchId = '3f2b8c1e-7a40-4d5e-9b16-0c8d2e4f6a71'
    expect(formatMarker(matchId, '2027-05-03', 'RO: Heide-Cup')).toBe(
      `RangeClear/${matchId}/2027-05-03/pl84l`,
    )
  })
})

describe('the search ranges', () => {
  const buildMatch = (startDate, calendarDates = []) => ({
    startDate,
    endDate: addDays(startDate, 13),
    calendarDates,
  })

  test('cover every match date and stored date with the margin', () => {
    const matchArbitrary = fc
      .tuple(dateArbitrary, fc.array(dateArbitrary, { maxLength: 3 }))
      .map(([startDate, calendarDates]) => buildMatch(startDate, calendarDates))
    const property = fc.property(fc.array(matchArbitrary), (matches) => {
      const ranges = buildSearchRanges(matches, 92)
      const isCovered = (date) =>
        ranges.some(
          ({ startDate, endDate }) =>
            startDate <= addDays(date, -92) && endDate >= addDays(date, 92),
        )
      const dates = matches.flatMap((match) => [
        match.startDate,
        match.endDate,
        ...match.calendarDates,
      ])
      expect(dates.filter((date) => !isCovered(date))).toEqual([])
    })
    fc.assert(property)
  })

  test("stay within iOS's four-year limit for ten years of monthly matches", () => {
    const matches = Array.from({ length: 120 }, (_, index) =>
      buildMatch(addDays('2027-01-01', 30 * index)),
    )
    const dayCounts = buildSearchRanges(matches, 92).map(({ startDate, endDate }) =>
      countDays(startDate, endDate),
    )
    expect(Math.max(...dayCounts)).toBeLessThan(4 * 365)
  })
})

test('a match is exportable in bulk if it is Fix or Active and has not ended', () => {
  const matches = STATUSES.flatMap((status) =>
    ['2027-05-02', '2027-05-03'].map((endDate) => ({ status, endDate })),
  )
  expect(filterExportableMatches(matches, '2027-05-03')).toEqual([
    { status: 'Fix', endDate: '2027-05-03' },
    { status: 'Active', endDate: '2027-05-03' },
  ])
})

test.each([
  { defaultCalendarId: '2', usedIds: [], expectedId: '2' },
  { defaultCalendarId: '2', usedIds: ['3'], expectedId: '2' },
  { defaultCalendarId: null, usedIds: ['3'], expectedId: '3' },
  { defaultCalendarId: null, usedIds: ['hidden'], expectedId: '1' },
  { defaultCalendarId: null, usedIds: [], expectedId: '1' },
  { defaultCalendarId: 'deleted', usedIds: ['3'], expectedId: '3' },
  { defaultCalendarId: 'deleted', usedIds: [], expectedId: null },
])(
  'default $defaultCalendarId and events in $usedIds preselect calendar $expectedId',
  ({ defaultCalendarId, usedIds, expectedId }) => {
    const calendars = ['1', '2', '3'].map((id) => ({ id }))
    const usedCalendars = usedIds.map((id) => ({ id }))
    expect(getPreselectedCalendarId({ calendars, usedCalendars, defaultCalendarId })).toBe(
      expectedId,
    )
  },
)

const DENIED = { errorCode: 'calendarDenied' }

test.each([
  ['noRole', [], 'None', DENIED],
  ['notExported', [], 'RO', DENIED],
  ['exported', ['7'], 'RO', null],
  ['unchecked', ['7'], 'None', DENIED],
  ['upToDate', [], 'RO', { usedCalendars: [{ id: '1' }], isUpToDate: true }],
  ['outdated', ['7'], 'None', { usedCalendars: [{ id: '1' }], isUpToDate: false }],
  ['outdated', ['7'], 'RO', { usedCalendars: [], isUpToDate: false }],
])(
  'the export status is "%s" for ids %j, role %s and inspection %j',
  (expectedStatus, calendarEventIds, role, inspection) => {
    expect(getExportStatus({ calendarEventIds }, [{ role }], inspection)).toBe(expectedStatus)
  },
)
