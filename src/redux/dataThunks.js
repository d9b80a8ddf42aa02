import { perTable, tablesOf } from '../formats'
import { Refusal } from '../season'
import { tablesReplaced } from './actions'
import { settingsChanged } from './SettingsSlice'

const emptyTables = (settings) => ({ settings, ...perTable(() => []) })

const withSettings = (tables, changes) => ({
  ...tables,
  settings: { ...tables.settings, ...changes },
})

const replaceTables = (tables) => tablesReplaced(withSettings(tables, { welcomeSeen: true }))

/** Resolves to whether everything is saved. */
export const saveNow =
  () =>
  (_, __, { flush, storage }) => {
    flush()
    return storage.saveNow()
  }

/** Makes today's safety copy if there is none, or with `refresh` in any case. Never fails. */
export const keepDailyCopy =
  ({ refresh, ...pace } = {}) =>
  (_, getState, { storage, backups: { inTurn, safetyCopies } }) =>
    inTurn(async () => {
      if (!storage.getStatus().isOpen || (!refresh && safetyCopies.hasTodays())) return
      await safetyCopies.keepDaily(tablesOf(getState()), pace)
    }).catch(() => {
      // The older copies stay, and the next change tries again.
    })

/** `sliceOptions` may hold an abort `signal` and an `onProgress` callback. */
export const exportBackup =
  (sliceOptions) =>
  async (dispatch, getState, { backups, now }) => {
    const exportedAt = now()
    const settingsChanges = { lastBackupAt: exportedAt.toISOString() }
    const tables = withSettings(tablesOf(getState()), settingsChanges)
    await backups.shareBackup(tables, exportedAt, sliceOptions)
    dispatch(settingsChanged(settingsChanges))
  }

/** Replaces all data, loaded or not, after writing a safety copy. Resolves to whether it is saved. */
export const replaceData =
  (tables) =>
  (dispatch, getState, { storage, rehydrated, backups: { inTurn, safetyCopies } }) =>
    inTurn(async () => {
      const oldState = storage.getStatus().isOpen ? getState() : await storage.peekState()
      const copy = await safetyCopies.keepReplaced(oldState && tablesOf(oldState)).catch(() => {
        throw new Refusal('safetyCopyFailed')
      })

      dispatch(replaceTables(tables))
      if (!storage.getStatus().isOpen) storage.discardStoredState()
      await rehydrated
      const isSaved = await dispatch(saveNow())
      // Until `tables` are saved, an older safety copy may be their only persistent source.
      if (isSaved && copy) safetyCopies.dropReplacedBefore(copy)
      return isSaved
    })

export const startEmpty =
  () =>
  (dispatch, _, { firstSettings }) =>
    dispatch(replaceData(emptyTables(firstSettings)))

/** Resolves to whether it is done. If not, storage keeps trying. */
export const deleteAllData =
  () =>
  (dispatch, _, { storage, backups, bookReader, firstSettings }) =>
    backups.inTurn(() => {
      bookReader.unloadAllBooks()
      storage.deleteFilesWithNextSave()
      dispatch(replaceTables(emptyTables(firstSettings)))
      return dispatch(saveNow())
    })
