import { buildTables } from '../../dev/samples/buildTables'
import { matchDeleted, saveMatches, settingsChanged } from '../../src/redux'
import { HEAD_KEY, loadTablesAfterRestart, startAppWithTables } from '../support/storageApp'

const season = buildTables({ matches: [{ name: 'Heide-Cup' }, { name: 'Nordlicht Open' }] })
const [firstMatch] = season.matches

let app
beforeEach(async () => {
  jest.useFakeTimers()
  app = await startAppWithTables(season)
})
afterEach(() => jest.useRealTimers())

/** Returns a function that lets the stalled write continue. */
function startStalledSave() {
  let resumeWrites
  const stall = new Promise((resolve) => (resumeWrites = resolve))
  app.setWriteFault(() => stall)
  app.dispatch(settingsChanged({ theme: 'dark' }))
  app.saveState()
  return resumeWrites
}

test('a failed write is reported as unsaved', async () => {
  app.setWriteFault(() => 'fail')
  app.dispatch(matchDeleted(firstMatch.id))
  await app.saveState()
  expect(app.getStatus().unsaved).toBe(true)
})

test('a failed write is retried automatically', async () => {
  app.setWriteFault(jest.fn().mockReturnValueOnce('fail'))
  app.dispatch(matchDeleted(firstMatch.id))
  await app.saveState()

  const statusChange = new Promise((resolve) => app.services.storage.subscribe(resolve))
  jest.advanceTimersByTime(500)
  await statusChange
  expect(app.getStatus().unsaved).toBe(false)
  expect(await loadTablesAfterRestart(app)).toEqual(app.getTables())
})

test('a write that stalls for 5 s is reported as unsaved', () => {
  startStalledSave()
  jest.advanceTimersByTime(5000)
  expect(app.getStatus().unsaved).toBe(true)
})

test('an edit made during a stalled write is saved after it', async () => {
  const resumeWrites = startStalledSave()
  app.dispatch(matchDeleted(firstMatch.id))
  resumeWrites()
  await app.saveState()
  expect(await loadTablesAfterRestart(app)).toEqual(app.getTables())
})

test('a reverted change stays reverted when its head write was applied but reported failure', async () => {
  app.setWriteFault((key) => (key === HEAD_KEY ? 'landThenFail' : undefined))
  const [newMatchId] = app.dispatch(saveMatches([{ ...firstMatch, id: undefined }]))
  await app.saveState()

  app.setWriteFault(null)
  app.dispatch(matchDeleted(newMatchId))
  await app.saveState()
  expect(await loadTablesAfterRestart(app)).toEqual(season)
})

test('the stand-in applies no write after a "kill" fault', async () => {
  app.setWriteFault(jest.fn().mockReturnValueOnce('kill'))
  app.dispatch(matchDeleted(firstMatch.id))
  app.saveState()
  // `whenIdle` polls with real timers.
  jest.useRealTimers()
  await app.device.keyValueStorage.whenIdle()
  expect(await loadTablesAfterRestart(app)).toEqual(season)
})
