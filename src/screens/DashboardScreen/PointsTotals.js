import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Caption } from '../../components'
import { useFormats } from '../../i18n'
import { selectCountedMatches, selectCountedMatchesOfYear } from '../../redux'
import { sumPoints } from '../../season'
import { GUTTER, layout, RADIUS } from '../../theme'

const Total = ({ label, points, tone }) => {
  const figure = useFormats().number(points)
  const backgroundColor = useTheme().colors.surfaceVariant
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      style={[styles.total, { backgroundColor }]}
    >
      <Caption variant="headlineLarge" tone={tone} style={layout.figure}>
        {figure}
      </Caption>
      <Caption variant="labelMedium">{label}</Caption>
    </View>
  )
}

export const PointsTotals = ({ year }) => {
  const { t } = useTranslation()
  const inYear = useSelector((state) => sumPoints(selectCountedMatchesOfYear(state, year)))
  const inAllYears = useSelector((state) => sumPoints(selectCountedMatches(state)))

  return (
    <View style={styles.totals}>
      <Total label={t('dashboard.pointsInYear', { year })} points={inYear} tone="tertiary" />
      <Total label={t('dashboard.pointsInAllYears')} points={inAllYears} tone="onSurface" />
    </View>
  )
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  total: { flex: 1, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS },
})
