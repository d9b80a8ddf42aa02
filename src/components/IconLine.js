import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { layout } from '../theme'
import { Caption } from './Caption'
import { Glyph } from './Glyph'

export const IconLine = ({ icon, tone = 'onSurfaceVariant', numberOfLines, children }) => (
  <View style={styles.line}>
    <Glyph name={icon} size={20} color={useTheme().colors[tone]} />
    <Caption tone={tone} numberOfLines={numberOfLines} style={layout.fill}>
      {children}
    </Caption>
  </View>
)

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 8 } })
