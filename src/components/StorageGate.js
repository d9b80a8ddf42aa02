import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'
import { PersistGate } from 'redux-persist/integration/react'
import { useServices } from './services'
import { useSafekeeping } from './useSafekeeping'
import { useStorageStatus } from './useStorageStatus'

const Loading = () => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={[styles.centre, { backgroundColor: colors.appBar }]}>
      <ActivityIndicator size="large" color={colors.onAppBar} aria-label={t('storage.loading')} />
    </View>
  )
}

const AfterSplash = ({ children }) => {
  const { splashScreen } = useServices()
  useEffect(() => void splashScreen.hide(), [splashScreen])
  return children
}

const Loaded = ({ children }) => {
  useSafekeeping()
  return <AfterSplash>{children}</AfterSplash>
}

const NotLoaded = ({ Recovery }) =>
  useStorageStatus().loadError ? (
    <AfterSplash>
      <Recovery />
    </AfterSplash>
  ) : (
    <Loading />
  )

/** Shows its children once the stored data is loaded, and `Recovery` while it cannot be. */
export const StorageGate = ({ persistor, Recovery, children }) => (
  <PersistGate persistor={persistor} loading={<NotLoaded Recovery={Recovery} />}>
    <Loaded>{children}</Loaded>
  </PersistGate>
)

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } })
