import { useEffect, useState } from 'react'
import { Refusal } from '../../season'

const MAX_PROGRESS_UPDATES = 40

/** Loads the searchable `text` of `book`. Until then it returns `pagesDone` or an `error`. */
export function useBookText(book) {
  const [result, setResult] = useState({})
  const isStopped = Boolean(result.error)

  useEffect(() => {
    if (!book || isStopped) return undefined
    const abortController = new AbortController()
    const { signal } = abortController
    const pagesPerUpdate = Math.ceil(book.pageCount / MAX_PROGRESS_UPDATES)

    function onProgress(pagesDone) {
      if (pagesDone % pagesPerUpdate !== 0) return
      setResult((current) => (current.error ? current : { pagesDone }))
    }

    book.loadText({ signal, onProgress }).then(
      (text) => text && setResult({ text }),
      (error) => setResult({ error }),
    )
    return () => abortController.abort()
  }, [book, isStopped])

  return {
    ...result,
    cancelIndexing: () => setResult({ error: new Refusal('searchNotPrepared') }),
    resumeIndexing: () => setResult({ pagesDone: 0 }),
  }
}
