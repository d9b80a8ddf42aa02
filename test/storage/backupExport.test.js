import { buildBackupText } from '../../dev/samples/buildBackupText'
import { buildTables } from '../../dev/samples/buildTables'
import { buildLargeSeason } from '../../dev/samples/largeSeason'
import { DATA_VERSION } from '../../src/formats/versions'
import { startAppWithTables } from '../support/storageApp'

const EXPORT_TIME = '2027-05-03T10:00:00.000Z'
// Enough team members for more than one chunk.
const season = buildLargeSeason(40)
const exportedTables = { ...season, settings: { ...season.settings, lastBackupAt: EXPORT_TIME } }

let app
beforeEach(async () => {
  app = await startAppWithTables(season)
})

function expectNoExport() {
  expect(app.device.host.receivedFiles).toEqual([])
  expect(app.listFiles()).toEqual([])
  expect(app.getTables().settings.lastBackupAt).toBeNull()
}

test('an export holds the header and all tables', async () => {
  expect(JSON.parse(await app.exportBackup())).toEqual({
    app: 'RangeClear',
    version: DATA_VERSION,
    exportedAt: EXPORT_TIME,
    ...exportedTables,
  })
})

test('an export is one JSON file named after the local time', async () => {
  await app.exportBackup()
  expect(app.device.host.receivedFiles).toMatchObject([
    { name: 'RangeClear-2027-05-03-120000.json', mimeType: 'application/json' },
  ])
})

test('an export records its time in the settings', async () => {
  await app.exportBackup()
  expect(app.getTables().settings.lastBackupAt).toBe(EXPORT_TIME)
})

test('an export reports its progress and then clears it', async () => {
  const values = []
  await app.exportBackup({ sliceMs: 0, onProgress: (value) => values.push(value) })
  expect(values[0]).toBeLessThan(0.1)
  expect(values.slice(-2)).toEqual([1, null])
})

test('two overlapping exports are both complete', async () => {
  await Promise.all([app.exportBackup({ sliceMs: 0 }), app.exportBackup({ sliceMs: 0 })])
  const texts = app.device.host.receivedFiles.map(({ content }) => Buffer.from(content).toString())
  const expectedText = buildBackupText(exportedTables, EXPORT_TIME)
  expect(texts).toEqual([expectedText, expectedText])
})

test('an aborted export leaves nothing behind', async () => {
  const controller = new AbortController()
  const sliceOptions = {
    sliceMs: 0,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  }
  await expect(app.exportBackup(sliceOptions)).rejects.toThrow('backupNotWritten')
  expectNoExport()
})

test('an export on a full disk leaves nothing behind', async () => {
  app.device.fileSystem.disk.full = true
  await expect(app.exportBackup()).rejects.toThrow('backupNotWritten')
  expectNoExport()
})

test('an export over 50 MB is shared with a warning', async () => {
  const tables = buildTables({ matches: [{ log: [{ text: 'x'.repeat(4000) }] }] })
  const notes = Array(13_000).fill(tables.notes[0])
  const sharing = app.services.backups.shareBackup({ ...tables, notes }, new Date(EXPORT_TIME))
  await expect(sharing).rejects.toThrow('backupOutgrewImport')
  expect(app.device.host.receivedFiles.length).toBe(1)
})
