import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { GUTTER, RADIUS } from '../theme'
import { Caption } from './Caption'
import { Glyph } from './Glyph'

/** Says why a screen has nothing to show. Its children are the buttons that lead on. */
export const EmptyState = ({ icon, title, text, children }) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Glyph name={icon} size={40} color={colors.primary} />
      <Caption
        role="heading"
        aria-level={2}
        variant="titleMedium"
        tone="onPrimaryContainer"
        style={styles.text}
      >
        {title}
      </Caption>
      {Boolean(text) && (
        <Caption tone="onPrimaryContainer" style={styles.text}>
          {text}
        </Caption>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { margin: GUTTER, padding: 24, gap: 8, borderRadius: RADIUS, alignItems: 'center' },
  text: { textAlign: 'center', maxWidth: '100%' },
  buttons: { marginTop: 8, gap: 8, maxWidth: '100%' },
})
