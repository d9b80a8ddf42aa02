import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { useServices } from '../../components'
import { selectRulebook } from '../../redux'
import { ClosedBook } from './ClosedBook'
import { OpenBook } from './OpenBook'
import { useBook } from './useBook'

const AWAKE_TAG = 'viewer'

function useAwakeScreen() {
  const { keepAwake } = useServices()
  useEffect(() => {
    // Android refuses both calls once the activity is gone, when they no longer matter.
    keepAwake.activateKeepAwakeAsync(AWAKE_TAG).catch(() => {})
    return () => void keepAwake.deactivateKeepAwake(AWAKE_TAG).catch(() => {})
  }, [keepAwake])
}

/** With a `matchId` it starts in the search box, and with `query` and `hitIndex` at that hit. */
export const ViewerScreen = ({ route }) => {
  const { rulebookId, ...start } = route.params
  const rulebook = useSelector((state) => selectRulebook(state, rulebookId))
  const { book, password, problem, tryAgain } = useBook(rulebookId)
  useAwakeScreen()

  return problem ? (
    <ClosedBook rulebook={rulebook} problem={problem} onTryAgain={tryAgain} />
  ) : (
    <OpenBook rulebook={rulebook} book={book} password={password} start={start} />
  )
}
