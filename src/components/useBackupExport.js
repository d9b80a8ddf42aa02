import { useRef } from 'react'
import { useDispatch } from 'react-redux'
import { exportBackup } from '../redux'
import { useDataTask } from './useDataTask'

/** `progress` stays null during an export that is too short to need a progress bar. */
export function useBackupExport() {
  const dispatch = useDispatch()
  const abortControllerRef = useRef(null)

  const [startExport, isExporting, progress] = useDataTask(async ({ onProgress }) => {
    abortControllerRef.current = new AbortController()
    const { signal } = abortControllerRef.current
    try {
      await dispatch(exportBackup({ signal, onProgress }))
    } catch (error) {
      if (!signal.aborted) throw error
    }
  })
  const cancelExport = () => abortControllerRef.current?.abort()

  return { startExport, cancelExport, isExporting, progress }
}
