import { isConfirmed } from './upcoming'

export const hasRole = (day) => day.role !== 'None'

export const hasCalendarEventIds = (match) => match.calendarEventIds.length > 0

export function filterExportableMatches(matches, today) {
  return matches.filter((match) => isConfirmed(match) && match.endDate >= today)
}

/** `inspection` is the result of `inspectCalendar`, `{ errorCode }`, or null while it is pending. */
export function getExportStatus(match, days, inspection) {
  const hasAnyRole = days.some(hasRole)
  if (inspection?.usedCalendars?.length) return inspection.isUpToDate ? 'upToDate' : 'outdated'
  if (!hasCalendarEventIds(match)) return hasAnyRole ? 'notExported' : 'noRole'
  if (!inspection) return 'exported'
  if (inspection.errorCode) return 'unchecked'
  return hasAnyRole ? 'outdated' : 'noRole'
}

/**
 * Preselects the default calendar, or else one of the `usedCalendars`. Returns null if the default
 * is missing and none is used: a guess could put the events into a shared calendar.
 */
export function getPreselectedCalendarId({ calendars, usedCalendars, defaultCalendarId }) {
  const calendarIds = calendars.map(({ id }) => id)
  if (calendarIds.includes(defaultCalendarId)) return defaultCalendarId
  const usedCalendar = usedCalendars.find(({ id }) => calendarIds.includes(id))
  if (usedCalendar) return usedCalendar.id
  return defaultCalendarId ? null : calendarIds[0]
}
