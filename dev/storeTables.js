import { stateOf } from '../src/formats/tables'
import { createStore } from '../src/redux'
import { saveNow } from '../src/redux/dataThunks'
import { createServices } from '../src/services'
import { createStorage } from '../src/services/storage'

/** Ends any run of the app, and puts tables into the device's storage as a run would have left them. */
export async function storeTables(device, tables) {
  device.keyValueStorage.kill()
  const storage = createStorage(device)
  await storage.setItem('root', stateOf(tables))
  // A write that failed must not be retried behind the next run's back.
  device.keyValueStorage.kill()
}

/**
 * Kills the running app and starts its store and services without screens.
 * Resolves to `{ store, services }` once the load has succeeded or failed.
 */
export async function startHeadlessApp(device) {
  device.keyValueStorage.kill()
  const services = createServices(device)
  const { storage } = services
  const { store, persistor } = createStore(services)
  await new Promise((resolve) => {
    persistor.subscribe(resolve)
    storage.subscribe(() => {
      if (storage.getStatus().loadError) resolve()
    })
  })
  return { store, services }
}

/** Loads the stored state, awaits `update(store, services)` and saves the result. */
export async function updateStoredState(device, update) {
  const { store, services } = await startHeadlessApp(device)
  try {
    const { loadError } = services.storage.getStatus()
    if (loadError) throw new Error(`The stored state failed to load: ${loadError.code}`)
    await update(store, services)
    await store.dispatch(saveNow())
  } finally {
    device.keyValueStorage.kill()
  }
}
