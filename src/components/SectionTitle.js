import { StyleSheet, View } from 'react-native'
import { GUTTER, layout, TOUCH_SIZE } from '../theme'
import { Caption } from './Caption'

export const SectionTitle = ({ title, action }) => (
  <View style={[layout.wrap, styles.row]}>
    <Caption role="heading" aria-level={2} variant="titleSmall" tone="primary">
      {title}
    </Caption>
    {action}
  </View>
)

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    marginTop: 4,
    paddingLeft: GUTTER,
    paddingRight: 4,
    justifyContent: 'space-between',
    alignContent: 'center',
  },
})
