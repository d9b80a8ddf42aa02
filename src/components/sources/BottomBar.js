import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, layout } from '../../theme'

/** A bar below a list and above the keyboard, with `action` at its right edge. */
export const BottomBar = ({ action, children }) => {
  const { colors } = useTheme()
  // `Screen` already lifts the bar by the bottom inset, which the keyboard's height includes.
  const offset = { opened: useSafeAreaInsets().bottom }

  return (
    <KeyboardStickyView offset={offset} style={{ backgroundColor: colors.surfaceVariant }}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <View style={layout.fill}>{children}</View>
        {action}
      </View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({ bar: { paddingRight: GUTTER, paddingVertical: 4 } })
