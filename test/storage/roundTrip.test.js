import fc from 'fast-check'
import { buildTables, sampleId } from '../../dev/samples/buildTables'
import { storeTables } from '../../dev/storeTables'
import { deleteAllData } from '../../src/redux/dataThunks'
import { editArbitrary } from '../support/editArbitraries'
import { createJournaledDevice, loadTablesAfterRestart, startApp } from '../support/storageApp'

const editSequence = fc.array(editArbitrary, { maxLength: 60, size: 'max' })

/** Ids decide a match's shard, so they are sequential to keep each run reproducible. */
async function startEmptyApp() {
  let idCount = 0
  const device = { ...(await createJournaledDevice()), newId: () => sampleId(++idCount) }
  await storeTables(device, buildTables())
  return startApp(device)
}

test('export, Delete all data and import restore any reachable state but the default calendar', () =>
  fc.assert(
    fc.asyncProperty(editSequence, async (edits) => {
      const app = await startEmptyApp()
      for (const applyEdit of edits) applyEdit(app)
      const backupText = await app.exportBackup()
      const { settings, ...rowTables } = app.getTables()

      await app.dispatch(deleteAllData())
      await app.importBackup(backupText)

      expect(await loadTablesAfterRestart(app)).toEqual({
        ...rowTables,
        settings: { ...settings, defaultCalendarId: null },
      })
    }),
  ))

test('edits that are saved one by one survive every restart', () =>
  fc.assert(
    fc.asyncProperty(fc.array(editSequence, { maxLength: 3 }), async (editsPerRun) => {
      let app = await startEmptyApp()
      for (const edits of editsPerRun) {
        for (const applyEdit of edits) {
          applyEdit(app)
          await app.saveState()
        }
        const expectedTables = app.getTables()
        app = await startApp(app.device)
        expect(app.getTables()).toEqual(expectedTables)
      }
    }),
  ))
