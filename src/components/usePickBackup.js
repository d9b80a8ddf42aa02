import { useServices } from './services'
import { useDataTask } from './useDataTask'

/** Returns a function that opens the picker. Cancelling it does nothing. */
export function usePickBackup(onPicked) {
  const { backups } = useServices()
  const [pick] = useDataTask(async () => {
    const source = await backups.pick()
    if (source) onPicked(source)
  })
  return pick
}
