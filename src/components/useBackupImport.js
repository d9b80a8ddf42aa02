import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'
import { replaceData } from '../redux/dataThunks'
import { problemOf } from '../season'
import { useServices } from './services'
import { useDataTask } from './useDataTask'

/**
 * Reads a picked file or a safety copy, until the component unmounts. Gives `progress`, then
 * `backup` or `problem`, along with `replace` and `isReplacing`.
 */
export function useBackupImport(source, onReplaced) {
  const { backups } = useServices()
  const dispatch = useDispatch()
  const [latest, setLatest] = useState({})
  const reading = latest.source === source ? latest : { source, progress: 0 }

  useEffect(() => {
    const leaving = new AbortController()
    const { signal } = leaving
    const report = (news) => signal.aborted || setLatest({ source, ...news })
    backups.read(source, { signal, onProgress: (progress) => report({ progress }) }).then(
      (backup) => report({ backup }),
      (error) => report({ problem: problemOf(error) }),
    )
    return () => leaving.abort()
  }, [backups, source])

  const [replace, isReplacing] = useDataTask(async (t) => {
    const isSaved = await dispatch(replaceData(reading.backup.tables))
    onReplaced?.()
    return isSaved && (source.kind ? t('backup.restored') : t('backup.imported'))
  })

  return { ...reading, replace, isReplacing }
}
