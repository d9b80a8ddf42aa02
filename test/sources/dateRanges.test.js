import fc from 'fast-check'
import { parseDateRange } from '../../src/formats/sources/dateRanges'
import { inferDayFirst } from '../../src/formats/sources/sourceDates'
import { addDays } from '../../src/time'
import { describeInEachZone, moveToZone } from '../support/timeZones'

describeInEachZone(() => {
  test.each([
    '2027-05-03',
    '20270503',
    '3.5.2027',
    '03.05.27',
    'Mo, 03.05.2027',
    'Montag, 3. Mai 2027',
    '03.05.2027 (Mo)',
    'am 3. Mai 2027',
    'May 3, 2027',
    '03.05.2027 08:00',
    '03.05.2027, 8:00 - 17:00 Uhr',
    '03.05.2027 von 9 bis 17 Uhr',
    '03.05.2027 - 08:00 Uhr',
    '3. Mai 2027 ab 18.30 Uhr',
    '2027-05-03 23:30:00',
    '2027-05-03T00:30+02:00',
    '2027-05-03T23:30:00-0700',
    '2027-05-03T00:00:00.000Z',
    '1809302400',
    '1809302400000',
  ])('%s is 3 May', (text) => {
    expect(parseDateRange(text)).toEqual({ value: { startDate: '2027-05-03' } })
  })
})

test.each([
  ['Europe/Berlin', '2027-08-21'],
  ['America/Los_Angeles', '2027-08-20'],
])('a UTC timestamp is read in %s as %s', (zone, startDate) => {
  moveToZone(zone)
  expect(parseDateRange('2027-08-20T22:00:00Z').value).toEqual({ startDate })
  expect(parseDateRange('2027-08-20T22:00:00+00:00').value).toEqual({ startDate })
})

test.each([
  '09.-10.10.2027',
  '9. – 10. Oktober 2027',
  '09./10.10.2027',
  '9. + 10.10.27',
  'Sa 09. und So 10.10.2027',
  'Sa/So, 09./10.10.2027',
  'Sa.-So. 09.-10.10.2027',
  'Sa, 09.10. - So, 10.10.2027',
  'vom 09.10.2027 bis 10.10.2027',
  '09.10.2027 08:00 - 10.10.2027 17:00',
  '09.10.2027-10.10.2027',
  '2027-10-09 - 2027-10-10',
  '2027-10-09/2027-10-10',
  'October 9-10, 2027',
  'Oct 9 - Oct 10, 2027',
  '9th to 10th October 2027',
])('%s is 9 to 10 October', (text) => {
  expect(parseDateRange(text)).toEqual({
    value: { startDate: '2027-10-09', endDate: '2027-10-10' },
  })
})

test('a start without a year is completed across month and year boundaries', () => {
  const formatGermanDate = (date) => date.split('-').reverse().join('.')
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 90 }), fc.nat(13), (offset, extraDays) => {
      const startDate = addDays('2027-12-01', offset)
      const endDate = addDays(startDate, extraDays)
      const text = `${formatGermanDate(startDate).slice(0, 6)} - ${formatGermanDate(endDate)}`
      expect(parseDateRange(text).value).toEqual({ startDate, endDate })
    }),
  )
})

test.each([
  ['30.07', 'dateNeedsYear'],
  ['30.07. 18 Uhr', 'dateNeedsYear'],
  ['09.-10.10.', 'dateNeedsYear'],
  ['3. Mai', 'dateNeedsYear'],
  ['03/05/2027', 'dateAmbiguous'],
  ['03/05/2027 - 04/05/2027', 'dateAmbiguous'],
  ['27-05-03', 'dateAmbiguous'],
  ['30.-31.04.2027', 'dateDoesNotExist'],
  ['2027-02-30T10:00:00Z', 'dateDoesNotExist'],
  ['2027-05-03T25:00:00Z', 'notADate'],
  ['03. und 10.05.2027', 'notADate'],
  ['Herbst 2027', 'notADate'],
  ['46510', 'notADate'],
])('%s is rejected with %s', (text, expectedCode) => {
  expect(parseDateRange(text).problem?.code).toBe(expectedCode)
})

test.each([
  [['03/05/2027', '18/05/2027'], true],
  [['03/05/27', '5/18/27'], false],
  [['03-05-2027', '03-05-2027 - 18-05-2027'], true],
  [['03/05/2027', '18.05.2027', '2027-05-18', '17./18.05.2027'], undefined],
  [['18/05/2027', '05/18/2027'], undefined],
])('dayFirst is inferred from %j as %s', (texts, expected) => {
  expect(inferDayFirst(texts)).toBe(expected)
})
