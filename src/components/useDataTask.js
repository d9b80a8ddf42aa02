import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProblemText } from '../i18n'
import { problemOf } from '../season'
import { useAnnounce } from './Messages'

/**
 * Returns `[run, isRunning]` for an async task. A second tap does nothing, and a failure is
 * announced. So is a text that the task resolves to. Replacing the data can change the language,
 * so the task gets a `t` that follows it.
 */
export function useDataTask(task) {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const problemText = useProblemText()
  const [isRunning, setRunning] = useState(false)
  const live = useRef({ t, isRunning })
  useEffect(() => {
    live.current.t = t
  }, [t])

  async function run() {
    if (live.current.isRunning) return
    setRunning((live.current.isRunning = true))
    const text = await task((key) => live.current.t(key)).catch((error) =>
      problemText(problemOf(error)),
    )
    setRunning((live.current.isRunning = false))
    if (text) announce(text)
  }

  return [run, isRunning]
}
