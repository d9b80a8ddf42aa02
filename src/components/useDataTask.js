import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProblemText } from '../i18n'
import { problemOf } from '../season'
import { useAnnounce } from './Messages'

/**
 * Returns `[runTask, isRunning, progress]` for the async `task({ onProgress })`. A call while it
 * runs is ignored. Its error is announced, and so is the translation key that it resolves to.
 * `progress` is null until the task reports one.
 */
export function useDataTask(task) {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const formatError = useProblemText()
  const [isRunning, setIsRunning] = useState(false)
  const [progress, setProgress] = useState(null)
  const isRunningRef = useRef(false)

  // Replacing the data can change the language while the task runs.
  const translateRef = useRef(t)
  useEffect(() => {
    translateRef.current = t
  }, [t])

  async function runTask() {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      const messageKey = await task({ onProgress: setProgress })
      if (messageKey) announce(translateRef.current(messageKey))
    } catch (error) {
      announce(formatError(problemOf(error)))
    }
    isRunningRef.current = false
    setIsRunning(false)
    setProgress(null)
  }

  return [runTask, isRunning, progress]
}
