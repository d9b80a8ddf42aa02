import {
  createCalendarFixture,
  DENTIST_EVENT,
  describeOnEachPlatform,
} from '../support/calendarFixture'

const EXPECTED_EVENTS = ['2027-05-03 RO: Cup (Personal)']
const JUNE_TIMES = {
  allDay: false,
  startDate: '2027-06-20T08:00:00.000Z',
  endDate: '2027-06-20T16:00:00.000Z',
}

describeOnEachPlatform((platform) => {
  let fixture, controls, event

  beforeEach(async () => {
    fixture = await createCalendarFixture(platform, [{ name: 'Cup' }, { name: 'Open' }])
    controls = fixture.controls
    await fixture.exportMatches()
    event = fixture.listEvents()[0]
  })

  describe('a stored id that now belongs to "Dentist"', () => {
    let dentistEvent

    beforeEach(async () => {
      await controls.deleteEvent(event.id)
      await controls.addEvent(fixture.personalId, DENTIST_EVENT)
      dentistEvent = fixture.listEvents()[0]
      fixture.editMatch({ calendarEventIds: [dentistEvent.id] })
    })

    test('is not written to by an export', async () => {
      await fixture.exportMatches()
      expect(fixture.listEvents()).toEqual([
        dentistEvent,
        expect.objectContaining({ title: 'RO: Cup' }),
      ])
    })

    test('is removed from the match by an export', async () => {
      await fixture.exportMatches()
      expect(fixture.getMatch().calendarEventIds).not.toContain(dentistEvent.id)
    })

    test('is ignored by a deletion', async () => {
      await fixture.deleteMatchEvents()
      expect(fixture.listEvents()).toEqual([dentistEvent])
    })
  })

  test.each([
    ['moved to another date', () => JUNE_TIMES],
    ['renamed', () => ({ title: 'Range day' })],
    ['converted to HTML', () => ({ notes: `<p>Room&nbsp;12<br>${event.notes}</p>` })],
  ])('an event that was %s and has a new id is found by its marker', async (_, getChanges) => {
    await controls.editEvent(event.id, getChanges())
    await controls.reassignEventIds()
    await fixture.exportMatches()
    expect(fixture.listEventSummaries()).toEqual(EXPECTED_EVENTS)
  })

  test('an event with a new id is found after the match has moved by a year', async () => {
    await controls.reassignEventIds()
    fixture.editMatch({ startDate: '2028-05-03', endDate: '2028-05-03' })
    fixture.assignRole('RO')
    await fixture.exportMatches()
    expect(fixture.listEventSummaries()).toEqual(['2028-05-03 RO: Cup (Personal)'])
  })

  test('an event weeks from the match is found without any stored hint', async () => {
    fixture.editMatch({ calendarEventIds: [], calendarDates: [] })
    fixture.editMatch({ startDate: '2027-07-10', endDate: '2027-07-10' })
    expect(await fixture.exportMatches()).toMatchObject({ removed: 1 })
  })

  test('a duplicate is merged into the original, with its notes and alarms', async () => {
    const alarms = [{ relativeOffset: -60 }]
    const notes = `${event.notes} Squad 4`
    await fixture.duplicateEvent(event, { calendarId: fixture.clubId, notes, alarms })
    await fixture.exportMatches()
    expect(fixture.listEvents()).toMatchObject([
      { id: event.id, alarms, notes: `Squad 4\n\n${event.notes}` },
    ])
  })

  test('a deletion finds events with new ids in every writable calendar', async () => {
    await fixture.duplicateEvent(event, { calendarId: fixture.clubId })
    await controls.reassignEventIds()
    await fixture.deleteMatchEvents()
    expect(fixture.listEvents()).toEqual([])
  })

  test("a deletion keeps another match's event on the same date", async () => {
    await fixture.exportMatches({ matchIds: fixture.matchIds })
    await fixture.deleteMatchEvents()
    expect(fixture.listEventSummaries()).toEqual(['2027-05-03 RO: Open (Personal)'])
  })

  describe.each([
    ['an export', () => fixture.exportMatches({ calendarId: fixture.clubId })],
    ['a deletion', () => fixture.deleteMatchEvents()],
  ])('%s does not modify', (_, runOperation) => {
    test('a copy that the user renamed', async () => {
      await fixture.duplicateEvent(event, { title: 'Hotel Adler' })
      const expectedCopy = fixture.listEvents()[1]
      await runOperation()
      expect(fixture.listEvents()).toContainEqual(expectedCopy)
    })

    test.each([
      ['an event whose marker was removed', { notes: 'Mine now' }],
      ['an event that was made recurring', { recurrenceRule: { frequency: 'monthly' } }],
      ['an edited occurrence', platform === 'ios' ? { isDetached: true } : { originalId: '99' }],
    ])('%s', async (_, changes) => {
      await controls.editEvent(event.id, changes)
      const [expectedEvent] = fixture.listEvents()
      await runOperation()
      expect(fixture.listEvents()).toContainEqual(expectedEvent)
    })
  })
})

describe.each(['isVisible', 'isSynced'])('an Android calendar with %s false', (field) => {
  let fixture

  beforeEach(async () => {
    fixture = await createCalendarFixture('android', [{ name: 'Cup' }])
    await fixture.exportMatches({ calendarId: fixture.clubId })
    await fixture.controls.editCalendar(fixture.clubId, { [field]: false })
  })

  test('is not offered', async () => {
    const { calendars } = await fixture.inspectMatches()
    expect(calendars.map(({ title }) => title)).toEqual(['Personal', 'Shooting'])
  })

  test('has its events found by id and moved', async () => {
    await fixture.exportMatches()
    expect(fixture.listEventSummaries()).toEqual(EXPECTED_EVENTS)
  })
})
