import fc from 'fast-check'
import {
  selectClashingIds,
  selectCommitments,
  selectMatches,
  selectMatchesByStatus,
} from '../../src/redux'
import { clashesWith, searchMatches } from '../../src/season'
import { listDates } from '../../src/time'
import { matchSketch } from '../support/plannerArbitraries'
import { storeWithMatches } from '../support/plannerStore'

const namesOf = (matches) => matches.map(({ name }) => name)

test('groups come in working order, by date, with Completed newest first', () => {
  const { select } = storeWithMatches(
    ['Completed', 'Fix'].flatMap((status) =>
      ['06', '04', '05'].map((month) => ({ status, name: month, startDate: `2027-${month}-01` })),
    ),
  )
  const groups = select(selectMatchesByStatus)
  expect(Object.keys(groups)).toEqual(['Active', 'Fix', 'Pending', 'Marker', 'Completed'])
  expect(namesOf(groups.Fix)).toEqual(['04', '05', '06'])
  expect(namesOf(groups.Completed)).toEqual(['06', '05', '04'])
})

test.each([
  ['FRÜH', ['Frühjahrspokal']],
  ['frueh', ['Frühjahrspokal']],
  ['fruh', ['Frühjahrspokal']],
  ['fru\u0308h', ['Frühjahrspokal']],
  ['schiess', ['Frühjahrspokal']],
  ['süd', ['Sued-Cup (II)']],
  [' plzen  cup ', ['Sued-Cup (II)']],
  ['(', ['Sued-Cup (II)']],
  ['.*', []],
])('searching %j finds %j', (query, names) => {
  const matches = [
    { name: 'Frühjahrspokal', location: 'Schießanlage' },
    { name: 'Sued-Cup (II)', location: 'Plzeň' },
    { name: 'Open', location: null },
  ]
  expect(namesOf(searchMatches(matches, query))).toEqual(names)
})

test('two Pending, Fix or Active matches clash exactly when they share a day', () => {
  const bookedDates = (match) =>
    ['Pending', 'Fix', 'Active'].includes(match.status)
      ? listDates(match.startDate, match.endDate)
      : []
  fc.assert(
    fc.property(fc.array(matchSketch), (sketches) => {
      const { select } = storeWithMatches(sketches)
      const booked = select(selectMatches).flatMap(bookedDates)
      for (const match of select(selectMatches)) {
        const sharesDay = bookedDates(match).some(
          (date) => booked.indexOf(date) !== booked.lastIndexOf(date),
        )
        expect(select(selectClashingIds).has(match.id)).toBe(sharesDay)
        expect(clashesWith(match, select(selectCommitments)).length > 0).toBe(sharesDay)
      }
    }),
  )
})
