import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { Screen, ScreenAction, ScrollBody } from '../../components'
import { selectMatch } from '../../redux'
import { ActivePanel } from './ActivePanel'
import { DayRoles } from './DayRoles'
import { MatchDeletion } from './MatchDeletion'
import { MatchFacts } from './MatchFacts'
import { MoreRows } from './MoreRows'
import { StatusSection } from './StatusSection'

export const MatchDetailScreen = ({ navigation, route }) => {
  const { matchId } = route.params
  const { t } = useTranslation()
  const match = useSelector((state) => selectMatch(state, matchId))
  const [deleting, setDeleting] = useState(false)

  // A deleted match's screen is still on show while it slides away.
  if (!match) return <Screen back title={t('matchDetail.title')} />

  const actions = (
    <>
      <ScreenAction
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('MatchForm', { matchId })}
      />
      <ScreenAction
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setDeleting(true)}
      />
    </>
  )

  return (
    <Screen back title={t('matchDetail.title')} actions={actions}>
      <ScrollBody>
        <MatchFacts match={match} />
        <StatusSection match={match} />
        {match.status === 'Active' && <ActivePanel match={match} />}
        <DayRoles matchId={matchId} />
        <MoreRows match={match} />
      </ScrollBody>
      {deleting && (
        <MatchDeletion
          match={match}
          onDeleted={navigation.goBack}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  )
}
