import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState, Glyph, SettingsRow, YearStepper } from '../../components'
import { selectCurrentYear, selectMatches, selectSettings } from '../../redux'
import { PointsChart } from './PointsChart'
import { PointsTotals } from './PointsTotals'
import { StandingCard } from './StandingCard'
import { YearFinances } from './YearFinances'

const selectIsStandingVisible = (state) =>
  selectSettings(state).standingEnabled && selectMatches(state).length > 0

export const YearOverview = ({ hasCompleted }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentYear = useSelector(selectCurrentYear)
  const isStandingVisible = useSelector(selectIsStandingVisible)
  const [selectedYear, setSelectedYear] = useState(null)
  const year = selectedYear ?? currentYear

  return (
    <>
      <YearStepper year={year} onChange={setSelectedYear} />
      <PointsTotals year={year} />
      {hasCompleted ? (
        <PointsChart year={year} />
      ) : (
        <EmptyState
          icon="flag-checkered"
          title={t('dashboard.emptyTitle')}
          text={t('dashboard.emptyText')}
        >
          <ActionButton
            mode="contained"
            icon="plus"
            label={t('matches.add')}
            onPress={() => navigation.navigate('MatchForm')}
          />
        </EmptyState>
      )}
      {isStandingVisible && <StandingCard year={year} />}
      <SettingsRow
        icon="file-sign"
        title={t('workRecord.title')}
        description={t('workRecord.description', { year })}
        trailing={<Glyph name="chevron-right" />}
        onPress={() => navigation.navigate('WorkRecord', { year })}
      />
      <YearFinances year={year} />
    </>
  )
}
