import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'
import { rulebookChanged } from '../../redux'
import { createPageControl } from './pageControl'

const SCROLL_PAUSE_MS = 200

/** A page control that starts at the rulebook's last page and keeps that up to date. */
export function usePages({ id, lastPage }) {
  const dispatch = useDispatch()
  const [pages] = useState(() => createPageControl(lastPage))

  useEffect(() => {
    let savedPage = pages.getState().page
    let pause

    function save() {
      clearTimeout(pause)
      const { page } = pages.getState()
      if (page !== savedPage) dispatch(rulebookChanged({ id, changes: { lastPage: page } }))
      savedPage = page
    }

    const unsubscribe = pages.subscribe(() => {
      clearTimeout(pause)
      pause = setTimeout(save, SCROLL_PAUSE_MS)
    })
    return () => {
      unsubscribe()
      save()
    }
  }, [dispatch, id, pages])

  return pages
}
