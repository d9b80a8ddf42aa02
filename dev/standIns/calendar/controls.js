import { listDates } from '../../../src/time'
import { serializeValue } from './bridge'

/** Simulates changes made outside the app: in the calendar app, in system settings or by a sync. */
export function createCalendarControls(platform, database) {
  /** Returns the events with their `calendarTitle` and the `dates` that a calendar app displays. */
  const listEvents = () =>
    database.getState().events.map((event) => ({
      ...event,
      calendarTitle: database.findRow('calendars', event.calendarId).title,
      dates: listDates(...platform.getDisplayedRange(event)),
    }))

  return {
    getState: database.getState,
    subscribe: database.subscribe,
    listEvents,

    /** Returns sorted strings such as '2027-05-03 RO: Cup (Personal)'. */
    listEventSummaries: () =>
      listEvents()
        .map(({ dates, title, calendarTitle }) => `${dates.join()} ${title} (${calendarTitle})`)
        .sort(),

    /** `permission` is 'granted', 'denied' or 'undetermined', which a prompt turns into 'granted'. */
    setPermission: (permission) => database.setState({ permission }),

    /**
     * `writeFailure` is null or `{ successCount, isApplied }`: the write after `successCount`
     * successful ones throws. If `isApplied` is true, it still takes effect.
     */
    setWriteFailure: (writeFailure) => database.setState({ writeFailure }),

    addEvent: (calendarId, details) => database.insertEvent(calendarId, serializeValue(details)),

    editEvent(id, changes) {
      const event = database.findRow('events', id)
      const details = serializeValue({ ...event, ...changes })
      return database.replaceRow('events', platform.writeEvent(event, details))
    },

    deleteEvent: (id) => database.deleteRows('events', (event) => event.id === id),

    editCalendar: (id, changes) =>
      database.replaceRow('calendars', { ...database.findRow('calendars', id), ...changes }),

    async deleteCalendar(id) {
      await database.deleteRows('events', ({ calendarId }) => calendarId === id)
      await database.deleteRows('calendars', (calendar) => calendar.id === id)
    },

    /** Gives every event a new id, as a full sync or a new device does. */
    reassignEventIds() {
      const { events, lastRowNumber } = database.getState()
      return database.setState({
        lastRowNumber: lastRowNumber + events.length,
        events: events.map((event, index) => ({
          ...event,
          id: platform.createId(lastRowNumber + index + 1),
        })),
      })
    },
  }
}
