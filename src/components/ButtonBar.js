import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { layout } from '../theme'

/** The buttons at the bottom of a screen. They wrap when their labels are long. */
export const ButtonBar = ({ children }) => (
  <>
    <Divider />
    <View style={[layout.column, layout.wrap, layout.inset, styles.bar]}>{children}</View>
  </>
)

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', paddingVertical: 10, rowGap: 8 },
})
