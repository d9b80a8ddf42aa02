import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import {
  CalendarLoader,
  CalendarOptions,
  DialogFrame,
  SettingsRow,
  useCalendarInspection,
} from '../../components'
import { selectSettings, settingsChanged } from '../../redux'

function getRowProps(t, defaultCalendarId, inspection) {
  const description = t('calendar.defaultHint')
  if (!defaultCalendarId) return { description, value: t('calendar.noDefault') }
  if (!inspection) return { description }
  const calendar = inspection.calendars?.find(({ id }) => id === defaultCalendarId)
  // A title is often an email address, which is too long for the row's `value`.
  if (calendar) return { description: calendar.title }
  return {
    icon: 'calendar-alert',
    iconTone: 'warning',
    description: inspection.errorCode
      ? t('calendar.defaultUnchecked')
      : t('calendar.defaultMissing'),
  }
}

export const DefaultCalendarRow = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { defaultCalendarId } = useSelector(selectSettings)
  const { inspection, loadInspection, clearInspection } = useCalendarInspection()
  const [isDialogOpen, setDialogOpen] = useState(false)
  const title = t('calendar.default')
  const closeDialog = () => setDialogOpen(false)

  useEffect(() => {
    if (defaultCalendarId && !isDialogOpen) loadInspection()
  }, [loadInspection, defaultCalendarId, isDialogOpen])

  function saveDefaultCalendar(calendarId) {
    dispatch(settingsChanged({ defaultCalendarId: calendarId }))
    clearInspection()
    closeDialog()
  }

  return (
    <>
      <SettingsRow
        icon="calendar-star"
        title={title}
        onPress={() => setDialogOpen(true)}
        {...getRowProps(t, defaultCalendarId, inspection)}
      />
      {isDialogOpen && (
        <CalendarLoader title={title} onClose={closeDialog}>
          {({ calendars }) => (
            <DialogFrame title={title} onClose={closeDialog}>
              <CalendarOptions
                calendars={[{ id: null, title: t('calendar.noDefault') }, ...calendars]}
                selectedId={defaultCalendarId}
                onSelect={saveDefaultCalendar}
              />
            </DialogFrame>
          )}
        </CalendarLoader>
      )}
    </>
  )
}
