import fc from 'fast-check'
import {
  assignRole,
  matchDeleted,
  removeFinanceEntry,
  removeNote,
  saveFinanceEntry,
  saveMatches,
  saveNote,
  selectFinanceEntries,
  selectMatchDays,
  selectNotes,
} from '../../src/redux'
import { droppedDays, MATCH_ROW_TABLES } from '../../src/season'
import { addDays, listDates } from '../../src/time'
import { dateWithin, matchSketch } from '../support/plannerArbitraries'
import { storeWithMatches } from '../support/plannerStore'

const filled = {
  roles: ['None', 'Shooter'],
  team: [{ name: 'Jörg' }],
  log: [{ text: 'First' }, { text: 'Second' }],
  finances: [{ amount: 5 }],
}

test('after a change of dates, days that stay are untouched, new ones are None, and the rest were named', () => {
  fc.assert(
    fc.property(
      matchSketch,
      dateWithin('2026-12-15', 30),
      fc.nat(13),
      (sketch, startDate, length) => {
        const {
          dispatch,
          select,
          ids: [id],
        } = storeWithMatches([sketch])
        const dates = { startDate, endDate: addDays(startDate, length) }
        const before = select(selectMatchDays, id)
        dispatch(saveMatches([{ id, ...dates }]))
        const after = select(selectMatchDays, id)

        expect(after.map(({ date }) => date)).toEqual(listDates(dates.startDate, dates.endDate))
        for (const day of after)
          expect(day).toMatchObject(
            before.find(({ date }) => date === day.date) ?? { role: 'None' },
          )
        expect(droppedDays(dates, before)).toEqual(before.filter((day) => !after.includes(day)))
      },
    ),
  )
})

describe('with two filled matches', () => {
  let dispatch, getState, select, id, otherId
  beforeEach(
    () =>
      ({
        dispatch,
        getState,
        select,
        ids: [id, otherId],
      } = storeWithMatches([filled, filled])),
  )

  test('one invalid match stops the whole save', () => {
    const before = getState()
    expect(() =>
      dispatch(
        saveMatches([
          { id, name: 'Fine' },
          { id: otherId, name: '' },
        ]),
      ),
    ).toThrow('invalid')
    expect(getState()).toBe(before)
  })

  test('a role goes to one day or to all', () => {
    const roles = () => select(selectMatchDays, id).map(({ role }) => role)
    dispatch(assignRole(id, 'Both', '2027-05-03'))
    expect(roles()).toEqual(['Both', 'Shooter'])
    dispatch(assignRole(id, 'RO'))
    expect(roles()).toEqual(['RO', 'RO'])
  })

  test('one action deletes a match with all its rows and no others', () => {
    dispatch(matchDeleted(id))
    expect(getState().matches.ids).toEqual([otherId])
    for (const table of MATCH_ROW_TABLES) expect(Object.keys(getState()[table])).toEqual([otherId])
  })

  test('an edited note keeps its time and place', () => {
    const [first, second] = select(selectNotes, id)
    dispatch(saveNote(id, { text: 'Changed' }, first.id))
    expect(select(selectNotes, id)).toEqual([{ ...first, text: 'Changed' }, second])
  })

  test('Undo puts a row back where it was, once', () => {
    const notes = select(selectNotes, id)
    const restore = dispatch(removeNote(notes[0]))
    expect(select(selectNotes, id)).toEqual([notes[1]])
    restore()
    restore()
    expect(select(selectNotes, id)).toEqual(notes)
  })

  test('Undo leaves no row without its match', () => {
    const restore = dispatch(removeNote(select(selectNotes, id)[0]))
    dispatch(matchDeleted(id))
    expect(restore()).toBe(false)
    expect(select(selectNotes, id)).toEqual([])
  })

  test('Undo never mixes currencies', () => {
    const restore = dispatch(removeFinanceEntry(select(selectFinanceEntries, id)[0]))
    dispatch(saveFinanceEntry(id, { amount: 9, currency: 'CHF' }))
    expect(restore()).toBe(false)
    expect(select(selectFinanceEntries, id)).toMatchObject([{ currency: 'CHF' }])
  })
})
