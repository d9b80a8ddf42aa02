const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 15_000
const STALLED_MS = 5000

/** Writes one value at a time, skips to the latest, and keeps trying until that has landed. */
export function createSaver(write, reportUnsaved) {
  let latest = null
  let running = null
  let failures = 0
  let retryTimer

  async function writeAll() {
    clearTimeout(retryTimer)
    const stallTimer = setTimeout(() => reportUnsaved(true), STALLED_MS)
    try {
      while (latest) {
        const value = latest
        await write(value)
        if (latest === value) latest = null
      }
      failures = 0
    } catch {
      retryTimer = setTimeout(saveNow, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS))
    }
    clearTimeout(stallTimer)
    running = null
    reportUnsaved(Boolean(latest))
    return !latest
  }

  /** Resolves to whether everything is saved. */
  async function saveNow() {
    return latest ? (running ??= writeAll()) : true
  }

  return {
    saveNow,
    save(value) {
      latest = value
      return saveNow()
    },
  }
}
