import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'
import {
  ActionButton,
  EmptyState,
  Screen,
  ScrollBody,
  useDataTask,
  useServices,
  useStorageStatus,
} from '../../components'
import { useProblemText } from '../../i18n'
import { startEmpty } from '../../redux'
import { RecoveryOptions } from './RecoveryOptions'

export const RecoveryScreen = () => {
  const { t } = useTranslation()
  const formatError = useProblemText()
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const { storage } = useServices()
  const { loadError } = useStorageStatus()
  const [retryLoad, isRetrying] = useDataTask(async () => {
    await storage.retryLoad()
    if (storage.getStatus().loadError) return 'recovery.stillFailing'
  })
  const [discardData, isDiscarding] = useDataTask(async () => {
    await dispatch(startEmpty())
  })
  const isBusy = isRetrying || isDiscarding
  const isTooNew = loadError.code === 'storageTooNew'

  return (
    <Screen title={t('recovery.title')}>
      <ScrollBody>
        <EmptyState
          icon={isTooNew ? 'update' : 'database-alert-outline'}
          title={t('recovery.heading')}
          text={formatError(loadError)}
        >
          <ActionButton
            mode="contained"
            label={isBusy ? t('storage.loading') : t('common.retry')}
            disabled={isBusy}
            onPress={retryLoad}
          />
        </EmptyState>
        {!isTooNew && <RecoveryOptions disabled={isBusy} onStartEmpty={discardData} />}
        <View style={{ height: insets.bottom }} />
      </ScrollBody>
    </Screen>
  )
}
