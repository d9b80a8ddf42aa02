import { checkRow, momentField, planDays, Refusal, settingsSchema } from '../season'
import { BACKUP_APP_NAME } from './backupWriter'
import { groupByMatch, perTable, ROW_SCHEMAS, TABLE_NAMES } from './tables'
import { DATA_VERSION, isDataVersion, migrateTables } from './versions'

// Each table comes after those that it refers to.
const CHECK_ORDER = ['rulebooks', ...TABLE_NAMES.filter((name) => name !== 'rulebooks')]
const LOOKS_LIKE_OURS = new RegExp(`"(${BACKUP_APP_NAME}|matchId|roPoints)"`)

function parse(text) {
  if (!text.trim()) throw new Refusal('backupEmpty')
  try {
    return JSON.parse(text)
  } catch {
    const isOurs = text.trimStart().startsWith('{') && LOOKS_LIKE_OURS.test(text)
    throw new Refusal(isOurs ? 'backupCutOff' : 'backupForeign')
  }
}

function currentTablesOf(file) {
  if (file?.app !== BACKUP_APP_NAME) throw new Refusal('backupForeign')
  if (!isDataVersion(file.version)) throw new Refusal('backupNoVersion')
  if (file.version > DATA_VERSION) throw new Refusal('backupTooNew')

  const tables = migrateTables(file, file.version)
  const absent = tables.settings
    ? TABLE_NAMES.find((name) => !Array.isArray(tables[name]))
    : 'settings'
  if (absent) throw new Refusal('backupTableMissing', { place: { table: absent } })
  return tables
}

function throwFirstFieldError(errorsByField, location) {
  const [[field, { code, ...details }]] = Object.entries(errorsByField)
  // Forms convert a typed date first. In a backup, the cause may be its format.
  const backupCode = code === 'dateDoesNotExist' ? 'backupInvalidDate' : code
  throw new Refusal(backupCode, { ...details, place: { ...location, field } })
}

/** Returns a function that takes the valid rows in turn, and gives a row's problems with earlier ones. */
function createCrossCheck() {
  const seen = perTable(() => new Map())
  const takenDays = new Set()
  const currencies = new Map()

  const checks = {
    matches({ rulebookId }) {
      if (rulebookId && !seen.rulebooks.has(rulebookId)) {
        return { rulebookId: { code: 'backupNoSuchRulebook' } }
      }
    },
    matchDays({ matchId, date }) {
      const { startDate, endDate } = seen.matches.get(matchId)
      if (date < startDate || date > endDate) return { date: { code: 'backupDayOutside' } }
      if (takenDays.has(matchId + date)) return { date: { code: 'backupDayTwice' } }
      takenDays.add(matchId + date)
    },
    financeEntries(entry) {
      const currency = currencies.get(entry.matchId) ?? entry.currency
      if (currency !== entry.currency) return { currency: { code: 'secondCurrency', currency } }
      currencies.set(entry.matchId, currency)
    },
  }

  return (table, row) => {
    if (seen[table].has(row.id)) return { id: { code: 'backupDuplicateId' } }
    seen[table].set(row.id, row)
    if (row.matchId && !seen.matches.has(row.matchId)) {
      return { matchId: { code: 'backupNoSuchMatch' } }
    }
    return checks[table]?.(row)
  }
}

/**
 * Checks a backup's text. Yields the share that is done, from 0 to 1, and returns
 * `{ tables, exportedAt }`. A refusal's `place` is `{ table, row, name, field }`, as far as known.
 */
export function* readBackup(text, newId) {
  const file = parse(text)
  const given = currentTablesOf(file)
  const settings = checkRow(settingsSchema, given.settings)
  if (settings.problems) throwFirstFieldError(settings.problems, { table: 'settings' })

  const tables = { settings: settings.value, ...perTable(() => []) }
  const crossCheck = createCrossCheck()
  const steps = TABLE_NAMES.reduce((sum, name) => sum + given[name].length, given.matches.length)
  let done = 0

  for (const table of CHECK_ORDER) {
    for (const [index, row] of given[table].entries()) {
      const { value, problems = crossCheck(table, value) } = checkRow(ROW_SCHEMAS[table], row)
      if (problems) {
        const name = [row?.name, row?.title].find((label) => typeof label === 'string')
        throwFirstFieldError(problems, { table, row: index + 1, name: name?.trim().slice(0, 60) })
      }
      tables[table].push(value)
      yield ++done / steps
    }
  }

  // The screens count on one day per date, in order.
  const daysByMatch = groupByMatch(tables.matchDays)
  const matchDays = []
  for (const match of tables.matches) {
    matchDays.push(...planDays(match, daysByMatch[match.id] ?? [], newId))
    yield ++done / steps
  }

  // A path from a backup is never used. The id has been checked.
  const rulebooks = tables.rulebooks.map((book) => ({ ...book, fileUri: `${book.id}.pdf` }))

  return {
    tables: { ...tables, matchDays, rulebooks },
    exportedAt: checkRow(momentField, file.exportedAt).value,
  }
}
