import { buildTables } from '../../dev/samples/buildTables'
import { createStandInDevice } from '../../dev/standIns'
import { storeTables } from '../../dev/storeTables'
import { assignRole, createStore, saveMatches, selectMatch } from '../../src/redux'
import {
  deleteCalendarEvents,
  exportToCalendar,
  inspectCalendar,
} from '../../src/redux/calendarThunks'
import { createServices } from '../../src/services'

const roleNames = { RO: 'RO', Shooter: 'Shooter', Both: 'Both' }

const DEFAULT_MATCH = { name: 'Cup', roles: ['RO', 'RO', 'None'] }
export const DEFAULT_MATCH_EVENTS = [
  '2027-05-03 RO: Cup (Personal)',
  '2027-05-04 RO: Cup (Personal)',
]

export const NO_CHANGES = { added: 0, updated: 0, moved: 0, removed: 0 }

export const DENTIST_EVENT = {
  title: 'Dentist',
  notes: 'Bring the insurance card',
  startDate: '2027-05-03T08:00:00.000Z',
  endDate: '2027-05-03T09:00:00.000Z',
  alarms: [{ relativeOffset: -30 }],
}

export const describeOnEachPlatform = (defineTests) =>
  describe.each(['android', 'ios'])('on %s', defineTests)

/** The real store and services on stand-ins. Methods default to the first match and "Personal". */
export async function createCalendarFixture(platform, matches = [DEFAULT_MATCH]) {
  const device = await createStandInDevice({ platform })
  const tables = buildTables({ matches })
  await storeTables(device, tables)
  const services = createServices(device)
  const { store, persistor } = createStore(services)
  await new Promise((resolve) => persistor.subscribe(resolve))

  const { dispatch, getState } = store
  const { controls } = device.calendar
  const [personalId, shootingId, clubId] = controls.getState().calendars.map(({ id }) => id)
  const allMatchIds = tables.matches.map(({ id }) => id)
  const [matchId] = allMatchIds

  return {
    device,
    services,
    controls,
    dispatch,
    getState,
    personalId,
    shootingId,
    clubId,
    matchIds: allMatchIds,
    listEvents: controls.listEvents,
    listEventSummaries: controls.listEventSummaries,
    getMatch: (id = matchId) => selectMatch(getState(), id),
    editMatch: (changes) => dispatch(saveMatches([{ id: matchId, ...changes }])),
    assignRole: (role, date) => dispatch(assignRole(matchId, role, date)),
    inspectMatches: (matchIds = [matchId]) =>
      dispatch(inspectCalendar(matchIds, { roleNames, canPrompt: false })),
    exportMatches: ({ matchIds = [matchId], ...options } = {}) =>
      dispatch(exportToCalendar(matchIds, { calendarId: personalId, roleNames, ...options })),
    deleteMatchEvents: () => dispatch(deleteCalendarEvents(matchId)),

    duplicateEvent(event, { calendarId = event.calendarId, ...changes }) {
      const { title, notes, location, allDay, startDate, endDate } = event
      const details = { title, notes, location, allDay, startDate, endDate, ...changes }
      return controls.addEvent(calendarId, details)
    },
  }
}
