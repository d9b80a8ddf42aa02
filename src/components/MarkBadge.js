import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Glyph } from './Glyph'

/** A status's or role's icon on its tint, with an optional label. */
export const MarkBadge = ({ mark, label }) => (
  <View style={[styles.badge, { backgroundColor: mark.container }]}>
    <Glyph name={mark.icon} size={16} color={mark.color} />
    {Boolean(label) && (
      <Text variant="labelMedium" style={{ color: mark.color }}>
        {label}
      </Text>
    )}
  </View>
)

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: 6,
  },
})
