import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { layout } from '../theme'
import { IconAction } from './buttons'

/** ‹ 2027 ›. `previous` and `next` are the props of the two buttons. */
export const PeriodStepper = ({ title, previous, next }) => (
  <View style={[layout.row, styles.stepper]}>
    <IconAction icon="chevron-left" {...previous} />
    <Text
      role="heading"
      aria-level={2}
      aria-live="polite"
      variant="titleLarge"
      style={styles.title}
    >
      {title}
    </Text>
    <IconAction icon="chevron-right" {...next} />
  </View>
)

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: 4, paddingVertical: 4 },
  title: { flex: 1, textAlign: 'center', fontWeight: '500' },
})
