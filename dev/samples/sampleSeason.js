import { DateTime } from 'luxon'
import { addDays } from '../../src/time'
import { buildTables } from './buildTables'

// Weeks from now, status, name, level, place, and the role of each day.
const SEASON = [
  [-140, 'Completed', 'Frühjahrspokal', 2, 'Schießanlage Eichwald', 'RO RO'],
  [-131, 'Completed', 'Nordlicht Open', 3, 'Küstenstand', 'Shooter RO RO'],
  [-120, 'Completed', 'Vereinsmeisterschaft', 1, 'SV Mühlbach', 'Both'],
  [-96, 'Completed', 'Winter Challenge', 2, 'Raumschießanlage Süd', 'RO'],
  [-87, 'Completed', 'Frühjahrspokal', 2, 'Schießanlage Eichwald', 'RO Both'],
  [-78, 'Completed', 'Bohemian Steel Trophy', 3, 'Pilsen', 'Shooter RO RO'],
  [-68, 'Completed', 'Flintentag', 1, 'Steinbruch Hohenlohe', 'Shooter'],
  [-44, 'Completed', 'Heide-Cup', 2, 'Schießpark Südheide', 'RO RO'],
  [-35, 'Completed', 'Landesmeisterschaft Kurzwaffe', 2, 'Schießanlage Eichwald', 'Both RO'],
  [-27, 'Completed', 'Nordlicht Open', 3, 'Küstenstand', 'Shooter RO RO'],
  [-18, 'Completed', 'Continental Handgun Championship', 4, 'Pilsen', 'None RO RO RO RO'],
  [-9, 'Completed', 'Großer Preis vom Mühlbach', 1, 'SV Mühlbach', 'RO'],
  [-1, 'Completed', 'Hallenpokal', 2, 'Raumschießanlage Süd', 'RO'],
  [3, 'Fix', 'Heide-Cup', 2, 'Schießpark Südheide', 'RO RO'],
  [9, 'Fix', 'Landesmeisterschaft Büchse', 2, 'Steinbruch Hohenlohe', 'Shooter RO'],
  [9, 'Pending', 'Speed Steel Sunday', 1, 'SV Mühlbach', 'Shooter'],
  [16, 'Pending', 'Nordlicht Open', 3, 'Küstenstand', 'Shooter RO RO'],
  [24, 'Marker', 'Bohemian Steel Trophy', 3, 'Pilsen', 'None None None'],
  [33, 'Marker', 'Flintentag', 1, 'Steinbruch Hohenlohe', 'None'],
]

const TEAM = [
  { name: 'Katrin', function: 'RM' },
  { name: 'Jörg', function: 'CRO', note: 'Stage 3 und 4' },
  { name: 'Mehmet', function: 'RO' },
]

const OFFICER = { officerName: 'Erika Mustermann', licenceNumber: 'GER 0815' }

function financesOf(level, days) {
  const distance = 70 * level + 24
  return [
    { category: 'Travel', amount: (distance * 30) / 100, mileage: { distance, rate: 0.3 } },
    ...(days > 1
      ? [{ category: 'Lodging', amount: 64.5 * (days - 1), text: 'Gasthof Linde' }]
      : []),
    { kind: 'Income', category: 'Allowance', amount: 60 * days },
  ]
}

export function buildSampleSeason(today) {
  const sunday = DateTime.fromISO(today).endOf('week').toISODate()

  const matches = SEASON.map(([weeks, status, name, level, location, dayRoles]) => {
    const roles = dayRoles.split(' ')
    const worked = status === 'Completed' && dayRoles !== 'Shooter'
    return {
      name,
      status,
      location,
      roles,
      matchType: `Level${level}`,
      roPoints: level,
      startDate: addDays(sunday, weeks * 7 - roles.length + 1),
      abroad: location === 'Pilsen',
      ...(worked && {
        discipline: 'Kurzwaffe',
        officerFunction: 'RO',
        team: TEAM,
        finances: financesOf(level, roles.length),
      }),
    }
  })

  const yesterday = addDays(today, -1)
  const active = {
    name: 'Eichwald Masters',
    status: 'Active',
    location: 'Schießanlage Eichwald',
    roles: ['Shooter', 'RO', 'RO'],
    matchType: 'Level3',
    roPoints: 3,
    startDate: yesterday,
    discipline: 'Kurzwaffe',
    officerFunction: 'CRO',
    notes: 'Briefing 7:30 am Vereinsheim',
    team: TEAM.slice(0, 2),
    finances: financesOf(3, 3),
    log: [
      { text: 'Stage 4: Popper 2 neu kalibriert.', createdAt: `${yesterday}T09:42:00.000Z` },
      {
        text: 'Squad 7: reshoot for no. 112, the swinger did not release.',
        createdAt: `${yesterday}T13:15:00.000Z`,
      },
    ],
  }

  return buildTables({ matches: [...matches, active], settings: OFFICER })
}
