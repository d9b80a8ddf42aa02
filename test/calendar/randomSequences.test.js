import * as fc from 'fast-check'
import { assignRole, selectMatchDays } from '../../src/redux'
import { DAY_ROLES } from '../../src/season'
import { addDays } from '../../src/time'
import {
  createCalendarFixture,
  DENTIST_EVENT,
  describeOnEachPlatform,
} from '../support/calendarFixture'
import { describeInEachZone } from '../support/timeZones'

const pickItem = (items, index) => items[index % items.length]
const isForeign = ({ title }) => title === DENTIST_EVENT.title
const listOwnEvents = (fixture) => fixture.listEvents().filter((event) => !isForeign(event))
const listForeignEvents = (fixture) => fixture.listEvents().filter(isForeign)
const omitId = ({ id, ...fields }) => fields

const pickCalendarId = ({ personalId, shootingId, clubId }, index) =>
  pickItem([personalId, shootingId, clubId], index)

function expectOneEventPerAssignedDay(fixture, matchId, calendarId) {
  const { name, location, calendarEventIds } = fixture.getMatch(matchId)
  const events = listOwnEvents(fixture)
    .filter(({ notes }) => notes.includes(matchId))
    .sort((a, b) => a.dates[0].localeCompare(b.dates[0]))
  const expectedEvents = selectMatchDays(fixture.getState(), matchId)
    .filter(({ role }) => role !== 'None')
    .map(({ date, role }) => ({
      dates: [date],
      title: `${role}: ${name}`,
      location: location ?? '',
      calendarId,
    }))
  expect(events).toMatchObject(expectedEvents)
  expect(calendarEventIds).toEqual(events.map(({ id }) => id).sort())
}

async function exportAndVerify(fixture, matchIds, calendarId) {
  const { writeFailure } = fixture.controls.getState()
  try {
    await fixture.exportMatches({ matchIds, calendarId })
  } catch (error) {
    const wasSimulated = writeFailure && !fixture.controls.getState().writeFailure
    if (wasSimulated) return
    throw error
  }
  for (const matchId of matchIds) expectOneEventPerAssignedDay(fixture, matchId, calendarId)
}

// Each operation takes the fixture, one of its matches, and the random values of `stepArbitrary`.
const OPERATIONS = {
  changeRole(fixture, match, { index, role }) {
    const { date } = pickItem(selectMatchDays(fixture.getState(), match.id), index)
    fixture.dispatch(assignRole(match.id, role, date))
  },
  changeAllRoles: (fixture, match, { role }) => fixture.dispatch(assignRole(match.id, role)),
  changeDates(fixture, match, { offsetDays, dayCount }) {
    const startDate = addDays(match.startDate, offsetDays)
    fixture.editMatch({ id: match.id, startDate, endDate: addDays(startDate, dayCount - 1) })
  },
  renameMatch: (fixture, { id }, { index, location }) =>
    fixture.editMatch({ id, name: `Cup ${index}`, location }),
  storeForeignIds: (fixture, { id }) =>
    fixture.editMatch({
      id,
      calendarEventIds: listForeignEvents(fixture).map((event) => event.id),
    }),
  async deleteEvent(fixture, _, { index }) {
    const event = pickItem(listOwnEvents(fixture), index)
    if (event) await fixture.controls.deleteEvent(event.id)
  },
  async duplicateEvent(fixture, _, { index, calendarIndex }) {
    const event = pickItem(listOwnEvents(fixture), index)
    const calendarId = pickCalendarId(fixture, calendarIndex)
    if (event) await fixture.duplicateEvent(event, { calendarId })
  },
  reassignEventIds: (fixture) => fixture.controls.reassignEventIds(),
  setWriteFailure: (fixture, _, { writeFailure }) => fixture.controls.setWriteFailure(writeFailure),
  exportOneMatch: (fixture, match, { calendarIndex }) =>
    exportAndVerify(fixture, [match.id], pickCalendarId(fixture, calendarIndex)),
  exportAllMatches: (fixture, _, { calendarIndex }) =>
    exportAndVerify(fixture, fixture.matchIds, pickCalendarId(fixture, calendarIndex)),
}

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  matchIndex: fc.nat(1),
  calendarIndex: fc.nat(2),
  index: fc.nat(23),
  role: fc.constantFrom(...DAY_ROLES),
  location: fc.constantFrom(null, 'Suhl'),
  offsetDays: fc.constantFrom(-365, -21, -1, 0, 1, 2, 7, 120),
  dayCount: fc.integer({ min: 1, max: 4 }),
  writeFailure: fc.record({ successCount: fc.nat(3), isApplied: fc.boolean() }),
})

async function runSequence(platform, steps) {
  const matches = [{ roles: ['RO', 'RO', 'None'] }, { roles: ['Both'] }]
  const fixture = await createCalendarFixture(platform, matches)
  await fixture.controls.addEvent(fixture.personalId, DENTIST_EVENT)
  await fixture.controls.addEvent(fixture.clubId, { ...DENTIST_EVENT, notes: null })
  const expectedForeignEvents = listForeignEvents(fixture).map(omitId)

  for (const step of steps) {
    const match = fixture.getMatch(fixture.matchIds[step.matchIndex])
    await OPERATIONS[step.operation](fixture, match, step)
    expect(listForeignEvents(fixture).map(omitId)).toEqual(expectedForeignEvents)
  }
  await fixture.controls.setWriteFailure(null)
  await exportAndVerify(fixture, fixture.matchIds, fixture.personalId)
}

describeOnEachPlatform((platform) => {
  describeInEachZone(() => {
    test('each export leaves one event per assigned day and foreign events unchanged', async () => {
      const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' })
      const property = fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(platform, steps))
      await fc.assert(property, { numRuns: 40 })
    })
  })
})
