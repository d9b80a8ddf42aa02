import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import {
  Caption,
  RowList,
  Screen,
  ScreenAction,
  SectionTitle,
  TargetsDialog,
  YearStanding,
  YearStepper,
} from '../../components'
import { selectStanding, selectStandingMatches } from '../../redux'
import { layout } from '../../theme'
import { StandingMatchRow } from './StandingMatchRow'
import { StandingSection } from './StandingSection'
import { WindowStanding } from './WindowStanding'

const renderMatch = ({ item }) => <StandingMatchRow match={item} />

/** Route params: `year`, the year selected at first. */
export const StandingScreen = ({ route }) => {
  const { t } = useTranslation()
  const [year, setYear] = useState(route.params.year)
  const [isEditingTargets, setIsEditingTargets] = useState(false)
  const standing = useSelector((state) => selectStanding(state, year))
  const matches = useSelector((state) => selectStandingMatches(state, year))

  const editTargetsAction = (
    <ScreenAction icon="tune" label={t('targets.edit')} onPress={() => setIsEditingTargets(true)} />
  )
  const listHeader = (
    <>
      <YearStepper year={year} onChange={setYear} />
      <View style={[layout.inset, layout.stack]}>
        <StandingSection title={t('standing.year')}>
          <YearStanding standing={standing} />
        </StandingSection>
        {standing.windowProgress && <WindowStanding progress={standing.windowProgress} />}
        <Caption variant="bodySmall">{t('standing.guidance')}</Caption>
      </View>
      <SectionTitle title={t('standing.matches')} />
      <Caption variant="bodySmall" style={layout.inset}>
        {matches.length > 0 ? t('standing.matchesHint') : t('standing.noMatches')}
      </Caption>
    </>
  )

  return (
    <Screen back title={t('standing.title')} actions={editTargetsAction}>
      <RowList
        data={matches}
        renderItem={renderMatch}
        initialNumToRender={4}
        ListHeaderComponent={listHeader}
      />
      {isEditingTargets && <TargetsDialog onClose={() => setIsEditingTargets(false)} />}
    </Screen>
  )
}
