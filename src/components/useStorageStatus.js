import { useSyncExternalStore } from 'react'
import { useServices } from './services'

/** `loadError` is why the last load failed. `unsaved` is set while a write fails or stalls. */
export function useStorageStatus() {
  const { subscribe, getStatus } = useServices().storage
  return useSyncExternalStore(subscribe, getStatus)
}
