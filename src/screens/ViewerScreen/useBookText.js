import { useEffect, useState } from 'react'
import { problemOf } from '../../season'

const PROGRESS_STEPS = 40

/** A book's searchable `text`, and how its reading stands until then. */
export function useBookText(book) {
  const [reading, setReading] = useState({})
  const isWanted = !reading.problem

  useEffect(() => {
    if (!book || !isWanted) return undefined
    const run = new AbortController()
    const pagesPerStep = Math.ceil(book.pageCount / PROGRESS_STEPS)

    function onProgress(pagesDone) {
      if (!run.signal.aborted && pagesDone % pagesPerStep === 0) setReading({ pagesDone })
    }

    book.read({ signal: run.signal, onProgress }).then(
      (text) => text && setReading({ text }),
      (error) => setReading({ problem: problemOf(error) }),
    )
    return () => run.abort()
  }, [book, isWanted])

  return {
    ...reading,
    cancel: () => setReading({ problem: { code: 'searchNotPrepared' } }),
    retry: () => setReading({ pagesDone: 0 }),
  }
}
