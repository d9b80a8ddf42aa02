import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'
import { downloadRulebook } from '../../redux'
import { problemOf } from '../../season'

/**
 * Downloads catalogue items sequentially, and aborts on unmount. A failed download is recorded in
 * `errorsByUrl` and the next one starts. Ends with `onFinish({ addedCount, failedCount, isCancelled })`.
 */
export function useDownloads(onFinish) {
  const dispatch = useDispatch()
  const [progress, setProgress] = useState(null)
  const [errorsByUrl, setErrorsByUrl] = useState({})
  const controllerRef = useRef(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  async function startDownloads(items) {
    if (controllerRef.current) return
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    let addedCount = 0
    let failedCount = 0
    setErrorsByUrl({})

    for (const [index, item] of items.entries()) {
      const onProgress = (byteCounts) =>
        setProgress({
          title: item.title,
          position: index + 1,
          itemCount: items.length,
          ...byteCounts,
        })
      onProgress({ bytesWritten: 0, totalBytes: -1 })
      try {
        await dispatch(downloadRulebook(item, { signal, onProgress }))
        addedCount += 1
      } catch (error) {
        if (signal.aborted) break
        failedCount += 1
        setErrorsByUrl((previousErrors) => ({ ...previousErrors, [item.url]: problemOf(error) }))
      }
    }

    controllerRef.current = null
    setProgress(null)
    onFinish({ addedCount, failedCount, isCancelled: signal.aborted })
  }

  const cancelDownloads = () => controllerRef.current?.abort()

  return { progress, errorsByUrl, startDownloads, cancelDownloads }
}
