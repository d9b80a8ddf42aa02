import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useProblemText } from '../../i18n'
import { selectSettings } from '../../redux'
import { getSourceHost, parseSourceUrl } from '../../season'
import { ActionButton } from '../buttons'
import { Caption } from '../Caption'
import { EmptyState } from '../EmptyState'
import { ScrollBody } from '../ScrollBody'
import { DelayedButton } from './DelayedButton'
import { FetchError } from './FetchError'
import { useSourceFetch } from './useSourceFetch'

/** Opens the Settings tab with the dialog of `settingName`. */
const EditSettingButton = ({ settingName, ...buttonProps }) => {
  const navigation = useNavigation()
  const openSettings = () =>
    navigation.popTo('Tabs', { screen: 'Settings', params: { editedSetting: settingName } })
  return <ActionButton onPress={openSettings} {...buttonProps} />
}

const FetchProgress = ({ host, onCancel }) => {
  const { t } = useTranslation()
  const text = t('sources.fetching', { host })
  return (
    <View style={styles.progress}>
      <ActivityIndicator size="large" aria-label={text} />
      <Caption variant="bodyLarge" style={styles.progressText}>
        {text}
      </Caption>
      <DelayedButton mode="outlined" label={t('common.cancel')} onPress={onCancel} />
    </View>
  )
}

const SourceRequest = ({ settingName, url, fetchThunk, fetchOnMount, renderResult }) => {
  const { t } = useTranslation()
  const { status, error, result, startFetch, cancelFetch } = useSourceFetch({
    fetchThunk,
    url,
    fetchOnMount,
  })
  const host = getSourceHost(url)
  if (status === 'loaded') return renderResult(result, host)

  return (
    <ScrollBody>
      {status === 'idle' && (
        <EmptyState
          icon="cloud-download-outline"
          title={t(`sources.${settingName}.confirm`, { host })}
          text={t('sources.confirmText')}
        >
          <ActionButton mode="contained" label={t('sources.fetch')} onPress={startFetch} />
        </EmptyState>
      )}
      {status === 'loading' && <FetchProgress host={host} onCancel={cancelFetch} />}
      {status === 'failed' && (
        <FetchError error={error} host={host}>
          <ActionButton
            mode="contained"
            icon="refresh"
            label={t('common.retry')}
            onPress={startFetch}
          />
          {settingName === 'rulebookCatalogUrl' && error.foundFields?.length > 0 && (
            <EditSettingButton settingName="catalogueFields" label={t('sources.setFieldNames')} />
          )}
          {error.code !== 'offline' && (
            <EditSettingButton settingName={settingName} label={t('sources.changeUrl')} />
          )}
        </FetchError>
      )}
    </ScrollBody>
  )
}

/**
 * Fetches the URL in the setting `settingName` with `fetchThunk`, and shows
 * `renderResult(result, host)`. Renders every earlier state: no URL, confirmation, progress, error.
 */
export const SourceLoader = ({ settingName, ...requestProps }) => {
  const { t } = useTranslation()
  const formatError = useProblemText()
  const savedUrl = useSelector((state) => selectSettings(state)[settingName])
  const { value: url, problem: urlError } = parseSourceUrl(savedUrl ?? '')
  if (url) return <SourceRequest settingName={settingName} url={url} {...requestProps} />

  return (
    <ScrollBody>
      <EmptyState
        icon="link-variant"
        title={savedUrl ? formatError(urlError) : t(`sources.${settingName}.missing`)}
        text={t(`sources.${settingName}.explanation`)}
      >
        <EditSettingButton
          mode="contained"
          settingName={settingName}
          label={t('sources.enterUrl')}
        />
      </EmptyState>
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  progress: { padding: 40, gap: 20, alignItems: 'center' },
  progressText: { textAlign: 'center', maxWidth: '100%' },
})
