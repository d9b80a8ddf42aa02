import { localMidnightOf } from '../../src/time'
import { createCalendarFixture, DENTIST_EVENT } from '../support/calendarFixture'

// The stand-in must reproduce the native behaviour that makes naive use of the library fail.
const MISSING_ID = '7'
let fixture, calendar

async function setUpStandIn(platform) {
  fixture = await createCalendarFixture(platform)
  calendar = fixture.device.calendar
  await fixture.controls.setPermission('granted')
}

function createEventBetweenLocalMidnights() {
  const [startDate, endDate] = ['2027-05-03', '2027-05-04'].map(localMidnightOf)
  return calendar.createEventAsync(fixture.personalId, { allDay: true, startDate, endDate })
}

async function createAndUpdateEvent(changes) {
  const id = await calendar.createEventAsync(fixture.personalId, DENTIST_EVENT)
  await calendar.updateEventAsync(id, changes)
  return fixture.listEvents()[0]
}

describe('on android', () => {
  beforeEach(() => setUpStandIn('android'))

  test('an all-day event from Berlin midnight lands on the previous day', async () => {
    await createEventBetweenLocalMidnights()
    expect(fixture.listEvents()[0].dates).toEqual(['2027-05-02'])
  })

  test.each([
    ['getEventAsync', 'E_EVENT_NOT_FOUND'],
    ['deleteEventAsync', 'E_EVENT_NOT_DELETED'],
  ])('%s throws %s for a missing event', async (method, code) => {
    await expect(calendar[method](MISSING_ID)).rejects.toMatchObject({ code })
  })

  test('updateEventAsync succeeds for a missing event', async () => {
    await expect(calendar.updateEventAsync(MISSING_ID, {})).resolves.toBe(MISSING_ID)
  })

  test('an empty update resets only the alarms', async () => {
    expect(await createAndUpdateEvent({})).toMatchObject({ ...DENTIST_EVENT, alarms: [] })
  })

  test('an update ignores calendarId', async () => {
    const event = await createAndUpdateEvent({ calendarId: fixture.clubId })
    expect(event.calendarTitle).toBe('Personal')
  })

  test('one event with an empty recurrence rule fails a search', async () => {
    await fixture.controls.addEvent(fixture.personalId, { ...DENTIST_EVENT, recurrenceRule: '' })
    const range = ['2027-05-01', '2027-05-31'].map(localMidnightOf)
    await expect(calendar.getEventsAsync([fixture.personalId], ...range)).rejects.toMatchObject({
      code: 'E_EVENTS_NOT_FOUND',
    })
  })
})

describe('on ios', () => {
  beforeEach(() => setUpStandIn('ios'))

  test('an all-day event that ends at the next midnight spans two days', async () => {
    await createEventBetweenLocalMidnights()
    expect(fixture.listEvents()[0].dates).toEqual(['2027-05-03', '2027-05-04'])
  })

  test.each(['getEventAsync', 'updateEventAsync'])(
    '%s throws for a missing event',
    async (method) => {
      await expect(calendar[method](MISSING_ID)).rejects.toMatchObject({
        code: 'ERR_EVENT_NOT_FOUND',
      })
    },
  )

  test('deleteEventAsync succeeds for a missing event', async () => {
    await expect(calendar.deleteEventAsync(MISSING_ID)).resolves.toBeUndefined()
  })

  test('an empty update resets the title, notes and alarms', async () => {
    expect(await createAndUpdateEvent({})).toMatchObject({
      title: '',
      notes: '',
      alarms: undefined,
    })
  })

  test('an update applies calendarId', async () => {
    const event = await createAndUpdateEvent({ calendarId: fixture.clubId })
    expect(event.calendarTitle).toBe('Club')
  })
})
