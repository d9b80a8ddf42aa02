import {
  createCalendarFixture,
  DEFAULT_MATCH_EVENTS,
  describeOnEachPlatform,
  NO_CHANGES,
} from '../support/calendarFixture'

describeOnEachPlatform((platform) => {
  let fixture, firstEvent, secondEvent

  beforeEach(async () => {
    fixture = await createCalendarFixture(platform)
    fixture.editMatch({ location: 'Suhl' })
    await fixture.exportMatches()
    firstEvent = fixture.listEvents()[0]
    secondEvent = fixture.listEvents()[1]
  })

  test('an export without changes does not modify the match', async () => {
    const expectedMatch = fixture.getMatch()
    await fixture.exportMatches()
    expect(fixture.getMatch()).toBe(expectedMatch)
  })

  test('a new name updates the existing events', async () => {
    fixture.editMatch({ name: 'Open' })
    expect(await fixture.exportMatches()).toEqual({ ...NO_CHANGES, updated: 2 })
    expect(fixture.listEvents()).toMatchObject([
      { id: firstEvent.id, title: 'RO: Open', location: 'Suhl', allDay: true },
      { id: secondEvent.id, title: 'RO: Open', location: 'Suhl', allDay: true },
    ])
  })

  test('a removed location is removed from the events', async () => {
    fixture.editMatch({ location: null })
    await fixture.exportMatches()
    expect(fixture.listEvents()).toMatchObject([{ location: '' }, { location: '' }])
  })

  test('an externally deleted event is recreated', async () => {
    await fixture.controls.deleteEvent(secondEvent.id)
    expect(await fixture.exportMatches()).toEqual({ ...NO_CHANGES, added: 1 })
    expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
  })

  test.each([
    ['is now None', () => fixture.assignRole('None', '2027-05-04')],
    ['has left the date range', () => fixture.editMatch({ endDate: '2027-05-03' })],
  ])('the event of a day that %s is removed', async (_, applyChange) => {
    applyChange()
    expect(await fixture.exportMatches()).toEqual({ ...NO_CHANGES, removed: 1 })
    expect(fixture.listEvents()).toEqual([firstEvent])
  })

  test('events move to another calendar', async () => {
    const eventCounts = await fixture.exportMatches({ calendarId: fixture.clubId })
    expect(eventCounts).toEqual({ ...NO_CHANGES, moved: 2 })
    expect(fixture.listEventSummaries()).toEqual([
      '2027-05-03 RO: Cup (Club)',
      '2027-05-04 RO: Cup (Club)',
    ])
  })

  describe("the user's alarms, notes and availability", () => {
    const userFields = { alarms: [{ relativeOffset: -900 }], availability: 'free' }
    const expectedFields = {
      ...userFields,
      notes: expect.stringMatching(/^Room 12\s+Gate code 4711\s+RangeClear\S+$/),
    }

    beforeEach(async () => {
      const notes = `Room 12\n${firstEvent.notes}\nGate code 4711`
      await fixture.controls.editEvent(firstEvent.id, { ...userFields, notes })
    })

    test('are kept by an update', async () => {
      fixture.editMatch({ name: 'Open' })
      await fixture.exportMatches()
      expect(fixture.listEvents()[0]).toMatchObject({ title: 'RO: Open', ...expectedFields })
    })

    test('are kept by a move to another calendar', async () => {
      await fixture.exportMatches({ calendarId: fixture.clubId })
      expect(fixture.listEvents()[0]).toMatchObject({ calendarTitle: 'Club', ...expectedFields })
    })

    test('are kept, once, by a move that fails halfway and is repeated', async () => {
      await fixture.controls.setWriteFailure({ successCount: 1 })
      await expect(fixture.exportMatches({ calendarId: fixture.clubId })).rejects.toThrow()
      await fixture.exportMatches({ calendarId: fixture.clubId })
      const event = fixture.listEvents().find(({ dates }) => dates[0] === '2027-05-03')
      expect(event).toMatchObject(expectedFields)
    })

    test('are kept when the match is rescheduled', async () => {
      fixture.editMatch({ startDate: '2027-06-12', endDate: '2027-06-12' })
      fixture.assignRole('Both')
      await fixture.exportMatches()
      expect(fixture.listEvents()).toMatchObject([{ dates: ['2027-06-12'], ...expectedFields }])
    })
  })

  describe('the inspection', () => {
    test('names the calendar that contains the events', async () => {
      expect((await fixture.inspectMatches()).usedCalendars).toMatchObject([{ title: 'Personal' }])
    })

    test.each([
      ['a role changes', () => fixture.assignRole('Shooter', '2027-05-04')],
      ['a day gets a role', () => fixture.assignRole('RO', '2027-05-05')],
      ['a day loses its role', () => fixture.assignRole('None', '2027-05-04')],
      ['the location changes', () => fixture.editMatch({ location: 'Celle' })],
      [
        'the dates change',
        () => fixture.editMatch({ startDate: '2027-09-01', endDate: '2027-09-01' }),
      ],
      ['an event is deleted', () => fixture.controls.deleteEvent(firstEvent.id)],
      ['an event is duplicated', () => fixture.duplicateEvent(firstEvent, {})],
      ['an event is renamed', () => fixture.controls.editEvent(firstEvent.id, { title: 'Range' })],
      ['an event gets a time', () => fixture.controls.editEvent(firstEvent.id, { allDay: false })],
    ])('reports a difference after %s, until the next export', async (_, applyChange) => {
      await applyChange()
      expect((await fixture.inspectMatches()).isUpToDate).toBe(false)
      await fixture.exportMatches()
      expect((await fixture.inspectMatches()).isUpToDate).toBe(true)
    })
  })
})

const coords = { latitude: 49.2, longitude: 8.4 }
const absoluteDate = '2027-05-01T08:00:00.000Z'

test.each([
  [
    'a location',
    { structuredLocation: { title: 'Range', proximity: 'enter', radius: 200, coords } },
    { structuredLocation: { title: 'Range', proximity: 'enter', radius: 200, coord: coords } },
  ],
  ['an absolute date', { absoluteDate }, { absoluteDate }],
])('an iOS alarm with %s is kept by an update', async (_, alarm, expectedAlarm) => {
  const fixture = await createCalendarFixture('ios')
  await fixture.exportMatches()
  await fixture.controls.editEvent(fixture.listEvents()[0].id, { alarms: [alarm] })
  fixture.editMatch({ name: 'Open' })
  await fixture.exportMatches()
  expect(fixture.listEvents()[0].alarms).toMatchObject([expectedAlarm])
})
