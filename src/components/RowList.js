import { FlatList } from 'react-native'
import { layout } from '../theme'

/** A virtualised list that draws little beyond the screen, so that its length costs nothing. */
export const RowList = (props) => (
  <FlatList
    initialNumToRender={9}
    maxToRenderPerBatch={6}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={layout.scrollContent}
    {...props}
  />
)
