import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Caption, Glyph, IconLine, summarizeWindow, YearStanding } from '../../components'
import { useFormats } from '../../i18n'
import { selectStanding } from '../../redux'
import { GUTTER, layout, RADIUS } from '../../theme'

export const StandingCard = ({ year }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const backgroundColor = useTheme().colors.surfaceVariant
  const standing = useSelector((state) => selectStanding(state, year))

  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => navigation.navigate('Standing', { year })}
      style={[styles.card, { backgroundColor }]}
    >
      <View style={styles.content}>
        <View style={layout.row}>
          <View style={[layout.wrap, styles.titles]}>
            <Caption variant="titleSmall" tone="primary">
              {t('standing.title')}
            </Caption>
            <Caption variant="bodySmall">{t('standing.guidanceOnly')}</Caption>
          </View>
          <Glyph name="chevron-right" />
        </View>
        <YearStanding standing={standing} />
        {standing.windowProgress?.result === 'lapsed' && (
          <IconLine icon="alert-outline" tone="warning">
            {summarizeWindow(standing.windowProgress, { t, formats })}
          </IconLine>
        )}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 12, marginBottom: 4, borderRadius: RADIUS },
  content: { padding: 12, gap: 8 },
  titles: { flex: 1, justifyContent: 'space-between' },
})
