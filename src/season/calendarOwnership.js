import { hasRole } from './calendarExport'

const filterByMarkerDate = (events, date) => events.filter(({ marker }) => marker.date === date)

/**
 * Distributes the `events` that carry the marker of `match` over its `days` with a role. Returns
 * `groups` of `{ day, events }`, the `obsoleteEvents` that no day needs, and both as `ownedEvents`.
 *
 * A renamed event whose id is not stored is probably the user's own copy. It is owned only if it
 * lies on a day that has no other event, because then it is the original with a new id.
 */
export function groupEventsByDay({ match, days, events }) {
  const isStored = ({ id }) => match.calendarEventIds.includes(id)
  const unstoredEvents = events.filter((event) => !isStored(event))
  const renamedEvents = unstoredEvents.filter(({ marker }) => marker.isRenamed)
  // Stored events come first, so that an original is kept and its duplicate is deleted.
  const candidates = [
    ...events.filter(isStored),
    ...unstoredEvents.filter(({ marker }) => !marker.isRenamed),
  ]
  const formerDates = [...new Set(candidates.map(({ marker }) => marker.date))]
    .filter((date) => date < match.startDate || date > match.endDate)
    .sort()

  function takeEvents(date) {
    const markedEvents = filterByMarkerDate(candidates, date)
    if (markedEvents.length) return markedEvents
    const original = filterByMarkerDate(renamedEvents, date).find((event) => event.date === date)
    if (original) return [original]
    // A rescheduled match reuses the events of its former dates, with their notes and alarms.
    return filterByMarkerDate(candidates, formerDates.shift())
  }

  const groups = days.filter(hasRole).map((day) => ({ day, events: takeEvents(day.date) }))
  const usedEvents = groups.flatMap((group) => group.events)
  const obsoleteEvents = candidates.filter((event) => !usedEvents.includes(event))
  return { groups, obsoleteEvents, ownedEvents: [...usedEvents, ...obsoleteEvents] }
}
