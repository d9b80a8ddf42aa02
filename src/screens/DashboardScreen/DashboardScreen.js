import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { MatchRow, RowList, Screen } from '../../components'
import { selectMatchesByStatus } from '../../redux'
import { YearOverview } from './YearOverview'

const renderMatch = ({ item }) => <MatchRow match={item} />

export const DashboardScreen = () => {
  const { t } = useTranslation()
  const completed = useSelector((state) => selectMatchesByStatus(state).Completed)

  return (
    <Screen title={t('tabs.Dashboard')}>
      <RowList
        data={completed}
        renderItem={renderMatch}
        ListHeaderComponent={<YearOverview hasCompleted={completed.length > 0} />}
      />
    </Screen>
  )
}
