import { FlatList } from 'react-native'
import { layout } from '../theme'
import { useKeyboardHeight } from './useKeyboardHeight'

/** A virtualised list with a small render window. Its last row can scroll above the keyboard. */
export const RowList = (props) => {
  const paddingBottom = layout.scrollContent.paddingBottom + useKeyboardHeight()
  return (
    <FlatList
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.column, { paddingBottom }]}
      {...props}
    />
  )
}
