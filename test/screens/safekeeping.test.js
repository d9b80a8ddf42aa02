import { act, renderHook } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { Provider } from 'react-redux'
import { buildTables } from '../../dev/samples/buildTables'
import { useSafekeeping } from '../../src/components/useSafekeeping'
import { matchDeleted } from '../../src/redux'
import { loadTablesAfterRestart, startAppWithTables } from '../support/storageApp'

const season = buildTables({ matches: [{ name: 'Heide-Cup' }, { name: 'Nordlicht Open' }] })

let app

// Fake timers stop redux-persist's own write timer, as Android does in the background.
beforeEach(async () => {
  jest.useFakeTimers()
  app = await startAppWithTables(season)
  const wrapper = ({ children }) => <Provider store={app.store}>{children}</Provider>
  renderHook(useSafekeeping, { wrapper })
})
afterEach(() => jest.useRealTimers())

async function waitForSafetyCopies() {
  await jest.advanceTimersByTimeAsync(0)
  await app.services.backups.inTurn(() => {})
}

/** Resolves when the save that the state change started has finished. */
async function moveToBackground() {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall
  const saveResult = new Promise((resolve) => app.services.storage.subscribe(resolve))
  act(() => void onAppStateChange('background'))
  await saveResult
}

test('a change is saved when the app moves to the background', async () => {
  app.dispatch(matchDeleted(season.matches[0].id))
  await moveToBackground()
  expect(await loadTablesAfterRestart(app)).toMatchObject({ matches: [{ name: 'Nordlicht Open' }] })
})

test('the daily safety copy is written after 5 s without a change', async () => {
  jest.advanceTimersByTime(5000)
  await waitForSafetyCopies()
  expect(app.listSafetyCopies()).toMatchObject([{ kind: 'daily', matches: 2 }])
})

test('the daily safety copy is refreshed in the background after a change', async () => {
  jest.advanceTimersByTime(5000)
  await waitForSafetyCopies()
  app.dispatch(matchDeleted(season.matches[0].id))
  await moveToBackground()
  await waitForSafetyCopies()
  expect(app.listSafetyCopies()).toMatchObject([{ kind: 'daily', matches: 1 }])
})
