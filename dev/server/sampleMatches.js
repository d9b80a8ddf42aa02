import { DateTime } from 'luxon'
import { addDays } from '../../src/time'

const SATURDAY = 6

// Name, type, location, days after the first Saturday in May, number of days.
const MATCHES = [
  ['Maibaum-Pokal', 'Level2', 'Schießanlage Eichwald', 0, 2],
  ['Leuchtturm Open', 'Level3', 'Küstenstand', 34, 3],
  ['Feierabend-Match', 'Level1', 'Kellerstand', 55, 1],
  ['Stahl am See', 'Other', 'Seeblick', 78, 1],
  ['Hochtal Championship', 'Level4', 'Schießzentrum Hochtal', 116, 5],
  ['Kastanien-Cup', 'Level2', 'Schießanlage Eichwald', 161, 2],
]

function getFirstSaturdayOfNextMay() {
  const { year, month } = DateTime.now()
  const firstOfMay = DateTime.utc(month < 5 ? year : year + 1, 5, 1)
  return addDays(firstOfMay.toISODate(), (SATURDAY - firstOfMay.weekday + 7) % 7)
}

/** Invented matches that are always upcoming, and always on the same weekdays. */
export function buildSampleMatches() {
  const seasonStart = getFirstSaturdayOfNextMay()
  return MATCHES.map(([name, type, location, dayOffset, dayCount], index) => ({
    externalId: `sample-${index + 1}`,
    name,
    type,
    location,
    startDate: addDays(seasonStart, dayOffset),
    endDate: addDays(seasonStart, dayOffset + dayCount - 1),
  }))
}

/** The same list with a postponed, a relocated and a cancelled match, and one invalid row. */
export function buildChangedMatches() {
  const [postponed, relocated, cancelled, ...unchanged] = buildSampleMatches()
  return [
    {
      ...postponed,
      startDate: addDays(postponed.startDate, 1),
      endDate: addDays(postponed.endDate, 1),
    },
    { ...relocated, location: 'Dünenstand' },
    { ...cancelled, status: 'cancelled' },
    ...unchanged,
    { externalId: 'sample-no-year', name: 'Nikolaus-Schießen', startDate: '06.12.' },
  ]
}
