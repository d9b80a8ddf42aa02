import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState, SectionTitle, YearStepper } from '../../components'
import { selectToday } from '../../redux'
import { yearOf } from '../../time'
import { PointsChart } from './PointsChart'
import { PointsTotals } from './PointsTotals'

export const YearOverview = ({ hasCompleted }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const thisYear = yearOf(useSelector(selectToday))
  const [chosenYear, setYear] = useState()
  const year = chosenYear ?? thisYear

  return (
    <>
      <YearStepper year={year} onChange={setYear} />
      <PointsTotals year={year} />
      {hasCompleted ? (
        <>
          <PointsChart year={year} />
          <SectionTitle title={t('dashboard.completed')} />
        </>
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
    </>
  )
}
