import {
  checkRow,
  financeEntrySchema,
  matchDaySchema,
  matchSchema,
  noteSchema,
  rulebookSchema,
  settingsSchema,
  teamMemberSchema,
} from '../../src/season'
import { addDays } from '../../src/time'

/** A fixed id whose digits vary like those of a random one. */
export function sampleId(number) {
  const hex = (value, length) => value.toString(16).padStart(length, '0')
  return `${hex(Math.imul(number, 0x9e3779b1) >>> 0, 8)}-0000-4000-8000-${hex(number, 12)}`
}

function checked(schema, row) {
  const { value, problems } = checkRow(schema, row)
  if (problems) throw new Error(`Invalid sample row: ${JSON.stringify({ row, problems })}`)
  return value
}

/**
 * Valid tables from short sketches. A match's sketch holds any of its fields, one entry in `roles`
 * per day, and partial rows in `team`, `log` (its timestamped notes) and `finances`.
 */
export function buildTables({ matches = [], rulebooks = [], settings } = {}) {
  const tables = {
    matches: [],
    matchDays: [],
    teamMembers: [],
    notes: [],
    financeEntries: [],
    rulebooks: [],
  }
  let rowNumber = 1000

  function add(table, schema, row) {
    tables[table].push(checked(schema, { id: sampleId(++rowNumber), ...row }))
    return tables[table].at(-1).id
  }

  for (const {
    roles = ['RO'],
    team = [],
    log = [],
    finances = [],
    startDate = '2027-05-03',
    ...fields
  } of matches) {
    const createdAt = `${startDate}T08:00:00.000Z`
    const endDate = addDays(startDate, roles.length - 1)
    const matchId = add('matches', matchSchema, {
      name: 'Frühjahrspokal',
      matchType: 'Level2',
      status: 'Fix',
      roPoints: 2,
      startDate,
      endDate,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    })
    roles.forEach((role, day) =>
      add('matchDays', matchDaySchema, { matchId, date: addDays(startDate, day), role }),
    )
    for (const member of team)
      add('teamMembers', teamMemberSchema, { matchId, function: 'RO', ...member })
    for (const note of log) add('notes', noteSchema, { matchId, createdAt, ...note })
    for (const entry of finances)
      add('financeEntries', financeEntrySchema, {
        matchId,
        kind: 'Expense',
        category: 'Travel',
        date: startDate,
        ...entry,
      })
  }

  for (const { id = sampleId(++rowNumber), ...fields } of rulebooks) {
    add('rulebooks', rulebookSchema, {
      id,
      title: 'Sample rules',
      discipline: 'Handgun',
      source: 'User',
      fileUri: `${id}.pdf`,
      sizeBytes: 1000,
      addedAt: '2027-01-01T08:00:00.000Z',
      ...fields,
    })
  }

  return { settings: checked(settingsSchema, { welcomeSeen: true, ...settings }), ...tables }
}
