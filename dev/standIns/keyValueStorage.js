const ANDROID_ROW_BYTES = 2 * 1024 * 1024
// redux-persist takes one timer turn per table before it starts to write.
const QUIET_TURNS = 20

const encode = (text) => new TextEncoder().encode(text)
const pause = (ms) => new Promise((resume) => setTimeout(resume, ms))
const forever = () => new Promise(() => {})

let digestsUnderWay = 0

/** Like expo-crypto's SHA-256 in hex. It is a step of every save, so `whenIdle` waits for it too. */
export async function sha256(text) {
  digestsUnderWay++
  const digest = await crypto.subtle.digest('SHA-256', encode(text))
  digestsUnderWay--
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('')
}

/**
 * Like AsyncStorage at its worst: Android writes a row over 2 MB but cannot read it back, and a
 * batch lands row by row, as on iOS.
 *
 * `faults.read` is 'fail' or a delay in ms. `faults.write(key)` is asked before each row is set or
 * removed. It gives nothing, 'fail', 'landThenFail' or 'kill', or stalls the write with a promise.
 */
export function createKeyValueStorage({ platform, shelf }) {
  const faults = { read: null, write: null }
  let currentRun

  async function readRow(key) {
    if (faults.read === 'fail') throw new Error('Database Error')
    if (faults.read) await pause(faults.read)
    const value = (await shelf.get(key)) ?? null
    const mayBeTooBig = platform === 'android' && value?.length * 3 > ANDROID_ROW_BYTES
    if (mayBeTooBig && encode(value).length > ANDROID_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow')
    }
    return value
  }

  function startRun() {
    const run = { calls: 0, underWay: 0 }
    currentRun = run

    async function writeRows(rows) {
      for (const [key, value] of rows) {
        const fault = await faults.write?.(key)
        if (fault === 'kill') storage.kill()
        if (run !== currentRun) return
        if (fault !== 'fail') await (value === null ? shelf.delete(key) : shelf.set(key, value))
        if (fault) throw new Error('database or disk is full (code 13 SQLITE_FULL)')
      }
    }

    const whileRunning =
      (call) =>
      async (...args) => {
        if (run !== currentRun) await forever()
        run.calls++
        run.underWay++
        try {
          return await call(...args)
        } finally {
          run.underWay--
          if (run !== currentRun) await forever()
        }
      }

    return {
      getItem: whileRunning(readRow),
      getAllKeys: whileRunning(shelf.keys),
      multiGet: whileRunning((keys) =>
        Promise.all(keys.map(async (key) => [key, await readRow(key)])),
      ),
      setItem: whileRunning((key, value) => writeRows([[key, value]])),
      multiSet: whileRunning(writeRows),
      multiRemove: whileRunning((keys) => writeRows(keys.map((key) => [key, null]))),
    }
  }

  const storage = {
    ...startRun(),
    faults,
    shelf,

    /** Ends the run of the app: the functions that it took at its start never answer again. */
    kill: () => void Object.assign(storage, startRun()),

    async readAllRows() {
      const keys = await shelf.keys()
      return Promise.all(keys.sort().map(async (key) => [key, await shelf.get(key)]))
    },

    async damageLongestRow() {
      const [[key, value]] = (await storage.readAllRows()).sort((a, b) => b[1].length - a[1].length)
      await shelf.set(key, value.slice(1))
    },

    loseAllRows: async () => Promise.all((await shelf.keys()).map((key) => shelf.delete(key))),

    async whenIdle() {
      for (let quietTurns = 0; quietTurns < QUIET_TURNS; quietTurns++) {
        const { calls } = currentRun
        await pause(1)
        if (currentRun.underWay || digestsUnderWay || currentRun.calls !== calls) quietTurns = 0
      }
    },
  }
  return storage
}
