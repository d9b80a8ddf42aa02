import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../buttons'
import { DialogFrame } from '../DialogFrame'
import { WaitLine } from '../WaitLine'
import { CalendarErrorNotice } from './CalendarErrorNotice'
import { useCalendarInspection } from './useCalendarInspection'

/**
 * Requests the calendar permission, then renders `children(inspection)`. Until a writable calendar
 * is available, it renders a dialog with the loading state or the error.
 */
export const CalendarLoader = ({ title, matchIds, onClose, children }) => {
  const { t } = useTranslation()
  const { inspection, loadInspection, clearInspection } = useCalendarInspection(matchIds)

  useEffect(() => {
    loadInspection({ canPrompt: true })
  }, [loadInspection])

  function retryInspection() {
    clearInspection()
    loadInspection()
  }

  if (!inspection) {
    return (
      <DialogFrame title={title} onClose={onClose}>
        <WaitLine text={t('calendar.loading')} />
      </DialogFrame>
    )
  }
  if (inspection.calendars?.length) return children(inspection)

  const errorCode = inspection.errorCode ?? 'noWritableCalendar'
  const retryButton = errorCode !== 'calendarDenied' && (
    <ActionButton mode="contained" label={t('common.retry')} onPress={retryInspection} />
  )
  return (
    <DialogFrame
      title={title}
      closeLabel={t('common.close')}
      actions={retryButton}
      onClose={onClose}
    >
      <CalendarErrorNotice errorCode={errorCode} />
    </DialogFrame>
  )
}
