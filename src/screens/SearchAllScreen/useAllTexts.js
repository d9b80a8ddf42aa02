import { useEffect, useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'
import { useServices } from '../../components'
import { selectRulebooksByTitle } from '../../redux'

const selectIds = (state) => selectRulebooksByTitle(state).map(({ id }) => id)

/**
 * Loads every book's text once, so that a keystroke waits for nothing. Returns `{ progress }`, then
 * `{ books }` with a `text` or an `error` for each book.
 */
export function useAllTexts() {
  const { bookReader } = useServices()
  const ids = useSelector(selectIds, shallowEqual)
  const [result, setResult] = useState({})

  useEffect(() => {
    const abortController = new AbortController()
    const onProgress = (progress) => setResult({ progress })
    bookReader
      .loadTexts(ids, { signal: abortController.signal, onProgress })
      .then((books) => books && setResult({ books }))
    return () => abortController.abort()
  }, [bookReader, ids])

  return result
}
