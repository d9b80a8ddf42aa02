import { useEffect, useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'
import { useServices } from '../../components'
import { selectRulebooksByTitle } from '../../redux/RulebooksSlice'
import { problemOf } from '../../season'

const selectIds = (state) => selectRulebooksByTitle(state).map(({ id }) => id)

/**
 * Reads every book's text once, so that a keystroke waits for nothing. Gives `{ progress }`, then
 * `{ books }` with a `text` or a `problem` for each, or `{ problem }`.
 */
export function useAllTexts() {
  const { bookReader } = useServices()
  const ids = useSelector(selectIds, shallowEqual)
  const [reading, setReading] = useState({})

  useEffect(() => {
    const visit = new AbortController()
    const options = { signal: visit.signal, onProgress: (progress) => setReading({ progress }) }
    bookReader.searchAll(ids, '', options).then(
      (books) => books && setReading({ books }),
      (error) => setReading({ problem: problemOf(error) }),
    )
    return () => visit.abort()
  }, [bookReader, ids])

  return reading
}
