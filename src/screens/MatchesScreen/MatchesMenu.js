import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'
import { CalendarExportDialog, MenuDialog, ScreenAction, useAnnounce } from '../../components'
import { selectUpcomingExport } from '../../redux'
import { joinPresent } from '../../text'

function formatExportText(t, { matchIds, withoutRoleCount }) {
  const sentences = [
    t('calendar.upcomingText', { count: matchIds.length }),
    t('calendar.matchText'),
    withoutRoleCount > 0 && t('calendar.withoutRole', { count: withoutRoleCount }),
  ]
  return joinPresent(sentences, ' ')
}

export const MatchesMenu = () => {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const store = useStore()
  const [isMenuOpen, setMenuOpen] = useState(false)
  const [upcomingExport, setUpcomingExport] = useState(null)

  // Selected once, because the export updates the matches and `matchIds` must keep its identity.
  function openExportDialog() {
    const selection = selectUpcomingExport(store.getState())
    if (selection.canExport) setUpcomingExport(selection)
    else announce(t('calendar.nothingUpcoming'))
  }

  const exportItem = {
    icon: 'calendar-export',
    title: t('calendar.exportUpcoming'),
    description: t('calendar.exportUpcomingHint'),
    'aria-label': t('calendar.exportUpcoming'),
    accessibilityHint: t('calendar.exportUpcomingHint'),
    onPress: openExportDialog,
  }

  return (
    <>
      <ScreenAction
        icon="dots-vertical"
        label={t('calendar.matchesMenu')}
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuDialog
          title={t('tabs.Matches')}
          items={[exportItem]}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {upcomingExport && (
        <CalendarExportDialog
          matchIds={upcomingExport.matchIds}
          text={formatExportText(t, upcomingExport)}
          onClose={() => setUpcomingExport(null)}
        />
      )}
    </>
  )
}
