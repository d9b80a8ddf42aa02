import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useFormats } from '../i18n'
import { GUTTER, layout, RADIUS } from '../theme'
import { Caption } from './Caption'

const Tile = ({ label, points, tone }) => {
  const pointsText = useFormats().number(points)
  const backgroundColor = useTheme().colors.surfaceVariant
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${pointsText}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <Caption variant="headlineLarge" tone={tone} style={layout.figure}>
        {pointsText}
      </Caption>
      <Caption variant="labelMedium">{label}</Caption>
    </View>
  )
}

/** Two totals side by side. `primary` and `secondary` are `{ label, points }`. */
export const PointsTiles = ({ primary, secondary }) => (
  <View style={styles.tiles}>
    <Tile tone="tertiary" {...primary} />
    <Tile tone="onSurface" {...secondary} />
  </View>
)

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  tile: { flex: 1, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS },
})
