import { selectActiveOrNextMatch, selectOverdueMatches } from '../../src/redux/seasonSelectors'
import { createSeasonStore } from '../support/seasonStore'

const TODAY = '2027-05-15'

/** Creates a store of two-day matches from names like 'Fix 20': status, and start day in May. */
function createStoreWithNames(names) {
  const matches = names.map((name) => {
    const [status, startDay] = name.split(' ')
    return { name, status, startDate: `2027-05-${startDay}`, roles: ['RO', 'RO'] }
  })
  return createSeasonStore(matches, { today: TODAY })
}

test.each([
  [['Fix 15', 'Active 14'], 'Active 14'],
  [['Fix 16', 'Active 20'], 'Active 20'],
  [['Fix 25', 'Fix 20'], 'Fix 20'],
  [['Pending 18', 'Fix 20'], 'Pending 18'],
  [['Pending 20', 'Fix 20'], 'Fix 20'],
  [['Pending 14', 'Fix 15'], 'Fix 15'],
  [['Active 10', 'Fix 20'], 'Fix 20'],
  [['Active 03', 'Active 10'], 'Active 10'],
  [['Fix 10', 'Marker 20', 'Completed 15'], undefined],
])('on 15 May, the Active or next match of %j is %s', (names, expectedName) => {
  expect(createStoreWithNames(names).select(selectActiveOrNextMatch)?.name).toBe(expectedName)
})

test.each([
  ['Fix 13', 1],
  ['Active 13', 1],
  ['Active 14', 0],
  ['Pending 13', 0],
  ['Completed 13', 0],
])('on 15 May, the two-day match "%s" gives an overdue count of %d', (name, expectedCount) => {
  expect(createStoreWithNames([name]).select(selectOverdueMatches)).toHaveLength(expectedCount)
})
