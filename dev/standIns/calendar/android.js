import { addDays, localDateOf } from '../../../src/time'
import { createCodedError, omitNullFields } from './bridge'

const EVENT_DEFAULTS = {
  title: null,
  location: null,
  notes: null,
  recurrenceRule: null,
  originalId: null,
  allDay: false,
  availability: 'busy',
  accessLevel: 'default',
}

const getUtcDate = (timestamp) => timestamp.slice(0, 10)
const getUtcMidnight = (timestamp) => `${getUtcDate(timestamp)}T00:00:00.000Z`

export const android = {
  errorCodes: { noPermission: 'E_MISSING_PERMISSIONS', notFound: 'E_EVENT_NOT_FOUND' },
  // Row numbers, which start at 1 on every device.
  createId: (rowNumber) => String(rowNumber),
  getCalendarFields: (index) => ({ isPrimary: index === 0, isVisible: true, isSynced: true }),

  validateId(id) {
    if (!/^\d+$/.test(id)) throw createCodedError('ERR_UNEXPECTED', `id "${id}" is not a Long`)
  },
  validateEntityType() {},
  updateMissingEvent: (id) => id,
  deleteMissingEvent(id) {
    throw createCodedError('E_EVENT_NOT_DELETED', `No event with id "${id}" was deleted`)
  },

  /** Omitted and null fields are kept, except alarms and time zones. `calendarId` is ignored. */
  writeEvent(storedEvent, { calendarId, ...details }) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
    const event = {
      ...EVENT_DEFAULTS,
      ...storedEvent,
      timeZone,
      endTimeZone: timeZone,
      ...omitNullFields(details),
      alarms: (details.alarms ?? []).map((alarm) => ({ method: 'default', ...alarm })),
    }
    if (!event.allDay) return event
    const { startDate, endDate } = event
    return { ...event, startDate: getUtcMidnight(startDate), endDate: getUtcMidnight(endDate) }
  },

  readEvent: (storedEvent) => storedEvent,

  /** A search finds only events that lie entirely in its range, in a visible, synced calendar. */
  matchesSearch: ({ startDate, endDate }, { isVisible, isSynced }, rangeStart, rangeEnd) =>
    isVisible && isSynced && startDate >= rangeStart && endDate <= rangeEnd,

  /** The module cannot parse an empty RRULE column, and then fails the whole search. */
  validateSearchResult({ id, recurrenceRule }) {
    if (recurrenceRule !== '') return
    throw createCodedError('E_EVENTS_NOT_FOUND', `Event "${id}" has an empty recurrenceRule`)
  },

  getDisplayedRange: ({ allDay, startDate, endDate }) =>
    allDay
      ? [getUtcDate(startDate), addDays(getUtcDate(endDate), -1)]
      : [localDateOf(new Date(startDate)), localDateOf(new Date(endDate))],
}
