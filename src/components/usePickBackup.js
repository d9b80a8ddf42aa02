import { Refusal } from '../season'
import { useServices } from './services'
import { useDataTask } from './useDataTask'

/** Returns a function that opens the document picker. Cancelling the picker does nothing. */
export function usePickBackup(onPicked) {
  const { backups } = useServices()
  const [pickBackup] = useDataTask(async () => {
    const source = await backups.pick().catch(() => {
      throw new Refusal('backupNotPicked')
    })
    if (source) onPicked(source)
  })
  return pickBackup
}
