import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '../theme'
import { DateBlock } from './DateBlock'

/** A pressable row: `date` in the colours of `status`, then `children` stacked, then `trailing`. */
export const DatedRow = ({ date, status, trailing, contentStyle, children, ...pressableProps }) => (
  <TouchableRipple role="button" {...pressableProps}>
    <View style={[layout.pair, layout.inset, styles.content, contentStyle]}>
      <DateBlock date={date} mark={useTheme().statusMarks[status]} />
      <View style={styles.lines}>{children}</View>
      {trailing}
    </View>
  </TouchableRipple>
)

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: 10 },
  lines: { flex: 1, gap: 2 },
})
