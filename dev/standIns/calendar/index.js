import { android } from './android'
import { createCodedError, serializeValue } from './bridge'
import { createCalendarControls } from './controls'
import { openCalendarDatabase } from './database'
import { ios } from './ios'

const PLATFORMS = { android, ios }

/** Stands in for `expo-calendar/legacy`. Tests and the dev panel use its `controls`. */
export async function createCalendar({ platform: platformName, shelf: store }) {
  const platform = PLATFORMS[platformName]
  const database = await openCalendarDatabase(platform, store)
  const controls = createCalendarControls(platform, database)

  async function getCalendarPermissionsAsync() {
    const status = database.getState().permission
    const granted = status === 'granted'
    return { status, granted, canAskAgain: status !== 'denied', expires: 'never' }
  }

  /** Adds the permission check and the bridge's serialisation to `implementation`. */
  function wrapCall(implementation) {
    return async (...args) => {
      const { permission } = database.getState()
      if (permission !== 'granted') {
        throw createCodedError(platform.errorCodes.noPermission, `permission is "${permission}"`)
      }
      return serializeValue(await implementation(...serializeValue(args)))
    }
  }

  /** Like `wrapCall`, and also simulates the failure given to `controls.setWriteFailure`. */
  function wrapWrite(implementation) {
    return wrapCall(async (...args) => {
      const { writeFailure } = database.getState()
      if (!writeFailure) return implementation(...args)
      const { successCount, isApplied } = writeFailure
      if (successCount > 0) {
        await controls.setWriteFailure({ successCount: successCount - 1, isApplied })
        return implementation(...args)
      }
      await controls.setWriteFailure(null)
      if (isApplied) await implementation(...args)
      throw createCodedError('ERR_UNEXPECTED', 'Simulated write failure')
    })
  }

  function assertWritable(calendarId) {
    if (database.findRow('calendars', calendarId)?.allowsModifications) return
    throw createCodedError('ERR_UNEXPECTED', `calendarId "${calendarId}" is missing or read-only`)
  }

  function findEvent(id) {
    platform.validateId(id)
    return database.findRow('events', id)
  }

  return {
    controls,
    EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
    getCalendarPermissionsAsync,

    async requestCalendarPermissionsAsync() {
      const { permission, promptCount } = database.getState()
      await database.setState({
        permission: permission === 'undetermined' ? 'granted' : permission,
        promptCount: promptCount + 1,
      })
      return getCalendarPermissionsAsync()
    },

    getCalendarsAsync: wrapCall((entityType) => {
      platform.validateEntityType(entityType)
      return database.getState().calendars
    }),

    getEventsAsync: wrapCall((calendarIds, rangeStart, rangeEnd) => {
      if (!calendarIds.length) throw new Error('calendarIds must not be empty')
      const events = database
        .getState()
        .events.filter(({ calendarId }) => calendarIds.includes(calendarId))
        .map(platform.readEvent)
        .filter((event) => {
          const calendar = database.findRow('calendars', event.calendarId)
          return platform.matchesSearch(event, calendar, rangeStart, rangeEnd)
        })
      events.forEach(platform.validateSearchResult)
      return events
    }),

    getEventAsync: wrapCall((id) => {
      const event = findEvent(id)
      if (!event) throw createCodedError(platform.errorCodes.notFound, `No event has id "${id}"`)
      return platform.readEvent(event)
    }),

    createEventAsync: wrapWrite((calendarId, details) => {
      assertWritable(calendarId)
      return database.insertEvent(calendarId, details)
    }),

    updateEventAsync: wrapWrite(async (id, details) => {
      const event = findEvent(id)
      if (!event) return platform.updateMissingEvent(id)
      const updatedEvent = platform.writeEvent(event, details)
      assertWritable(updatedEvent.calendarId)
      await database.replaceRow('events', updatedEvent)
      return id
    }),

    deleteEventAsync: wrapWrite((id) =>
      findEvent(id) ? controls.deleteEvent(id) : platform.deleteMissingEvent(id),
    ),
  }
}
