import { parseMarker } from '../../season'
import { addDays, localMidnightOf } from '../../time'
import { subtractSecond } from './platforms'

// `originalId` (Android) and `isDetached` (iOS) identify an edited occurrence of a series.
const isRecurring = (event) => Boolean(event.recurrenceRule || event.originalId || event.isDetached)

export function createEventStore(nativeCalendar, platform) {
  function ignoreNotFound(error) {
    if (error.code !== platform.notFoundCode) throw error
    return null
  }

  const findEventById = (id) => nativeCalendar.getEventAsync(id).catch(ignoreNotFound)

  /** Returns null for an event that has a time or spans several days. */
  function getSingleDate({ allDay, startDate, endDate }) {
    if (!allDay) return null
    const firstDate = platform.getAllDayDate(new Date(startDate))
    const lastDate = platform.getAllDayDate(subtractSecond(new Date(endDate)))
    return firstDate === lastDate ? firstDate : null
  }

  const normalizeEvent = (event) => ({
    id: event.id,
    calendarId: event.calendarId,
    marker: parseMarker(event),
    date: getSingleDate(event),
    title: event.title,
    location: event.location ?? '',
    notes: event.notes,
    alarms: (event.alarms ?? []).map(platform.buildAlarmInput),
    preservedFields: platform.getPreservedFields(event),
  })

  /** Returns the id, which a move can change, or null if the event no longer exists. */
  async function updateEvent(id, calendarId, details) {
    const changes = platform.canMoveEvents ? { ...details, calendarId } : details
    const updatedId = await nativeCalendar.updateEventAsync(id, changes).catch(ignoreNotFound)
    // Android also reports success for a deleted event.
    return updatedId && (await findEventById(updatedId)) ? updatedId : null
  }

  return {
    /**
     * Returns the events with a marker that lie in `ranges` or have one of the `eventIds`.
     * An event that the user has made recurring is left out, so that the series is never changed.
     */
    async findMarkedEvents({ calendarIds, ranges, eventIds }) {
      if (!calendarIds.length) return []
      const eventsById = new Map()
      for (const { startDate, endDate } of ranges) {
        const start = localMidnightOf(startDate)
        const end = localMidnightOf(addDays(endDate, 1))
        const events = await nativeCalendar.getEventsAsync(calendarIds, start, end)
        for (const event of events) eventsById.set(event.id, event)
      }
      for (const id of eventIds.filter(platform.isValidEventId)) {
        const event = eventsById.get(id) ?? (await findEventById(id))
        if (event) eventsById.set(id, event)
      }
      return [...eventsById.values()]
        .filter((event) => calendarIds.includes(event.calendarId))
        .filter((event) => parseMarker(event) && !isRecurring(event))
        .map(normalizeEvent)
    },

    /** Updates the event `id`, or creates one if `id` is absent or deleted. Returns its id. */
    async saveEvent({ id, calendarId, date, title, location, notes, alarms, preservedFields }) {
      // An update resets omitted fields, so every field is always sent.
      const details = {
        title,
        location,
        notes,
        alarms,
        allDay: true,
        ...platform.buildAllDayRange(date),
        ...preservedFields,
      }
      const updatedId = id ? await updateEvent(id, calendarId, details) : null
      return updatedId ?? nativeCalendar.createEventAsync(calendarId, details)
    },

    async deleteEvent(id) {
      try {
        await nativeCalendar.deleteEventAsync(id)
      } catch (error) {
        // Android throws E_EVENT_NOT_DELETED both on failure and for an already deleted event.
        if (await findEventById(id)) throw error
      }
    },
  }
}
