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

  /** Kills the app, does `work` on its device, and starts it again. */
  async function killAndStart(work) {
    setRun(null)
    device.keyValueStorage.kill()
    try {
      await work?.()
    } finally {
      setRun(++starts)
    }
  }

  /** The same, once the writes under way have landed. */
  async function restart(work) {
    await device.keyValueStorage.whenIdle()
    await killAndStart(work)
  }

  return {
    device,
    killAndStart,
    restart,
    loadTables: (tables) => killAndStart(() => storeTables(device, tables)),
    getRun: () => currentRun,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
