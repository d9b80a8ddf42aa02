import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { Path, Svg } from 'react-native-svg'
import { Caption } from '../../components'
import { CalendarArt, PhoneArt, RangeArt } from './art'

const BLOB = 'M132 10c52-4 98 34 100 92s-22 112-82 126S22 210 10 148 58 16 132 10z'

export const SLIDES = [
  { name: 'plan', Art: CalendarArt, blobTurn: 0 },
  { name: 'work', Art: RangeArt, blobTurn: 110 },
  { name: 'private', Art: PhoneArt, blobTurn: 230 },
]

export const Slide = ({ name, Art, blobTurn, width }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={[styles.slide, { width }]}>
      <View aria-hidden style={styles.art}>
        <Svg width="100%" height="100%" viewBox="0 0 240 240">
          <Path d={BLOB} transform={`rotate(${blobTurn} 120 120)`} fill={colors.primaryContainer} />
          <Art />
        </Svg>
      </View>
      <Text role="heading" variant="headlineSmall" style={[styles.text, styles.title]}>
        {t(`welcome.slides.${name}.title`)}
      </Text>
      <Caption variant="bodyLarge" style={[styles.text, styles.body]}>
        {t(`welcome.slides.${name}.text`)}
      </Caption>
    </View>
  )
}

const styles = StyleSheet.create({
  slide: {
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 28,
  },
  art: { width: '100%', height: 320, flexShrink: 1 },
  text: { maxWidth: 520, textAlign: 'center' },
  title: { fontWeight: '500' },
  // The same room on every slide keeps the pictures level.
  body: { minHeight: 96 },
})
