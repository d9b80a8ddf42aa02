import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Caption } from '../../components'
import { RADIUS } from '../../theme'

export const StandingSection = ({ title, hint, children }) => {
  const backgroundColor = useTheme().colors.surfaceVariant
  return (
    <View role="region" aria-label={title} style={[styles.card, { backgroundColor }]}>
      <View>
        <Caption role="heading" aria-level={2} variant="titleSmall" tone="primary">
          {title}
        </Caption>
        {hint && <Caption variant="bodySmall">{hint}</Caption>}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ card: { padding: 12, gap: 10, borderRadius: RADIUS } })
