import { useAnnounce } from '../../components'
import { useProblemText } from '../../i18n'
import { problemOf } from '../../season'

/** Returns a function that awaits `promise`, then announces `successMessage` or the error. */
export function useAnnounceResult() {
  const announce = useAnnounce()
  const formatError = useProblemText()
  return (promise, successMessage) =>
    promise.then(
      () => successMessage && announce(successMessage),
      (error) => announce(formatError(problemOf(error))),
    )
}
