import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { Screen, useServices } from '../../components'
import { selectRulebook } from '../../redux'
import { BookError } from './BookError'
import { BookViewer } from './BookViewer'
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

/** `matchId` focuses the search box, and `initialSearch`, `{ query, hitIndex }`, selects a hit. */
export const ViewerScreen = ({ route }) => {
  const { rulebookId, matchId, initialSearch } = route.params
  const { t } = useTranslation()
  const rulebook = useSelector((state) => selectRulebook(state, rulebookId))
  const { book, password, error, reopenBook } = useBook(rulebookId)
  useAwakeScreen()

  // Undoing a backup import from the snackbar can remove the open rulebook.
  if (!rulebook) return <Screen back title={t('tabs.Rulebooks')} />
  if (error) return <BookError rulebook={rulebook} error={error} onRetry={reopenBook} />
  return (
    <BookViewer
      rulebook={rulebook}
      book={book}
      password={password}
      matchId={matchId}
      initialSearch={initialSearch}
    />
  )
}
