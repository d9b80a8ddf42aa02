import { stateOf } from '../src/formats/tables'
import { createStorage } from '../src/services/storage'

/** Ends any run of the app, and puts tables into the device's storage as a run would have left them. */
export async function storeTables(device, tables) {
  device.keyValueStorage.kill()
  const storage = createStorage(device)
  await storage.setItem('root', stateOf(tables))
  // A write that failed must not be retried behind the next run's back.
  device.keyValueStorage.kill()
}
