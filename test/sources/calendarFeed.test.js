import { listRowErrors, readMatchList } from '../support/sources'
import { describeInEachZone } from '../support/timeZones'

/** `properties` are separated by spaces. */
const buildEvent = (properties, title = 'Cup') =>
  `BEGIN:VEVENT\nUID:a\nSUMMARY:${title}\n${properties.replaceAll(' ', '\n')}\nEND:VEVENT`
const readEvents = (...events) =>
  readMatchList(`BEGIN:VCALENDAR\n${events.join('\n')}\nEND:VCALENDAR`)

function readEventDates(properties) {
  const [{ startDate, endDate }] = readEvents(buildEvent(properties)).matches
  return [startDate, endDate]
}

describeInEachZone(() => {
  test.each([
    'DTSTART;VALUE=DATE:20270503 DTEND;VALUE=DATE:20270505',
    'DTSTART:20270503 DTEND:20270505',
    'DTSTART;VALUE=DATE:20270503 DURATION:P2D',
    'DTSTART:20270503T000000Z DTEND:20270505T000000Z',
    'DTSTART:20270503T000000Z DTEND:20270504T235959Z',
    'DTSTART;TZID=Europe/Berlin:20270503T003000 DTEND;TZID=Europe/Berlin:20270505T000000',
    'DTSTART:20270503T080000 DURATION:PT33H',
  ])('%s is 3 to 4 May', (properties) => {
    expect(readEventDates(properties)).toEqual(['2027-05-03', '2027-05-04'])
  })

  test.each(['DTSTART:20270503T080000', 'DTSTART;VALUE=DATE:20270503 DTEND;VALUE=DATE:20270503'])(
    '%s is one day',
    (properties) => expect(readEventDates(properties)).toEqual(['2027-05-03', '2027-05-03']),
  )
})

test('local midnights written in UTC enclose whole days', () => {
  expect(readEventDates('DTSTART:20270502T220000Z DTEND:20270504T220000Z')).toEqual([
    '2027-05-03',
    '2027-05-04',
  ])
})

test('an event without DTEND or DURATION has no end date', () => {
  expect(readEvents(buildEvent('DTSTART:20270503')).matches[0].hasEndDate).toBe(false)
})

test.each([
  ['Maipokal (Level III)', 'Level3'],
  ['IPSC L2 Kurzwaffe', 'Level2'],
  ['Level-1-Match', 'Level1'],
  ['Landesmeisterschaft LV 4', 'Other'],
  ['3. Heide-Cup II', 'Other'],
  ['Next Level Invitational', 'Other'],
])('the title %s has the type %s', (title, expectedType) => {
  expect(readEvents(buildEvent('DTSTART:20270503', title)).matches[0].matchType).toBe(expectedType)
})

test.each([
  ['DTSTART;VALUE=DATE:20270230', 'startDate dateDoesNotExist'],
  ['DTSTART:20270228 DTEND:20270230', 'endDate dateDoesNotExist'],
  ['DTSTART:20270503 DTEND:20270501', 'endDate endBeforeStart'],
  ['LOCATION:Eichwald', 'startDate sourceValueMissing'],
  ['DTSTART:20270503 RRULE:FREQ=WEEKLY', 'startDate matchRecurring'],
])('%s is skipped: %s', (properties, expectedError) => {
  expect(listRowErrors(readEvents(buildEvent(properties)))).toEqual([expectedError])
})

test('each instance of a recurring event has its own id', () => {
  const { matches } = readEvents(
    buildEvent('RECURRENCE-ID:20270503 DTSTART:20270504'),
    buildEvent('RECURRENCE-ID:20270603 DTSTART:20270604'),
  )
  expect(matches.map(({ externalId }) => externalId)).toEqual(['a 2027-05-03', 'a 2027-06-03'])
})

test.each(['\r', ' \t\r\n'])('lines may end with %j', (lineEnding) => {
  const text = `BEGIN:VCALENDAR\n${buildEvent('DTSTART:20270503')}\nEND:VCALENDAR`
  expect(readMatchList(text.replaceAll('\n', lineEnding)).matches).toMatchObject([
    { name: 'Cup', startDate: '2027-05-03' },
  ])
})

test('a space before a line fold is kept', () => {
  const { matches } = readEvents(buildEvent('DTSTART:20270503', 'Nordlicht \n Open'))
  expect(matches[0].name).toBe('Nordlicht Open')
})

test('a truncated calendar is rejected', () => {
  const text = `BEGIN:VCALENDAR\n${buildEvent('DTSTART:20270503')}\nBEGIN:VEVENT\nSUMM`
  expect(readMatchList(text)).toEqual({ error: { code: 'unreadableSource' } })
})
