import { DateTime, Duration } from 'luxon'
import { Refusal } from '../../season'
import { joinPresent } from '../../text'
import { findLevelInTitle } from './levels'

/** ical.js would read "BEGIN:VEVENT " with its trailing space as another kind of component. */
function unfoldAndTrimLines(text) {
  const lines = text
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
  return lines.map((line) => line.trimEnd()).join('\n')
}

function parseEvents(text) {
  // Required on first use, to keep it out of the app's startup.
  const { Component, parse } = require('ical.js')
  try {
    const jCal = parse(unfoldAndTrimLines(text))
    const calendars = Array.isArray(jCal[0]) ? jCal : [jCal]
    return calendars.flatMap((calendar) => new Component(calendar).getAllSubcomponents('vevent'))
  } catch {
    throw new Refusal('unreadableSource')
  }
}

/** The raw jCal value, because the Time class of ical.js would roll 30 February over into March. */
function getText(event, propertyName) {
  const [, , , value] = event.getFirstProperty(propertyName)?.toJSON() ?? []
  return typeof value === 'string' ? value.trim() : ''
}

/** ical.js parses a date without VALUE=DATE as a timestamp with an empty time. */
function getTimestamp(event, propertyName) {
  return getText(event, propertyName).replace(/T::$/, '')
}

const isMidnight = (dateTime) => dateTime.equals(dateTime.startOf('day'))

/** Converts DTEND or DURATION, which are exclusive, to an inclusive date or timestamp. */
function getInclusiveEnd(event) {
  const startText = getTimestamp(event, 'dtstart')
  const endText = getTimestamp(event, 'dtend')
  const duration = Duration.fromISO(getText(event, 'duration'))
  if (!endText && !duration.isValid) return ''

  // Parsing as UTC keeps the wall-clock date, whatever the event's own time zone is.
  const start = DateTime.fromISO(startText, { zone: 'utc' })
  const end = endText ? DateTime.fromISO(endText, { zone: 'utc' }) : start.plus(duration)
  // Validation of the row reports an invalid or reversed end.
  if (!start.isValid || !end.isValid || end <= start) return endText || startText

  const lastSecond = end.minus({ seconds: 1 })
  const isAllDay = isMidnight(start) && (isMidnight(end) || isMidnight(end.plus({ seconds: 1 })))
  const isUtc = (endText || startText).endsWith('Z')
  return isUtc && !isAllDay ? lastSecond.toISO() : lastSecond.toISODate()
}

function convertEventToRow(event) {
  const uid = getText(event, 'uid')
  const title = getText(event, 'summary')
  return {
    externalId: uid && joinPresent([uid, getTimestamp(event, 'recurrence-id')], ' '),
    name: title,
    matchType: findLevelInTitle(title),
    location: getText(event, 'location'),
    startDate: getTimestamp(event, 'dtstart'),
    endDate: getInclusiveEnd(event),
    url: getText(event, 'url'),
    status: getText(event, 'status'),
    isRecurring: event.hasProperty('rrule') || event.hasProperty('rdate'),
  }
}

/** Parses the events of an iCalendar file into rows shaped like those of a JSON match list. */
export function* parseCalendarRows(text) {
  const rows = []
  for (const event of parseEvents(text)) {
    rows.push({ ...convertEventToRow(event), position: rows.length + 1 })
    yield
  }
  return rows
}
