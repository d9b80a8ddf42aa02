import {
  createCalendarFixture,
  DEFAULT_MATCH_EVENTS,
  describeOnEachPlatform,
  NO_CHANGES,
} from '../support/calendarFixture'
import { describeInEachZone, moveToZone } from '../support/timeZones'

// 3 May, the daylight saving transitions of the three zones, and the last day of the year.
const DATES = ['05-03', '03-14', '03-28', '04-04', '09-26', '10-31', '11-07', '12-31'].map(
  (monthAndDay) => `2027-${monthAndDay}`,
)

describeOnEachPlatform((platform) => {
  describeInEachZone(() => {
    test.each(DATES)('%s lands on that date and on no other', async (date) => {
      const fixture = await createCalendarFixture(platform, [{ startDate: date }])
      await fixture.exportMatches()
      expect(fixture.listEvents()).toMatchObject([{ allDay: true, dates: [date] }])
    })

    test('each event is read back with the date that it was written for', async () => {
      const matches = DATES.map((startDate) => ({ startDate }))
      const { exportMatches, matchIds } = await createCalendarFixture(platform, matches)
      await exportMatches({ matchIds })
      expect(await exportMatches({ matchIds })).toEqual(NO_CHANGES)
    })
  })

  test('each day with a role gets an event with the role, name and location', async () => {
    const match = { name: 'Cup $& <b>', location: 'Suhl', roles: ['RO', 'None', 'Shooter', 'Both'] }
    const fixture = await createCalendarFixture(platform, [match])
    expect(await fixture.exportMatches()).toEqual({ ...NO_CHANGES, added: 3 })
    expect(fixture.listEvents()).toMatchObject([
      { dates: ['2027-05-03'], title: 'RO: Cup $& <b>', location: 'Suhl' },
      { dates: ['2027-05-05'], title: 'Shooter: Cup $& <b>', location: 'Suhl' },
      { dates: ['2027-05-06'], title: 'Both: Cup $& <b>', location: 'Suhl' },
    ])
  })

  test('the event ids are stored on the match', async () => {
    const fixture = await createCalendarFixture(platform)
    await fixture.exportMatches()
    const eventIds = fixture.listEvents().map(({ id }) => id)
    expect(fixture.getMatch().calendarEventIds).toEqual(eventIds.sort())
  })

  test('a double tap leaves two events for two RO days', async () => {
    const fixture = await createCalendarFixture(platform)
    await Promise.all([fixture.exportMatches(), fixture.exportMatches()])
    expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
  })

  test('a change of time zone does not make the events outdated', async () => {
    const fixture = await createCalendarFixture(platform)
    await fixture.exportMatches()
    moveToZone('America/Los_Angeles')
    expect(await fixture.exportMatches()).toEqual(NO_CHANGES)
  })

  describe('with several matches', () => {
    const matches = ['2027-05-03', '2028-05-03', '2033-05-03'].map((startDate) => ({ startDate }))

    test('events more than four years apart are found without their ids', async () => {
      const { controls, exportMatches, matchIds } = await createCalendarFixture(platform, matches)
      await exportMatches({ matchIds })
      await controls.reassignEventIds()
      expect(await exportMatches({ matchIds })).toEqual(NO_CHANGES)
    })

    test('an aborted export leaves the remaining matches for the next one', async () => {
      const { exportMatches, matchIds } = await createCalendarFixture(platform, matches)
      const controller = new AbortController()
      await expect(
        exportMatches({
          matchIds,
          signal: controller.signal,
          onProgress: () => controller.abort(),
        }),
      ).rejects.toThrow('calendarExportAborted')
      expect(await exportMatches({ matchIds })).toEqual({ ...NO_CHANGES, added: 2 })
    })
  })
})
