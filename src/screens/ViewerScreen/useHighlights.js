import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnnounce } from '../../components'

/** Turns the pages to the current hit, in a copy of the book that has the hits marked. */
export function useHighlights(book, pages, { hits, hit, index, query, moves }) {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const reportFailure = useEffectEvent(() => announce(t('viewer.notMarked')))
  const marking = useRef(null)
  const isCleared = query.trim() === '' || (moves > 0 && hits.length === 0)

  useEffect(() => {
    if (book) pages.show(book.uri, Math.min(pages.getState().page, book.pageCount))
  }, [book, pages])

  useEffect(() => {
    if (!isCleared || !marking.current) return
    marking.current = null
    pages.show(book.uri)
  }, [book, pages, isCleared])

  useEffect(() => {
    if (!hit) return undefined
    let isStale = false

    async function showHit() {
      let copy = marking.current?.hits === hits && (await marking.current.copy)
      if (isStale) return
      if (!copy || index < copy.first || index > copy.last) {
        marking.current = { hits, copy: book.mark(hits, index) }
        copy = await marking.current.copy
        if (copy?.failed) reportFailure()
      }
      if (copy && !isStale) pages.show(copy.uri, hit.page)
    }

    showHit()
    return () => void (isStale = true)
  }, [book, pages, hits, hit, index, moves])
}
