import { stateOf } from '../../formats/tables'
import { DATA_VERSION, migrateTables, withDefaults } from '../../formats/versions'
import { Refusal } from '../../season'
import { listSafetyCopies } from '../backups/safetyCopies'
import { deleteOwnFiles, emptyCache, listOwnPaths } from './ownFiles'
import { createSaver } from './saver'
import { createShardRows } from './shardRows'
import { joinShards, splitIntoShards } from './shards'

/** The storage engine under redux-persist. docs/storage.md explains the layout. */
export function createStorage(device) {
  const rows = createShardRows(device)
  const saver = createSaver(write, (unsaved) => report({ unsaved }))
  const listeners = new Set()
  let status = { isOpen: false, problem: null, unsaved: false }
  let saved = null
  let filesToDelete = []
  let rehydrate

  function report(changes) {
    status = { ...status, ...changes }
    listeners.forEach((listener) => listener())
  }

  async function read() {
    const stored = await rows.read()
    if (!stored && listSafetyCopies(device).length) throw new Refusal('storageEmpty')
    if (!stored) return {}
    const { tables, ranks } = joinShards(stored.shards)
    return { stored, ranks, state: stateOf(withDefaults(migrateTables(tables, stored.version))) }
  }

  function open(state) {
    report({ isOpen: true, problem: null })
    rehydrate?.(state)
  }

  async function load() {
    const { stored, ranks, state, error } = await read().catch((cause) => ({ error: cause }))
    if (status.isOpen) return
    if (error) return report({ problem: error.problem ?? { code: 'storageUnreadable' } })
    rows.continueFrom(stored)
    // Migrated data has no snapshot, so all of it is written again.
    if (stored?.version === DATA_VERSION) saved = { state, ranks }
    filesToDelete = stored?.filesToDelete ?? []
    open(state)
  }

  async function commit(state, paths) {
    const { changes, snapshot } = splitIntoShards(state, saved)
    await rows.write(changes, paths)
    saved = snapshot
  }

  async function write(state) {
    const paths = filesToDelete
    await commit(state, paths)
    if (paths.length) {
      deleteOwnFiles(device, paths)
      if (filesToDelete === paths) filesToDelete = []
      await commit(state, [])
    }
    await rows.sweep()
  }

  return {
    // After a failed read, redux-persist would save the empty state. So it gets no answer
    // until a load has succeeded or the user has chosen to start over.
    getItem: () =>
      new Promise((resolve) => {
        rehydrate = resolve
        load()
      }),

    // redux-persist goes on changing the object that it passes.
    setItem: (_, state) => saver.save({ ...state }),

    saveNow: saver.saveNow,
    retryLoad: load,

    /** The stored state if it can be read now, without opening it. */
    peek: async () => (await read().catch(() => ({}))).state,

    /** Gives up on what is stored: the next save replaces it. */
    startOver: () => open(),

    /** Dooms every file of the app. They go once the next state is stored, even after a kill. */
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
