import { FINANCE_CATEGORIES, MATCH_TYPES, OFFICER_FUNCTIONS } from '../../src/season'
import { addDays } from '../../src/time'
import { buildTables } from './buildTables'

const NAMES = [
  'Frühjahrspokal',
  'Nordlicht Open',
  'Heide-Cup',
  'Steel Trophy',
  'Flintentag',
  'Landesmeisterschaft',
  'Winter Challenge',
]
const PLACES = [
  'Schießanlage Eichwald',
  'Küstenstand',
  'SV Mühlbach',
  'Schießpark Südheide',
  'Steinbruch Hohenlohe',
]
const NOTE =
  'Popper neu kalibriert, Reshoot nach Rücksprache mit dem Range Master. Zeit im Protokoll vermerkt.'
const UPCOMING_STATUSES = ['Marker', 'Pending', 'Fix']
const MOST_DAYS = 40 * 365

const times = (length, build) => Array.from({ length }, (_, index) => build(index))
const cycle = (values, index) => values[index % values.length]

/**
 * `count` well-filled matches: 2 days, 8 team members, 5 notes and 6 finance entries each.
 * They come 30 a year, or closer where that would pass 40 years. One is Active and a fifth lie ahead.
 */
export function buildLargeSeason(count, today = '2027-05-03') {
  const daysApart = Math.min(12, MOST_DAYS / count)
  const activeIndex = Math.floor(count * 0.8)

  function statusOf(index) {
    if (index === activeIndex) return 'Active'
    return index < activeIndex ? 'Completed' : cycle(UPCOMING_STATUSES, index)
  }

  const matches = times(count, (index) => ({
    name: `${cycle(NAMES, index)} ${index + 1}`,
    location: cycle(PLACES, index),
    matchType: cycle(MATCH_TYPES, index),
    roPoints: (index % 10) / 2,
    status: statusOf(index),
    startDate: addDays(today, Math.round((index - activeIndex) * daysApart)),
    roles: ['Shooter', 'RO'],
    team: times(8, (seat) => ({
      name: `Officer ${(index * 3 + seat) % 150}`,
      function: cycle(OFFICER_FUNCTIONS, seat),
      note: `Stage ${seat + 1}`,
    })),
    log: times(5, (stage) => ({ text: `Stage ${stage + 1}, Squad ${index % 20}: ${NOTE}` })),
    finances: times(6, (line) => ({
      kind: line === 4 ? 'Income' : 'Expense',
      category: FINANCE_CATEGORIES[line],
      amount: (500 + ((index * 37 + line * 911) % 12000)) / 100,
      text: `Beleg ${line + 1}`,
    })),
  }))
  return buildTables({ matches })
}
