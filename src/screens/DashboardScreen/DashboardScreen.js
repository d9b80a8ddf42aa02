import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { MatchRow, RowList, Screen, SectionTitle } from '../../components'
import { selectMatchesByStatus } from '../../redux'
import { NextMatchCard } from './NextMatchCard'
import { OverdueLine } from './OverdueLine'
import { YearOverview } from './YearOverview'

const renderMatch = ({ item }) => <MatchRow match={item} />

const ListHeader = memo(function ListHeader({ hasCompleted }) {
  const { t } = useTranslation()
  return (
    <>
      <OverdueLine />
      <NextMatchCard />
      <YearOverview hasCompleted={hasCompleted} />
      {hasCompleted && <SectionTitle title={t('dashboard.completed')} />}
    </>
  )
})

export const DashboardScreen = () => {
  const { t } = useTranslation()
  const completed = useSelector((state) => selectMatchesByStatus(state).Completed)

  return (
    <Screen title={t('tabs.Dashboard')}>
      <RowList
        data={completed}
        renderItem={renderMatch}
        ListHeaderComponent={<ListHeader hasCompleted={completed.length > 0} />}
      />
    </Screen>
  )
}
