import { DateTime } from 'luxon'
import { createCodedError, omitNullFields } from './bridge'

// The module really spells its exception "MissionPermissions".
const ERROR_CODES = { noPermission: 'ERR_MISSION_PERMISSIONS', notFound: 'ERR_EVENT_NOT_FOUND' }

const RESET_FIELDS = {
  title: '',
  location: '',
  notes: '',
  allDay: false,
  availability: 'notSupported',
}

const getLocalRange = ({ startDate, endDate }) =>
  [startDate, endDate].map((timestamp) => DateTime.fromISO(timestamp).toISODate())

const convertToUtc = (timestamp) => DateTime.fromISO(timestamp).toUTC().toISO()

/** A location is written with `coords` and read with `coord`. Without `coords` it is dropped. */
function writeAlarm({ structuredLocation, ...fields }) {
  const alarm = { relativeOffset: 0, ...fields }
  if (!structuredLocation?.coords) return alarm
  const { coords, ...location } = structuredLocation
  return { ...alarm, structuredLocation: { ...location, coord: coords } }
}

export const ios = {
  errorCodes: ERROR_CODES,
  createId: () => crypto.randomUUID().toUpperCase(),
  getCalendarFields: () => ({ entityType: 'event' }),

  validateId() {},
  validateEntityType(entityType) {
    if (entityType === 'event') return
    const message = `entityType ${entityType} requires the Reminders permission`
    throw createCodedError(ERROR_CODES.noPermission, message)
  },
  updateMissingEvent(id) {
    throw createCodedError(ERROR_CODES.notFound, `No event has id "${id}"`)
  },
  deleteMissingEvent() {},

  /** Omitted fields are reset. An all-day event is floating: it has the same dates in every zone. */
  writeEvent(storedEvent, details) {
    const event = {
      ...storedEvent,
      ...RESET_FIELDS,
      ...omitNullFields(details),
      alarms: details.alarms?.length ? details.alarms.map(writeAlarm) : undefined,
    }
    if (!event.allDay) return event
    const [firstDate, lastDate] = getLocalRange(event)
    return { ...event, startDate: `${firstDate}T00:00:00`, endDate: `${lastDate}T23:59:59` }
  },

  readEvent: (storedEvent) => ({
    ...storedEvent,
    location: storedEvent.location || undefined,
    startDate: convertToUtc(storedEvent.startDate),
    endDate: convertToUtc(storedEvent.endDate),
  }),

  /** A search finds the events that overlap the first four years of its range. */
  matchesSearch({ startDate, endDate }, _, rangeStart, rangeEnd) {
    const rangeLimit = DateTime.fromISO(rangeStart).plus({ years: 4 }).toUTC().toISO()
    return endDate > rangeStart && startDate < rangeEnd && startDate < rangeLimit
  },

  validateSearchResult() {},
  getDisplayedRange: getLocalRange,
}
