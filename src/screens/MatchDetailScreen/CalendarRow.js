import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import {
  CalendarExportDialog,
  SettingsRow,
  useAnnounce,
  useCalendarInspection,
} from '../../components'
import { selectMatchDays } from '../../redux'
import { getExportStatus } from '../../season'

const DEFAULT_ICON = { icon: 'calendar-export' }
const STATUS_ICONS = {
  upToDate: { icon: 'calendar-check', iconTone: 'tertiary' },
  outdated: { icon: 'calendar-alert', iconTone: 'warning' },
}

export const CalendarRow = ({ match }) => {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const days = useSelector((state) => selectMatchDays(state, match.id))
  const matchIds = useMemo(() => [match.id], [match.id])
  const { inspection, loadInspection, clearInspection } = useCalendarInspection(matchIds)
  const [isDialogOpen, setDialogOpen] = useState(false)
  const status = getExportStatus(match, days, inspection)
  const calendarTitles = inspection?.usedCalendars?.map(({ title }) => title).join(', ')

  // A change to `match` or `days` can make the exported events outdated.
  useEffect(() => {
    if (!isDialogOpen) loadInspection()
  }, [loadInspection, isDialogOpen, match, days])

  function openDialog() {
    if (status === 'noRole') {
      announce(t('calendar.noRole'))
      return
    }
    clearInspection()
    setDialogOpen(true)
  }

  return (
    <>
      <SettingsRow
        {...(STATUS_ICONS[status] ?? DEFAULT_ICON)}
        title={t('calendar.export')}
        description={t(`calendar.statuses.${status}`, { calendar: calendarTitles })}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <CalendarExportDialog
          matchIds={matchIds}
          text={t('calendar.matchText')}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  )
}
