import { createStore, tablesReplaced } from '../src/redux'
import { createServices } from '../src/services'

/** Puts tables into a device's storage, as an earlier run of the app would have left them. */
export async function storeTables(device, tables) {
  const { store, persistor } = createStore(createServices(device))
  await new Promise((loaded) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && loaded()),
  )
  store.dispatch(tablesReplaced(tables))
  await persistor.flush()
}
