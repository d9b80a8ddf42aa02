import { useTranslation } from 'react-i18next'
import { ActionButton, EmptyState, Screen, ScrollBody, useServices } from '../../components'
import { useDataTask } from '../../components/useDataTask'
import { useStorageStatus } from '../../components/useStorageStatus'
import { useProblemText } from '../../i18n'
import { WaysBack } from './WaysBack'

export const RecoveryScreen = () => {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const { storage } = useServices()
  const { problem } = useStorageStatus()
  const [retry, isRetrying] = useDataTask(async () => {
    await storage.retryLoad()
    return storage.getStatus().problem && t('recovery.stillFailing')
  })
  const isTooNew = problem.code === 'storageTooNew'

  return (
    <Screen title={t('recovery.title')}>
      <ScrollBody>
        <EmptyState
          icon={isTooNew ? 'update' : 'database-alert-outline'}
          title={t('recovery.heading')}
          text={problemText(problem)}
        >
          <ActionButton
            mode="contained"
            label={isRetrying ? t('storage.loading') : t('common.retry')}
            disabled={isRetrying}
            onPress={retry}
          />
        </EmptyState>
        {!isTooNew && <WaysBack disabled={isRetrying} />}
      </ScrollBody>
    </Screen>
  )
}
