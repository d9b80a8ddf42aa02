import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'
import { replaceData } from '../redux'
import { problemOf } from '../season'
import { useServices } from './services'
import { useDataTask } from './useDataTask'

/**
 * Reads and validates `source`, a picked file or a safety copy, until the component unmounts.
 * Returns `readProgress` at first, then `backup` or `error`. `applyBackup` replaces the data.
 */
export function useBackupImport(source, onReplaced) {
  const { backups } = useServices()
  const dispatch = useDispatch()
  const [lastReadState, setLastReadState] = useState({})
  const readState = lastReadState.source === source ? lastReadState : { source, readProgress: 0 }

  useEffect(() => {
    const abortController = new AbortController()
    const { signal } = abortController
    function setReadState(fields) {
      if (!signal.aborted) setLastReadState({ source, ...fields })
    }

    const onProgress = (readProgress) => setReadState({ readProgress })
    backups.read(source, { signal, onProgress }).then(
      (backup) => setReadState({ backup }),
      (error) => setReadState({ error: problemOf(error) }),
    )
    return () => abortController.abort()
  }, [backups, source])

  const [applyBackup, isReplacing] = useDataTask(async () => {
    const isSaved = await dispatch(replaceData(readState.backup.tables))
    onReplaced?.()
    if (isSaved) return source.kind ? 'backup.restored' : 'backup.imported'
  })

  return { ...readState, applyBackup, isReplacing }
}
