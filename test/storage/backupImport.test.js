import { readFileSync } from 'node:fs'
import { buildTables, sampleId } from '../../dev/samples/buildTables'
import { stateOf } from '../../src/formats/tables'
import { compareWithBackup } from '../../src/redux/backupComparison'
import { createRulebookFile, startAppWithTables } from '../support/storageApp'

const MAX_BACKUP_BYTES = 50 * 1024 * 1024
const SAMPLE_PDF_NAME = '00000000-0000-4000-8000-000000000050.pdf'
const sampleText = readFileSync(`${__dirname}/../fixtures/backups/spec-fields-only.json`, 'utf8')
const currentTables = buildTables({
  matches: [{ status: 'Completed', roPoints: 4 }],
  rulebooks: [{}],
})

function editSample(mutateBackup) {
  const backup = JSON.parse(sampleText)
  mutateBackup(backup)
  return JSON.stringify(backup)
}

function mapSampleObjects(mapObject) {
  const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value)
  return JSON.stringify(JSON.parse(sampleText), (_, value) =>
    isObject(value) ? mapObject(value) : value,
  )
}

const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse())

function padSample(byteCount) {
  const bytes = Buffer.alloc(byteCount, ' ')
  bytes.write(sampleText)
  return bytes
}

let app
beforeEach(async () => {
  app = await startAppWithTables(currentTables)
})

async function expectRefusal(content, expectedError) {
  await expect(app.importBackup(content)).rejects.toMatchObject({ problem: expectedError })
  expect(app.getTables()).toEqual(currentTables)
  expect(app.listFiles()).toEqual([])
}

describe('a valid file', () => {
  test('is compared with the current data', async () => {
    const { tables } = await app.readBackup(sampleText)
    expect(compareWithBackup(stateOf(currentTables), tables)).toMatchObject({
      current: { points: 4, matches: 1 },
      incoming: { points: 5, matches: 3, matchDays: 4, financeEntries: 2, rulebooks: 1 },
      lostMatches: 1,
    })
  })

  test('gets defaults for omitted optional fields', async () => {
    const { tables } = await app.readBackup(sampleText)
    expect(tables.settings.mileageRate).toBe(0.3)
    expect(tables.matches[0]).toMatchObject({ abroad: false, rulebookId: null })
  })

  test('gets the role None for an omitted match day', async () => {
    const { tables } = await app.readBackup(editSample((backup) => backup.matchDays.splice(1, 1)))
    expect(tables.matchDays[1]).toMatchObject({ date: '2025-01-01', role: 'None' })
  })

  test('loses its default calendar but keeps its event ids', async () => {
    const { tables } = await app.readBackup(sampleText)
    expect(tables.settings.defaultCalendarId).toBeNull()
    expect(tables.matches[0].calendarEventIds).toEqual(['42'])
  })

  test('has its rulebook paths replaced by the rulebook id', async () => {
    const { tables } = await app.readBackup(sampleText)
    expect(tables.rulebooks[0].fileUri).toBe(SAMPLE_PDF_NAME)
  })

  test('does not bring the welcome slides back', async () => {
    await app.importBackup(sampleText)
    expect(app.getTables().settings.welcomeSeen).toBe(true)
  })

  test.each([
    ['lists', SAMPLE_PDF_NAME],
    ['does not list', currentTables.rulebooks[0].fileUri],
  ])('keeps a PDF that it %s', async (_, fileName) => {
    const pdf = createRulebookFile(app.device, fileName)
    await app.importBackup(sampleText)
    expect(pdf.exists).toBe(true)
  })

  test.each([
    ['a byte order mark', `\ufeff${sampleText}`],
    ['CRLF', sampleText.replaceAll('\n', '\r\n')],
    ['tabs and blank lines', `\n${JSON.stringify(JSON.parse(sampleText), null, '\t')}\n\n`],
    ['Unicode escapes', sampleText.replace('ü', '\\u00fc')],
    ['another key order', mapSampleObjects(reverseKeys)],
    ['unknown keys', mapSampleObjects((object) => ({ ...object, colour: 'blue' }))],
    ['match days in another order', editSample((backup) => backup.matchDays.reverse())],
    ['padding to exactly 50 MB', padSample(MAX_BACKUP_BYTES)],
  ])('gives the same result with %s', async (_, content) => {
    expect(await app.readBackup(content)).toEqual(await app.readBackup(sampleText))
  })
})

