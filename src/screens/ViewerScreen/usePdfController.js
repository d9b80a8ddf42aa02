import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'
import { rulebookChanged } from '../../redux'
import { createPdfController } from './pdfController'

const SAVE_DEBOUNCE_MS = 200

/** Returns a controller that shows `book` at the rulebook's `lastPage`, and saves page changes. */
export function usePdfController({ id, lastPage }, book) {
  const dispatch = useDispatch()
  const [controller] = useState(() => createPdfController(lastPage))

  useEffect(() => {
    let savedPage = controller.getState().page
    let timer

    function saveLastPage() {
      const { page } = controller.getState()
      if (page !== savedPage) dispatch(rulebookChanged({ id, changes: { lastPage: page } }))
      savedPage = page
    }

    const unsubscribe = controller.subscribe(() => {
      clearTimeout(timer)
      timer = setTimeout(saveLastPage, SAVE_DEBOUNCE_MS)
    })
    return () => {
      unsubscribe()
      clearTimeout(timer)
      saveLastPage()
    }
  }, [dispatch, id, controller])

  useEffect(() => {
    if (!book) return
    // A file that replaced a missing one can have fewer pages.
    controller.showDocument(book.uri, Math.min(controller.getState().page, book.pageCount))
  }, [book, controller])

  return controller
}
