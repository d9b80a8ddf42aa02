import { readFileSync } from 'node:fs'
import { buildBackupText } from '../../dev/samples/buildBackupText'
import { buildTables } from '../../dev/samples/buildTables'
import { settingsChanged } from '../../src/redux'
import { deleteAllData, keepDailyCopy } from '../../src/redux/dataThunks'
import { addRulebook } from '../../src/redux/rulebookThunks'
import {
  createRulebookFile,
  loadTablesAfterRestart,
  startApp,
  startAppWithTables,
} from '../support/storageApp'

const pdfBytes = readFileSync(`${__dirname}/../fixtures/pdfs/object-streams.pdf`)
const season = buildTables({
  matches: [{ name: 'Heide-Cup' }],
  settings: { officerName: 'Kim Heide' },
})

let app
beforeEach(async () => {
  app = await startAppWithTables(season)
})

/** Resolves to the new rulebook's id while its indexing is still running. */
async function addPdf() {
  const { stagePdf } = app.services.rulebookFiles
  const file = await stagePdf((stagingFile) => stagingFile.write(pdfBytes))
  return app.dispatch(addRulebook(file, { title: 'Rules', discipline: 'Handgun' }))
}

test('removes the data from every stored row', async () => {
  await app.dispatch(deleteAllData())
  const rows = await app.device.keyValueStorage.readAllRows()
  expect(rows.join()).not.toContain('Heide')
})

test('removes safety copies, exports and picked files', async () => {
  await app.importBackup(buildBackupText(season))
  await app.dispatch(keepDailyCopy())
  await app.exportBackup()
  await app.pickFile('picked and never read')
  expect(app.listFiles()).toHaveLength(4)

  await app.dispatch(deleteAllData())
  expect(app.listFiles()).toEqual([])
})

test('removes a PDF and its index', async () => {
  await app.services.bookReader.prepareIndex(await addPdf())
  expect(app.listFiles().length).toBeGreaterThan(1)

  await app.dispatch(deleteAllData())
  expect(app.listFiles()).toEqual([])
})

test('removes a PDF that no rulebook refers to', async () => {
  createRulebookFile(app.device, 'unlisted.pdf')
  await app.dispatch(deleteAllData())
  expect(app.listFiles()).toEqual([])
})

test('releases the book text held in memory', async () => {
  const { bookReader } = app.services
  const id = await addPdf()
  await bookReader.prepareIndex(id)
  await app.dispatch(deleteAllData())

  // The new file is not a readable PDF, so any text would come from the cache.
  createRulebookFile(app.device, `${id}.pdf`)
  expect(await bookReader.loadTexts([id])).toEqual([{ id, error: expect.any(Error) }])
})

test('leaves no index of a book that was being indexed', async () => {
  const id = await addPdf()
  let deletion
  const onProgress = () => (deletion ??= app.dispatch(deleteAllData()))
  await app.services.bookReader.loadTexts([id], { onProgress })
  await deletion
  expect(app.listFiles()).toEqual([])
})

test('leaves no safety copy that was being written or queued', async () => {
  const writeCopy = () => app.dispatch(keepDailyCopy({ refresh: true, sliceMs: 0 }))
  await Promise.all([writeCopy(), app.dispatch(deleteAllData()), writeCopy()])
  expect(app.listFiles()).toEqual([])
})

test('brings nothing back after an edit and a restart', async () => {
  await app.dispatch(deleteAllData())
  app.dispatch(settingsChanged({ theme: 'dark' }))
  await app.saveState()
  expect(await loadTablesAfterRestart(app)).toEqual(buildTables({ settings: { theme: 'dark' } }))
})

test('does not delete a later file of the same name at the next start', async () => {
  createRulebookFile(app.device, 'rules.pdf')
  await app.dispatch(deleteAllData())
  const laterFile = createRulebookFile(app.device, 'rules.pdf')
  await startApp(app.device)
  expect(laterFile.exists).toBe(true)
})
