import {
  createCalendarFixture,
  DEFAULT_MATCH_EVENTS,
  DENTIST_EVENT,
  describeOnEachPlatform,
} from '../support/calendarFixture'

describeOnEachPlatform((platform) => {
  let fixture, controls

  beforeEach(async () => {
    fixture = await createCalendarFixture(platform)
    controls = fixture.controls
  })

  test('an inspection does not prompt for the permission', async () => {
    await expect(fixture.inspectMatches()).rejects.toThrow('calendarDenied')
    expect(controls.getState().promptCount).toBe(0)
  })

  test('without the permission nothing is written', async () => {
    await controls.setPermission('denied')
    const expectedState = fixture.getState()
    await expect(fixture.exportMatches()).rejects.toThrow('calendarDenied')
    expect(fixture.listEvents()).toEqual([])
    expect(fixture.getState()).toBe(expectedState)
  })

  test('a deleted calendar is refused', async () => {
    await controls.deleteCalendar(fixture.personalId)
    await expect(fixture.exportMatches()).rejects.toThrow('calendarMissing')
  })

  test('a read-only calendar is refused', async () => {
    await controls.editCalendar(fixture.personalId, { allowsModifications: false })
    await expect(fixture.exportMatches()).rejects.toThrow('calendarMissing')
  })

  test('a device with only read-only calendars offers none', async () => {
    await controls.setPermission('granted')
    const { personalId, shootingId, clubId } = fixture
    for (const id of [personalId, shootingId, clubId]) await controls.deleteCalendar(id)
    expect((await fixture.inspectMatches()).calendars).toEqual([])
  })

  test('an event id is stored before the next write', async () => {
    await controls.setWriteFailure({ successCount: 1 })
    await expect(fixture.exportMatches()).rejects.toThrow('calendarExportFailed')
    expect(fixture.getMatch().calendarEventIds).toEqual([fixture.listEvents()[0].id])
  })

  describe.each([{ successCount: 1 }, { successCount: 0, isApplied: true }])(
    'after the write failure %j, a second attempt',
    (writeFailure) => {
      test('completes an export', async () => {
        await controls.setWriteFailure(writeFailure)
        await expect(fixture.exportMatches()).rejects.toThrow('calendarExportFailed')
        await fixture.exportMatches()
        expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
      })

      test('completes a move', async () => {
        await fixture.exportMatches({ calendarId: fixture.clubId })
        await controls.setWriteFailure(writeFailure)
        await expect(fixture.exportMatches()).rejects.toThrow('calendarExportFailed')
        await fixture.exportMatches()
        expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
      })
    },
  )

  test('a deletion that fails halfway is completed by a second attempt', async () => {
    await fixture.exportMatches()
    await controls.setWriteFailure({ successCount: 1 })
    await expect(fixture.deleteMatchEvents()).rejects.toThrow('calendarDeletionFailed')
    await fixture.deleteMatchEvents()
    expect(fixture.listEvents()).toEqual([])
  })

  describe('when every search fails', () => {
    beforeEach(async () => {
      await controls.setPermission('granted')
      jest.spyOn(fixture.device.calendar, 'getEventsAsync').mockRejectedValue(new Error('Failed'))
    })

    test('an inspection reports it', async () => {
      await expect(fixture.inspectMatches()).rejects.toThrow('calendarUnreadable')
    })

    test('an export writes nothing', async () => {
      await expect(fixture.exportMatches()).rejects.toThrow('calendarExportFailed')
      expect(fixture.listEvents()).toEqual([])
    })
  })

  describe('when a sync deletes the events between the search and the write', () => {
    beforeEach(async () => {
      await fixture.exportMatches()
      const { calendar } = fixture.device
      const { getEventsAsync } = calendar
      jest.spyOn(calendar, 'getEventsAsync').mockImplementationOnce(async (...args) => {
        const events = await getEventsAsync(...args)
        for (const { id } of events) await controls.deleteEvent(id)
        return events
      })
    })

    test('an update recreates them', async () => {
      fixture.editMatch({ location: 'Suhl' })
      await fixture.exportMatches()
      expect(fixture.listEventSummaries()).toEqual(DEFAULT_MATCH_EVENTS)
    })

    test('a deletion succeeds', async () => {
      await expect(fixture.deleteMatchEvents()).resolves.toBe(2)
    })
  })
})

test('on Android, an unparsable foreign event weeks away does not block an export', async () => {
  const fixture = await createCalendarFixture('android', [{ startDate: '2027-06-12' }])
  await fixture.controls.addEvent(fixture.clubId, { ...DENTIST_EVENT, recurrenceRule: '' })
  expect(await fixture.exportMatches()).toMatchObject({ added: 1 })
})
