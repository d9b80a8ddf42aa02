import { addDays, localDateOf, localMidnightOf } from '../../time'

export const subtractSecond = (instant) => new Date(instant.getTime() - 1000)

const android = {
  canMoveEvents: false,
  notFoundCode: 'E_EVENT_NOT_FOUND',
  // The module parses an id as a Long, so an id from an iOS backup would throw a different error.
  isValidEventId: (id) => /^\d{1,18}$/.test(id),
  // All-day events are stored in UTC: local midnight in Berlin would land on the previous day.
  buildAllDayRange: (date) => ({
    startDate: new Date(`${date}T00:00:00Z`),
    endDate: new Date(`${addDays(date, 1)}T00:00:00Z`),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  }),
  getAllDayDate: (instant) => instant.toISOString().slice(0, 10),
  getPreservedFields: ({ availability, accessLevel }) => ({ availability, accessLevel }),
  buildAlarmInput: ({ relativeOffset, method }) => ({ relativeOffset, method }),
}

const ios = {
  canMoveEvents: true,
  notFoundCode: 'ERR_EVENT_NOT_FOUND',
  isValidEventId: () => true,
  buildAllDayRange: (date) => ({
    startDate: localMidnightOf(date),
    endDate: subtractSecond(localMidnightOf(addDays(date, 1))),
  }),
  getAllDayDate: localDateOf,
  getPreservedFields: ({ availability }) => ({ availability }),

  // The module returns `relativeOffset` as a Double and `coord`, but accepts an Int and `coords`.
  buildAlarmInput({ relativeOffset, absoluteDate, structuredLocation }) {
    const alarm = { relativeOffset: Math.round(relativeOffset) }
    if (absoluteDate) alarm.absoluteDate = absoluteDate
    if (Number.isFinite(structuredLocation?.coord.latitude)) {
      const { title, proximity, radius, coord } = structuredLocation
      alarm.structuredLocation = { title: title ?? '', proximity, radius, coords: coord }
    }
    return alarm
  },
}

export const calendarPlatforms = { android, ios }
