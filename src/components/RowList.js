import { FlatList } from 'react-native'
import { layout } from '../theme'
import { useKeyboardHeight } from './useKeyboardHeight'

/** A virtualised list with a small render window. Its last row can scroll above the keyboard. */
export const RowList = ({ isFiltered, ...listProps }) => {
  const paddingBottom = layout.scrollContent.paddingBottom + useKeyboardHeight()
  // A new search result remounts the list, which scrolls to the top and renders one screen at first.
  const listKey = isFiltered ? listProps.data.length : 'unfiltered'

  return (
    <FlatList
      key={listKey}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.column, { paddingBottom }]}
      {...listProps}
    />
  )
}
