import { buildBackupText } from '../../dev/samples/buildBackupText'
import { buildTables } from '../../dev/samples/buildTables'
import { buildLargeSeason } from '../../dev/samples/largeSeason'
import { settingsChanged } from '../../src/redux'
import { keepDailyCopy, startEmpty } from '../../src/redux/dataThunks'
import {
  createJournaledDevice,
  HEAD_KEY,
  loadTablesAfterRestart,
  startApp,
  startAppWithTables,
} from '../support/storageApp'

const season = buildLargeSeason(10)

async function findShardRow(storage) {
  const rows = await storage.readAllRows()
  return rows.find(([, value]) => value.includes('Popper'))
}

const editShard = (editText) => async (storage) => {
  const [key, value] = await findShardRow(storage)
  await storage.setItem(key, editText(value))
}

const editHead = (editText) => async (storage) => {
  await storage.setItem(HEAD_KEY, editText(await storage.getItem(HEAD_KEY)))
}

async function removeShard(storage) {
  const [key] = await findShardRow(storage)
  await storage.multiRemove([key])
}

function clearSettingsEntry(headText) {
  const head = JSON.parse(headText)
  return JSON.stringify({ ...head, shards: head.shards.with(-1, null) })
}

function failReads(storage) {
  storage.faults.read = 'fail'
}

const truncateShard = editShard((text) => text.slice(0, -9))

const PERMANENT_FAULTS = [
  ['a row over 2 MB', editShard((text) => text.padEnd(2.2e6)), 'storageUnreadable'],
  ['a truncated shard', truncateShard, 'storageDamaged'],
  ['one changed character', editShard((text) => text.replace('pp', 'pq')), 'storageDamaged'],
  ['a missing shard', removeShard, 'storageDamaged'],
  ['a missing head', (storage) => storage.multiRemove([HEAD_KEY]), 'storageDamaged'],
  ['an empty head', editHead(() => ''), 'storageDamaged'],
  ['a head of unrelated JSON', editHead(() => '{}'), 'storageDamaged'],
  ['a head with too few shards', editHead((text) => text.replace('null,', '')), 'storageDamaged'],
  ['a head without settings', editHead(clearSettingsEntry), 'storageDamaged'],
  ['a deleted database', (storage) => storage.loseAllRows(), 'storageEmpty'],
]

const LOAD_FAULTS = [
  ...PERMANENT_FAULTS,
  ['a read error', failReads, 'storageUnreadable'],
  ['data from a newer app', editHead(() => '{"version":99,"layout":"new"}'), 'storageTooNew'],
]

/** Stores the season and a safety copy, injects the fault and restarts. */
async function startAppWithFault(injectFault) {
  const { device, dispatch } = await startAppWithTables(season)
  await dispatch(keepDailyCopy())
  await injectFault(device.keyValueStorage)
  const journalOffset = device.journal.length
  const app = await startApp(device)
  return { ...app, listNewWrites: () => device.journal.slice(journalOffset) }
}

describe.each(LOAD_FAULTS)('%s', (_, injectFault, expectedCode) => {
  test(`is reported as ${expectedCode}`, async () => {
    const app = await startAppWithFault(injectFault)
    expect(app.getStatus().loadError).toEqual({ code: expectedCode })
  })

  test('leaves every row and file untouched, whatever is dispatched', async () => {
    const app = await startAppWithFault(injectFault)
    app.dispatch(settingsChanged({ theme: 'dark' }))
    await app.services.storage.retryLoad()
    await app.dispatch(keepDailyCopy({ refresh: true }))
    await app.saveState()
    await app.device.keyValueStorage.whenIdle()
    expect(app.listNewWrites()).toEqual([])
  })
})

test('a 6 s read loads the data and writes nothing', async () => {
  // The head and the shards are two reads of 3 s each.
  const app = await startAppWithFault((storage) => (storage.faults.read = 3000))
  expect(app.getTables()).toEqual(season)
  expect(app.listNewWrites()).toEqual([])
})

test('a retry loads the data once reads succeed', async () => {
  const app = await startAppWithFault(failReads)
  app.device.keyValueStorage.faults.read = null
  await app.services.storage.retryLoad()
  await app.device.keyValueStorage.whenIdle()
  expect(app.getTables()).toEqual(season)
})

test.each(PERMANENT_FAULTS)('a safety copy restores the data after %s', async (_, injectFault) => {
  const app = await startAppWithFault(injectFault)
  await app.restoreSource(app.listSafetyCopies()[0])
  expect(await loadTablesAfterRestart(app)).toEqual(season)
})

test('a restore that is killed at any write can be repeated', async () => {
  const app = await startAppWithFault(truncateShard)
  const { journal } = app.device
  const initialLength = journal.length
  await app.restoreSource(app.listSafetyCopies()[0])

  for (let length = initialLength; length <= journal.length; length++) {
    const restartedApp = await startApp(await createJournaledDevice(journal.slice(0, length)))
    await restartedApp.restoreSource(restartedApp.listSafetyCopies()[0])
    expect(await loadTablesAfterRestart(restartedApp)).toEqual(season)
  }
})

test('an import replaces corrupt data', async () => {
  const tables = buildTables({ matches: [{ name: 'From the backup' }] })
  const app = await startAppWithFault(truncateShard)
  await app.importBackup(buildBackupText(tables))
  expect(await loadTablesAfterRestart(app)).toEqual(tables)
})

describe('starting empty', () => {
  test('stores an empty state that loads', async () => {
    const app = await startAppWithFault(truncateShard)
    await app.dispatch(startEmpty())
    expect(await loadTablesAfterRestart(app)).toEqual(buildTables())
  })

  test('takes the newest safety copy out of the daily rotation', async () => {
    const app = await startAppWithFault(truncateShard)
    await app.dispatch(startEmpty())
    expect(app.listSafetyCopies()).toMatchObject([{ kind: 'replaced', matches: 10 }])
  })

  test('makes a safety copy of data that has become readable again', async () => {
    const { device } = await startAppWithTables(season)
    failReads(device.keyValueStorage)
    const app = await startApp(device)
    device.keyValueStorage.faults.read = null
    await app.dispatch(startEmpty())

    const { tables } = await app.services.backups.read(app.listSafetyCopies()[0])
    expect(tables).toEqual(season)
  })
})
