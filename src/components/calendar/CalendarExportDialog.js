import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { selectSettings } from '../../redux'
import { getPreselectedCalendarId } from '../../season'
import { ActionButton } from '../buttons'
import { Caption } from '../Caption'
import { DialogFrame } from '../DialogFrame'
import { Notice } from '../Notice'
import { CalendarErrorNotice } from './CalendarErrorNotice'
import { CalendarLoader } from './CalendarLoader'
import { CalendarOptions } from './CalendarOptions'
import { useCalendarExport } from './useCalendarExport'

const ExportForm = ({ text, matchIds, inspection: { calendars, usedCalendars }, onClose }) => {
  const { t } = useTranslation()
  const { defaultCalendarId } = useSelector(selectSettings)
  const { startExport, cancelExport, progress, errorCode } = useCalendarExport(matchIds, onClose)
  const [selectedId, setSelectedId] = useState(() =>
    getPreselectedCalendarId({ calendars, usedCalendars, defaultCalendarId }),
  )
  const selectedCalendar = calendars.find(({ id }) => id === selectedId)
  const isExporting = progress !== null
  const isDefaultMissing =
    Boolean(defaultCalendarId) && !calendars.some(({ id }) => id === defaultCalendarId)
  const willMoveEvents =
    Boolean(selectedCalendar) && usedCalendars.some(({ id }) => id !== selectedId)

  const exportButton = (
    <ActionButton
      mode="contained"
      label={t('calendar.confirm')}
      disabled={isExporting || !selectedCalendar}
      onPress={() => startExport(selectedCalendar)}
    />
  )

  return (
    <DialogFrame
      // Remounting scrolls a long list back to the top, where the progress and the error appear.
      key={isExporting ? 'exporting' : 'idle'}
      title={t('calendar.export')}
      actions={exportButton}
      onClose={cancelExport}
    >
      {isExporting && (
        <View>
          <ProgressBar
            aria-label={t('calendar.exporting')}
            indeterminate={progress === 0}
            progress={progress}
          />
        </View>
      )}
      {errorCode ? <CalendarErrorNotice errorCode={errorCode} /> : <Caption>{text}</Caption>}
      {isDefaultMissing && !errorCode && (
        <Notice kind="warning" text={t('calendar.defaultMissing')} />
      )}
      {willMoveEvents && (
        <Notice text={t('calendar.willMove', { calendar: selectedCalendar.title })} />
      )}
      <CalendarOptions
        calendars={calendars}
        selectedId={selectedId}
        disabled={isExporting}
        onSelect={setSelectedId}
      />
    </DialogFrame>
  )
}

/** `matchIds` must keep its identity between renders. */
export const CalendarExportDialog = ({ text, matchIds, onClose }) => {
  const { t } = useTranslation()
  return (
    <CalendarLoader title={t('calendar.export')} matchIds={matchIds} onClose={onClose}>
      {(inspection) => (
        <ExportForm text={text} matchIds={matchIds} inspection={inspection} onClose={onClose} />
      )}
    </CalendarLoader>
  )
}