describe('an import is refused and changes nothing', () => {
  test.each([
    ['an empty file', '', 'backupEmpty'],
    ['only whitespace', '\ufeff \r\n', 'backupEmpty'],
    ['a truncated file', sampleText.slice(0, 2000), 'backupCutOff'],
    [
      'a truncated UTF-8 sequence',
      Buffer.from(sampleText).subarray(0, sampleText.indexOf('ü') + 1),
      'backupCutOff',
    ],
    ['a web page', '<html>RangeClear</html>', 'backupForeign'],
    ['a match list', '[{"name":"Cup"}]', 'backupForeign'],
    ['null', 'null', 'backupForeign'],
    ["another app's backup", editSample((backup) => (backup.app = 'Other')), 'backupForeign'],
    ['Latin-1', Buffer.from(sampleText, 'latin1'), 'backupNotText'],
    ['a newer version', editSample((backup) => (backup.version = 99)), 'backupTooNew'],
    ['a missing version', editSample((backup) => delete backup.version), 'backupNoVersion'],
    ['a row that is not an object', editSample((backup) => backup.notes.push(7)), 'invalid'],
    ['one byte over 50 MB', padSample(MAX_BACKUP_BYTES + 1), 'backupTooLarge'],
  ])('for %s', async (_, content, code) => {
    await expectRefusal(content, { code })
  })

  test.each(['settings', 'notes'])('for a file without %s', async (table) => {
    const content = editSample((backup) => delete backup[table])
    await expectRefusal(content, { code: 'backupTableMissing', place: { table } })
  })

  test.each([
    ['matches', 3, 'id', '00000000-0000-4000-8000-000000000001', 'backupDuplicateId'],
    ['matches', 2, 'rulebookId', sampleId(9), 'backupNoSuchRulebook'],
    ['matches', 1, 'name', ' ', 'required'],
    ['matches', 1, 'startDate', '2024-02-30', 'backupInvalidDate'],
    ['matches', 1, 'startDate', '31.12.2024', 'backupInvalidDate'],
    ['matches', 1, 'endDate', '2025-01-14', 'tooManyDays'],
    ['matches', 2, 'roPoints', 2.25, 'pointsStep'],
    ['matches', 2, 'status', 'Done', 'invalid'],
    ['matchDays', 2, 'date', '2025-01-02', 'backupDayOutside'],
    ['matchDays', 2, 'date', '2024-12-31', 'backupDayTwice'],
    ['matchDays', 4, 'matchId', sampleId(9), 'backupNoSuchMatch'],
    ['teamMembers', 1, 'matchId', sampleId(9), 'backupNoSuchMatch'],
    ['notes', 1, 'matchId', '__proto__', 'invalid'],
    ['financeEntries', 2, 'amount', 0.005, 'amountDecimals'],
    ['financeEntries', 2, 'currency', 'CHF', 'secondCurrency'],
    ['rulebooks', 1, 'id', '../safety-copies/x', 'invalid'],
  ])('for %s row %i with %s %j', async (table, row, field, value, code) => {
    const content = editSample((backup) => (backup[table][row - 1][field] = value))
    await expectRefusal(content, { code, place: { table, row, field } })
  })

  test('for an invalid setting', async () => {
    const content = editSample((backup) => (backup.settings.pointsByType.Level2 = -1))
    await expectRefusal(content, { place: { table: 'settings', field: 'pointsByType.Level2' } })
  })

  test('for a required field that appears only under __proto__', async () => {
    const nameField = '"name": "Vereinsabend"'
    const content = sampleText.replace(nameField, `"__proto__": { ${nameField} }`)
    await expectRefusal(content, { code: 'required', place: { field: 'name' } })
  })
})

test('validation reports increasing progress from 0 to 1', async () => {
  const values = []
  await app.readBackup(sampleText, { sliceMs: 0, onProgress: (value) => values.push(value) })
  expect(values).toEqual(values.toSorted((a, b) => a - b))
  expect([values[0], values.at(-1)]).toEqual([0, 1])
})

test('aborting the validation deletes the picked file', async () => {
  const controller = new AbortController()
  const sliceOptions = {
    sliceMs: 0,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  }
  await expect(app.readBackup(sampleText, sliceOptions)).rejects.toThrow('Cancelled')
  expect(app.listFiles()).toEqual([])
})
