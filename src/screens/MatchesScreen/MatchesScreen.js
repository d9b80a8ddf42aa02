import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState, Screen, ScreenAction, ScrollBody } from '../../components'
import { selectMatches } from '../../redux'
import { MatchesMenu } from './MatchesMenu'
import { MatchList } from './MatchList'
import { MonthView } from './MonthView'

export const MatchesScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const hasMatches = useSelector((state) => selectMatches(state).length > 0)
  const [byMonth, setByMonth] = useState(false)

  const add = { icon: 'plus', onPress: () => navigation.navigate('MatchForm') }
  const fetchOnline = {
    icon: 'cloud-download-outline',
    onPress: () => navigation.navigate('OnlineImport'),
  }

  const actions = (
    <>
      <ScreenAction
        icon={byMonth ? 'format-list-bulleted' : 'calendar-month-outline'}
        label={byMonth ? t('matches.listView') : t('matches.monthView')}
        onPress={() => setByMonth(!byMonth)}
      />
      <ScreenAction label={t('matches.fetchOnline')} {...fetchOnline} />
      <ScreenAction label={t('matches.add')} {...add} />
      <MatchesMenu />
    </>
  )

  const list = hasMatches ? (
    <MatchList />
  ) : (
    <ScrollBody>
      <EmptyState
        icon="calendar-blank-outline"
        title={t('matches.emptyTitle')}
        text={t('matches.emptyText')}
      >
        <ActionButton mode="contained" label={t('matches.enterByHand')} {...add} />
        <ActionButton mode="outlined" label={t('matches.pickFromList')} {...fetchOnline} />
      </EmptyState>
    </ScrollBody>
  )

  return (
    <Screen title={t('tabs.Matches')} actions={actions}>
      {byMonth ? <MonthView /> : list}
    </Screen>
  )
}
