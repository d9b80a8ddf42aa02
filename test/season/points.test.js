import fc from 'fast-check'
import { selectCountedMatches, selectCountedMatchesOfYear } from '../../src/redux'
import { sumPoints, sumPointsByType } from '../../src/season'
import { matchSketch } from '../support/plannerArbitraries'
import { storeWithMatches } from '../support/plannerStore'
import { describeInEachZone } from '../support/timeZones'

test.each([
  ['Completed', ['None', 'RO'], 3],
  ['Completed', ['Both'], 3],
  ['Completed', ['RO', 'RO'], 3],
  ['Completed', ['Shooter', 'None'], 0],
  ['Active', ['RO'], 0],
])('a %s match of 3 points with days %j earns %d', (status, roles, points) => {
  const { select } = storeWithMatches([{ status, roles, roPoints: 3 }])
  expect(sumPoints(select(selectCountedMatches))).toBe(points)
})

describeInEachZone(() => {
  test('a match over New Year counts in the year of its start', () => {
    const { select } = storeWithMatches([
      { status: 'Completed', startDate: '2026-12-31', roles: ['None', 'RO'], roPoints: 2 },
      { status: 'Completed', startDate: '2027-01-01', roPoints: 0.5 },
    ])
    expect([2026, 2027].map((year) => sumPoints(select(selectCountedMatchesOfYear, year)))).toEqual(
      [2, 0.5],
    )
  })
})

test('the bars of every year add up to the total of all years', () => {
  fc.assert(
    fc.property(fc.array(matchSketch), (sketches) => {
      const { select } = storeWithMatches(sketches)
      const bars = [2026, 2027].flatMap((year) =>
        sumPointsByType(select(selectCountedMatchesOfYear, year)),
      )
      const earned = sketches.filter(
        ({ status, roles }) => status === 'Completed' && /RO|Both/.test(roles.join()),
      )
      expect(bars.reduce((sum, { points }) => sum + points, 0)).toBe(sumPoints(earned))
      expect(sumPoints(select(selectCountedMatches))).toBe(sumPoints(earned))
    }),
  )
})
