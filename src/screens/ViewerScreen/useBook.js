import { useEffect, useState } from 'react'
import { useServices } from '../../components'

/** Keeps the book `id` open while mounted. Returns neither `book` nor `error` while it opens. */
export function useBook(id) {
  const { bookReader } = useServices()
  const [openOptions, setOpenOptions] = useState({})
  const [result, setResult] = useState({})

  useEffect(() => {
    let isCancelled = false
    let book

    // Decryption can block for seconds, so the timer lets the spinner render first.
    const timer = setTimeout(async () => {
      try {
        book = await bookReader.openBook(id, openOptions)
        if (isCancelled) book.close()
        else setResult({ book })
      } catch (error) {
        if (!isCancelled) setResult({ error })
      }
    })

    return () => {
      isCancelled = true
      clearTimeout(timer)
      book?.close()
    }
  }, [bookReader, id, openOptions])

  function reopenBook(password) {
    setResult({})
    setOpenOptions({ password })
  }

  return { ...result, password: openOptions.password, reopenBook }
}
