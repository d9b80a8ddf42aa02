import fc from 'fast-check'
import { addMonths, filterByMonth, listMatchesOnDate, listWeeks } from '../../src/season/month'
import { describeInEachZone } from '../support/timeZones'

describeInEachZone(() => {
  test.each([
    ['2027-02', 4, '2027-02-01', '2027-02-28'],
    ['2027-03', 5, '2027-03-01', '2027-04-04'],
    ['2027-05', 6, '2027-04-26', '2027-06-06'],
    ['2027-01', 5, '2026-12-28', '2027-01-31'],
    ['2028-02', 5, '2028-01-31', '2028-03-05'],
  ])('the grid of %s has %d weeks from %s to %s', (month, weekCount, firstDate, lastDate) => {
    const weeks = listWeeks(month)
    expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstDate, lastDate])
  })
})

test('every week of every month runs from Monday to Sunday', () => {
  fc.assert(
    fc.property(fc.nat(150 * 12), (monthOffset) => {
      for (const dates of listWeeks(addMonths('1950-01', monthOffset))) {
        expect(dates.map((date) => new Date(date).getUTCDay())).toEqual([1, 2, 3, 4, 5, 6, 0])
      }
    }),
  )
})

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('%s plus %d months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected)
})

test('a match that spans two months is listed in both and in no other', () => {
  const matches = [{ startDate: '2027-04-30', endDate: '2027-05-01' }]
  const months = ['2027-03', '2027-04', '2027-05', '2027-06']
  expect(months.map((month) => filterByMonth(matches, month).length)).toEqual([0, 1, 1, 0])
})

test('the matches of a date are ordered with confirmed ones before tentative ones', () => {
  const date = '2027-05-03'
  const matches = ['Marker', 'Pending', 'Fix', 'Active'].map((status) => ({
    status,
    startDate: date,
    endDate: date,
  }))
  const statuses = listMatchesOnDate(matches, date).map(({ status }) => status)
  expect(statuses).toEqual(['Active', 'Fix', 'Pending', 'Marker'])
})
