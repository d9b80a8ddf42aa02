import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { GUTTER, layout } from '../theme'

const ROOM_FOR_ERROR_TEXT = 64

/** Scrolls, and keeps the focused field above the keyboard. */
export const ScrollBody = ({ padded, children }) => (
  <KeyboardAwareScrollView
    tabIndex={0}
    bottomOffset={ROOM_FOR_ERROR_TEXT}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[layout.scrollContent, padded && styles.padded]}
  >
    {children}
  </KeyboardAwareScrollView>
)

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingTop: GUTTER, gap: 12 },
})
