import { storeTables } from './storeTables'

/** What the dev panel and the browser tests can do to the phone in the preview. */
export function createPreviewControls(device) {
  const listeners = new Set()
  let starts = 1
  let currentRun = starts

  function setRun(run) {
    currentRun = run
    listeners.forEach((listener) => listener())
  }

  /** Closes the app, does `work` on its device, and starts it again. */
  async function restart(work) {
    setRun(null)
    try {
      await work?.()
    } finally {
      setRun(++starts)
    }
  }

  return {
    device,
    restart,
    loadTables: (tables) => restart(() => storeTables(device, tables)),
    getRun: () => currentRun,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
