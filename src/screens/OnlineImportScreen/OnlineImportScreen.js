import { useTranslation } from 'react-i18next'
import { EmptyState, Screen, ScrollBody, SkippedRows, SourceLoader } from '../../components'
import { fetchMatchList } from '../../redux'
import { CandidateList } from './CandidateList'

export const OnlineImportScreen = () => {
  const { t } = useTranslation()

  function renderMatchList({ matches, skippedRows }, host) {
    if (matches.length > 0) {
      return <CandidateList sourceMatches={matches} skippedRows={skippedRows} host={host} />
    }
    return (
      <ScrollBody>
        <SkippedRows skippedRows={skippedRows} />
        <EmptyState
          icon="calendar-blank-outline"
          title={t('onlineImport.emptyTitle')}
          text={t('sources.emptyText', { host })}
        />
      </ScrollBody>
    )
  }

  return (
    <Screen back title={t('onlineImport.title')}>
      <SourceLoader
        settingName="matchSourceUrl"
        fetchThunk={fetchMatchList}
        renderResult={renderMatchList}
      />
    </Screen>
  )
}
