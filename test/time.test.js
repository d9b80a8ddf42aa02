import fc from 'fast-check'
import { createFormats } from '../src/i18n/formats'
import { addDays, countDays, listDates, localDateOf, localMidnightOf } from '../src/time'
import { dateWithin } from './support/plannerArbitraries'
import { describeInEachZone } from './support/timeZones'

describeInEachZone((zone) => {
  test('today is the date on the phone', () => {
    const dates = ['2026-12-31T12:00Z', '2026-12-31T23:30Z'].map((moment) =>
      localDateOf(new Date(moment)),
    )
    expect(dates).toEqual(
      {
        'Europe/Berlin': ['2026-12-31', '2027-01-01'],
        'America/Los_Angeles': ['2026-12-31', '2026-12-31'],
        'Pacific/Auckland': ['2027-01-01', '2027-01-01'],
      }[zone],
    )
  })

  test.each([
    ['spring in Berlin', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['autumn in Berlin', ['2027-10-30', '2027-10-31', '2027-11-01']],
    ['spring in Los Angeles', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['autumn in Auckland', ['2027-04-03', '2027-04-04', '2027-04-05']],
    ['New Year', ['2026-12-31', '2027-01-01', '2027-01-02']],
    ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('three days over %s are three days', (_, dates) => {
    expect(countDays(dates[0], dates[2])).toBe(3)
    expect(listDates(dates[0], dates[2])).toEqual(dates)
  })

  test('a date is shown and picked as itself', () => {
    expect(createFormats('de', 'DE').date('2027-05-03')).toBe('Mo., 3. Mai 2027')
    fc.assert(
      fc.property(dateWithin('2026-01-01', 1000), fc.nat(400), (date, days) => {
        expect(localDateOf(localMidnightOf(date))).toBe(date)
        expect(countDays(date, addDays(date, days))).toBe(days + 1)
      }),
    )
  })
})
