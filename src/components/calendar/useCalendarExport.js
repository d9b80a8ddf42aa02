import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { useProblemText } from '../../i18n'
import { exportToCalendar } from '../../redux'
import { problemOf } from '../../season'
import { useAnnounce } from '../Messages'
import { useRoleNames } from './useRoleNames'

function formatExportSummary(t, eventCounts, calendarTitle) {
  const changes = Object.entries(eventCounts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => t(`calendar.outcomes.${outcome}`, { count }))
  if (!changes.length) return t('calendar.nothingChanged', { calendar: calendarTitle })
  return `${calendarTitle}: ${changes.join(', ')}`
}

/** Runs one export at a time and announces its result. `progress` is 0 to 1, or null when idle. */
export function useCalendarExport(matchIds, onClose) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announce = useAnnounce()
  const formatError = useProblemText()
  const roleNames = useRoleNames()
  const abortController = useRef(null)
  const [progress, setProgress] = useState(null)
  const [errorCode, setErrorCode] = useState(null)

  async function startExport(calendar) {
    if (abortController.current) return
    abortController.current = new AbortController()
    const { signal } = abortController.current
    setErrorCode(null)
    setProgress(0)
    try {
      const options = { calendarId: calendar.id, roleNames, signal, onProgress: setProgress }
      const eventCounts = await dispatch(exportToCalendar(matchIds, options))
      announce(formatExportSummary(t, eventCounts, calendar.title))
      if (!signal.aborted) onClose()
    } catch (error) {
      // After a cancellation the dialog is closed and cannot show the error.
      if (signal.aborted) announce(formatError(problemOf(error)))
      abortController.current = null
      setProgress(null)
      setErrorCode(problemOf(error).code)
    }
  }

  function cancelExport() {
    abortController.current?.abort()
    onClose()
  }

  return { startExport, cancelExport, progress, errorCode }
}
