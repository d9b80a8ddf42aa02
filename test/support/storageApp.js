import { createStandInDevice } from '../../dev/standIns'
import { createMemoryHost } from '../../dev/standIns/memoryHost'
import { startHeadlessApp, storeTables } from '../../dev/storeTables'
import { tablesOf } from '../../src/formats/tables'
import { exportBackup, replaceData, saveNow } from '../../src/redux/dataThunks'

export const HEAD_KEY = 'rangeclear/head'

/**
 * A device that appends each write of a row or file to its `journal`. A device created from a
 * prefix of that journal holds what a kill at that write would have left.
 */
export async function createJournaledDevice(initialJournal = [], platform = 'android') {
  const memoryHost = createMemoryHost()
  const journal = []

  function openJournaledStore(storeName) {
    const store = memoryHost.openShelf(storeName)
    function applyWrite(key, value) {
      journal.push({ storeName, key, value })
      return value === undefined ? store.delete(key) : store.set(key, value)
    }
    for (const entry of initialJournal) {
      if (entry.storeName === storeName) applyWrite(entry.key, entry.value)
    }
    return { ...store, set: applyWrite, delete: (key) => applyWrite(key, undefined) }
  }

  const host = { ...memoryHost, openShelf: openJournaledStore }
  const device = await createStandInDevice({ platform, host })
  const clock = { time: new Date('2027-05-03T10:00:00.000Z') }
  return { ...device, journal, clock, now: () => clock.time }
}

/** Starts the real store and services on `device`, and waits for the load and the first save. */
export async function startApp(device) {
  const { store, services } = await startHeadlessApp(device)
  const { dispatch, getState } = store
  const { storage, backups } = services

  function pickFile(content) {
    device.host.filesToChoose.push({ name: 'backup.json', content })
    return backups.pick()
  }

  async function restoreSource(source) {
    const { tables } = await backups.read(source)
    return dispatch(replaceData(tables))
  }

  await dispatch(saveNow())
  return {
    device,
    services,
    store,
    dispatch,
    pickFile,
    restoreSource,
    getTables: () => tablesOf(getState()),
    getStatus: storage.getStatus,
    listSafetyCopies: backups.safetyCopies.list,
    listFiles: device.fileSystem.disk.files,
    saveState: () => dispatch(saveNow()),
    readBackup: async (content, sliceOptions) =>
      backups.read(await pickFile(content), sliceOptions),
    importBackup: async (content) => restoreSource(await pickFile(content)),

    /** Resolves to the text of the shared file. */
    async exportBackup(sliceOptions) {
      await dispatch(exportBackup(sliceOptions))
      return new TextDecoder().decode(device.host.receivedFiles.at(-1).content)
    },

    setWriteFault(getFault) {
      device.keyValueStorage.faults.write = getFault
    },
  }
}

export async function startAppWithTables(tables, platform) {
  const device = await createJournaledDevice([], platform)
  await storeTables(device, tables)
  return startApp(device)
}

/** Kills `app` and resolves to the tables that the next start loads. */
export async function loadTablesAfterRestart(app) {
  const restartedApp = await startApp(app.device)
  return restartedApp.getTables()
}

export function createRulebookFile({ fileSystem: { Directory, File, Paths } }, fileName) {
  const directory = new Directory(Paths.document, 'rulebooks')
  directory.create({ idempotent: true })
  const file = new File(directory, fileName)
  file.write('%PDF')
  return file
}
