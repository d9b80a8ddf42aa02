import { joinPresent } from '../text'
import { formatMarker, removeMarker } from './calendarMarker'
import { groupEventsByDay } from './calendarOwnership'

// A snapshot is `{ match, days, events }`, where `events` carry the marker of `match`.
// A plan is `{ ownedEvents, steps }`, and a step is `{ outcome, eventToSave, idsToDelete }`.

function buildExpectedFields(match, { date, role }, roleNames) {
  return { date, title: `${roleNames[role]}: ${match.name}`, location: match.location ?? '' }
}

function isDayUpToDate(events, expected) {
  if (events.length !== 1) return false
  const [{ date, title, location, marker }] = events
  return (
    date === expected.date &&
    title === expected.title &&
    location === expected.location &&
    marker.date === expected.date &&
    !marker.isRenamed
  )
}

/** Leaves out a text that another contains, so that merging twice repeats nothing. */
function mergeUserNotes(events) {
  const texts = [...new Set(events.map(({ notes }) => removeMarker(notes)))]
  const isContained = (text) => texts.some((other) => other !== text && other.includes(text))
  return texts.filter((text) => !isContained(text)).join('\n\n')
}

function mergeAlarms(events) {
  const alarms = events.flatMap((event) => event.alarms)
  return [...new Map(alarms.map((alarm) => [JSON.stringify(alarm), alarm])).values()]
}

/** Returns the step that leaves one correct event for `day` in `calendarId`, or null. */
function planDay(match, { day, events }, { roleNames, calendarId, canMoveEvents }) {
  const expected = buildExpectedFields(match, day, roleNames)
  const eventInCalendar = events.find((event) => event.calendarId === calendarId)
  if (eventInCalendar && isDayUpToDate(events, expected)) return null

  const reusedEvent = eventInCalendar ?? (canMoveEvents ? events[0] : undefined)
  const marker = formatMarker(match.id, expected.date, expected.title)
  const outcomeIfAbsent = events.length ? 'moved' : 'added'
  return {
    outcome: eventInCalendar ? 'updated' : outcomeIfAbsent,
    eventToSave: {
      ...expected,
      id: reusedEvent?.id,
      calendarId,
      notes: joinPresent([mergeUserNotes(events), marker], '\n\n'),
      alarms: mergeAlarms(events),
      preservedFields: (reusedEvent ?? events[0])?.preservedFields,
    },
    idsToDelete: events.filter((event) => event !== reusedEvent).map(({ id }) => id),
  }
}

const buildRemovalStep = ({ id }) => ({ outcome: 'removed', idsToDelete: [id] })

/** `options` is `{ roleNames, calendarId, canMoveEvents }`. */
export function planCalendarExport(snapshot, options) {
  const { groups, obsoleteEvents, ownedEvents } = groupEventsByDay(snapshot)
  const saveSteps = groups.map((group) => planDay(snapshot.match, group, options)).filter(Boolean)
  return { ownedEvents, steps: [...saveSteps, ...obsoleteEvents.map(buildRemovalStep)] }
}

export function planCalendarRemoval(snapshot) {
  const { ownedEvents } = groupEventsByDay(snapshot)
  return { ownedEvents, steps: ownedEvents.map(buildRemovalStep) }
}

/** Returns the `calendarIds` that contain the events, and whether the events equal the match. */
export function compareSnapshot(snapshot, roleNames) {
  const { groups, obsoleteEvents, ownedEvents } = groupEventsByDay(snapshot)
  const areDaysUpToDate = groups.every(({ day, events }) =>
    isDayUpToDate(events, buildExpectedFields(snapshot.match, day, roleNames)),
  )
  return {
    calendarIds: ownedEvents.map(({ calendarId }) => calendarId),
    isUpToDate: areDaysUpToDate && obsoleteEvents.length === 0,
  }
}
