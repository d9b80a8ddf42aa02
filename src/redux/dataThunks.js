import { perTable, tablesOf } from '../formats/tables'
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

export const exportBackup =
  () =>
  async (dispatch, getState, { backups, now }) => {
    const moment = now()
    const stamp = { lastBackupAt: moment.toISOString() }
    await backups.share(withSettings(tablesOf(getState()), stamp), moment)
    dispatch(settingsChanged(stamp))
  }

/** Replaces all data, loaded or not, after keeping a safety copy. Resolves to whether it is saved. */
export const replaceData =
  (tables) =>
  (dispatch, getState, { storage, rehydrated, backups: { inTurn, safetyCopies } }) =>
    inTurn(async () => {
      const current = storage.getStatus().isOpen ? getState() : await storage.peek()
      const copy = await safetyCopies.keepReplaced(current && tablesOf(current)).catch(() => {
        throw new Refusal('safetyCopyFailed')
      })

      dispatch(replaceTables(tables))
      if (!storage.getStatus().isOpen) storage.startOver()
      await rehydrated
      const isSaved = await dispatch(saveNow())
      // Until then, an older copy may be the only place that holds the new data.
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
