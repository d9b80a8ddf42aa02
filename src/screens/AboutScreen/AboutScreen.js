import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import icon from '../../../assets/icon.png'
import { version } from '../../../package.json'
import { Caption, IconLine, Screen, ScrollBody, SectionTitle } from '../../components'
import { layout } from '../../theme'
import libraries from './libraries.json'

const PROMISE_ICONS = {
  local: 'cellphone-lock',
  noTracking: 'eye-off-outline',
  onTap: 'gesture-tap',
  backup: 'content-save-outline',
}

export const AboutScreen = () => {
  const { t } = useTranslation()
  return (
    <Screen back title={t('settings.about')}>
      <ScrollBody>
        <View style={styles.identity}>
          <Image aria-hidden source={icon} style={styles.icon} />
          <Text variant="headlineSmall">RangeClear</Text>
          <Caption>{t('about.version', { version })}</Caption>
          <Caption style={styles.centred}>{t('about.independent')}</Caption>
        </View>
        <SectionTitle title={t('about.privacy')} />
        <View style={[layout.inset, layout.stack]}>
          {Object.entries(PROMISE_ICONS).map(([promise, name]) => (
            <IconLine key={promise} icon={name} tone="onSurface">
              {t(`about.promises.${promise}`)}
            </IconLine>
          ))}
        </View>
        <SectionTitle title={t('about.libraries')} />
        <View style={[layout.inset, layout.stack]}>
          {Object.entries(libraries).map(([name, licence]) => (
            <View key={name} accessible style={layout.pair}>
              <Caption tone="onSurface" style={layout.fill}>
                {name}
              </Caption>
              <Caption>{licence}</Caption>
            </View>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, padding: 24, paddingBottom: 8 },
  icon: { width: 80, height: 80, borderRadius: 18, marginBottom: 8 },
  centred: { marginTop: 8, textAlign: 'center' },
})
