import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnnounce } from '../../components'

/** Shows the current hit's page in a highlighted copy of `book`, and the original without a hit. */
export function useHighlights({ book, controller, search, isPageVisible }) {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const announceFailure = useEffectEvent(() => announce(t('viewer.notMarked')))
  const latestRequest = useRef(null)
  const { hits, hit, hitIndex, navigationCount } = search

  // Each change of file reloads the document, so old highlights stay while a panel hides them.
  useEffect(() => {
    if (hit || !isPageVisible || !latestRequest.current) return
    latestRequest.current = null
    controller.showDocument(book.uri)
  }, [book, controller, hit, isPageVisible])

  useEffect(() => {
    if (!hit) return undefined
    let isStale = false

    async function showHit() {
      let copy = latestRequest.current?.hits === hits && (await latestRequest.current.promise)
      if (isStale) return
      if (!copy || hitIndex < copy.firstIndex || hitIndex > copy.lastIndex) {
        latestRequest.current = { hits, promise: book.highlightHits(hits, hitIndex) }
        copy = await latestRequest.current.promise
        if (copy?.hasFailed) announceFailure()
      }
      if (copy && !isStale) controller.showDocument(copy.uri, hit.page)
    }

    showHit()
    return () => {
      isStale = true
    }
  }, [book, controller, hits, hit, hitIndex, navigationCount])
}
