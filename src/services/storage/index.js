import { DATA_VERSION, migrateTables, stateOf, withDefaults } from '../../formats'
import { Refusal } from '../../season'
import { listSafetyCopies } from '../backups/safetyCopies'
import { deleteOwnFiles, emptyCache, listOwnPaths } from './ownFiles'
import { createSaver } from './saver'
import { createShardRows } from './shardRows'
import { joinShards, splitIntoShards } from './shards'

/** The storage engine under redux-persist. docs/storage.md explains the layout. */
export function createStorage(device) {
  const shardRows = createShardRows(device)
  const saver = createSaver(writeState, (unsaved) => updateStatus({ unsaved }))
  const listeners = new Set()
  let status = { isOpen: false, loadError: null, unsaved: false }
  let savedSnapshot = null
  let filesToDelete = []
  let rehydrate

  function updateStatus(changes) {
    status = { ...status, ...changes }
    listeners.forEach((listener) => listener())
  }

  /** Resolves to `{ commit, state, ranks }`, or to `{}` on the first run. */
  async function readStoredData() {
    const commit = await shardRows.readCommit()
    if (!commit && listSafetyCopies(device).length) throw new Refusal('storageEmpty')
    if (!commit) return {}
    const { tables, ranks } = joinShards(commit.shards)
    const migratedTables = migrateTables(tables, commit.head.version)
    return { commit, ranks, state: stateOf(withDefaults(migratedTables)) }
  }

  function openStorage(state) {
    updateStatus({ isOpen: true, loadError: null })
    rehydrate(state)
  }

  async function loadState() {
    try {
      const { commit, ranks, state } = await readStoredData()
      // The user may have replaced the data during a slow read.
      if (status.isOpen) return
      shardRows.setBaseCommit(commit)
      // Migrated data has no snapshot, so every shard is serialized again.
      if (commit?.head.version === DATA_VERSION) savedSnapshot = { state, ranks }
      filesToDelete = commit?.head.filesToDelete ?? []
      openStorage(state)
    } catch (error) {
      if (status.isOpen) return
      updateStatus({ loadError: error.problem ?? { code: 'storageUnreadable' } })
    }
  }

  async function commitState(state, paths) {
    const { changes, snapshot } = splitIntoShards(state, savedSnapshot)
    await shardRows.writeCommit(changes, paths)
    savedSnapshot = snapshot
  }

  async function writeState(state) {
    const paths = filesToDelete
    await commitState(state, paths)
    if (paths.length) {
      deleteOwnFiles(device, paths)
      if (filesToDelete === paths) filesToDelete = []
      await commitState(state, [])
    }
    await shardRows.removeStaleParts()
  }

  return {
    // After a failed read, redux-persist would save the empty state. So this promise stays pending
    // until a load has succeeded or the user has chosen to discard the stored state.
    getItem: () =>
      new Promise((resolve) => {
        rehydrate = resolve
        loadState()
      }),

    // redux-persist keeps mutating the object that it passes.
    setItem: (_, state) => saver.save({ ...state }),

    saveNow: saver.saveNow,
    retryLoad: loadState,

    /** Resolves to the stored state without opening the storage, or to undefined if unreadable. */
    async peekState() {
      const { state } = await readStoredData().catch(() => ({}))
      return state
    },

    /** Opens the storage without loading it, so that the next save replaces its contents. */
    discardStoredState: () => openStorage(undefined),

    /** Empties the cache. The next commit lists the app's files, which are deleted after it. */
    deleteFilesWithNextSave() {
      emptyCache(device)
      filesToDelete = listOwnPaths(device)
    },

    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
