import { useEffect, useState } from 'react'
import { useServices } from '../../components'
import { problemOf } from '../../season'

/** Holds a book open for one visit. Gives neither `book` nor `problem` while it opens. */
export function useBook(id) {
  const { bookReader } = useServices()
  const [attempt, setAttempt] = useState({})
  const [outcome, setOutcome] = useState({})

  useEffect(() => {
    let isOver = false
    let book

    // Decrypting can block for seconds, so the screen gets drawn first.
    const start = setTimeout(async () => {
      try {
        book = await bookReader.open(id, attempt)
        if (isOver) book.close()
        else setOutcome({ book })
      } catch (error) {
        if (!isOver) setOutcome({ problem: problemOf(error) })
      }
    })

    return () => {
      isOver = true
      clearTimeout(start)
      book?.close()
    }
  }, [bookReader, id, attempt])

  function tryAgain(password) {
    setOutcome({})
    setAttempt({ password })
  }

  return { ...outcome, password: attempt.password, tryAgain }
}
