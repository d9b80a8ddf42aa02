import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout } from '../theme'
import { IconAction } from './buttons'
import { UnsavedBanner } from './UnsavedBanner'

export const ScreenAction = (props) => <IconAction color={useTheme().colors.onAppBar} {...props} />

const BackAction = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenAction icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  )
}

/** The app bar and the space beneath it. A screen with `back` has no tab bar below it. */
export const Screen = ({ title, back, actions, children }) => {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const sides = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <View style={[sides, { paddingTop: insets.top, backgroundColor: colors.appBar }]}>
        <View style={styles.bar}>
          {back && <BackAction />}
          <Text
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[styles.title, { color: colors.onAppBar }]}
          >
            {title}
          </Text>
          {actions}
        </View>
      </View>
      <UnsavedBanner />
      <View style={[layout.fill, sides, back && { paddingBottom: insets.bottom }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  title: { flex: 1, marginLeft: 12, fontSize: 20, fontWeight: '500' },
})
