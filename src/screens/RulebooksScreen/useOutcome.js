import { useAnnounce } from '../../components'
import { useProblemText } from '../../i18n'
import { problemOf } from '../../season'

/** Returns a function that awaits file work, and announces `success` or the cause of its failure. */
export function useOutcome() {
  const announce = useAnnounce()
  const problemText = useProblemText()
  return (work, success) =>
    work.then(
      () => success && announce(success),
      (error) => announce(problemText(problemOf(error))),
    )
}
