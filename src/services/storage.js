export function createStorage(device) {
  return device.keyValueStorage
}
