import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { Caption, Glyph, SearchBox } from '../../components'
import { LONGEST_SEARCH } from '../../season'
import { layout, TOUCH_SIZE } from '../../theme'

/** The search box, and the counter that opens the list of hits. */
export const SearchRow = ({
  search,
  autoFocus,
  showsCounter,
  isListOpen,
  onEdit,
  onSubmit,
  onToggleList,
  children,
}) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { query, hits, hitIndex } = search
  const counter = `${hits.length ? hitIndex + 1 : 0}/${hits.length}`

  function handleChangeText(newQuery) {
    search.setQuery(newQuery)
    onEdit()
  }

  return (
    <View style={styles.row}>
      <SearchBox
        label={t('viewer.search')}
        value={query}
        maxLength={LONGEST_SEARCH}
        autoFocus={autoFocus}
        // Android also selects at the next layout, which the first typed character causes.
        selectTextOnFocus={Boolean(search.hit)}
        disableFullscreenUI
        onFocus={onEdit}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        style={layout.fill}
      />
      {showsCounter && (
        <TouchableRipple
          borderless
          role="button"
          aria-label={`${t('viewer.allHits')}, ${counter}`}
          aria-expanded={isListOpen}
          onPress={onToggleList}
          style={[styles.counter, isListOpen && { backgroundColor: colors.primaryContainer }]}
        >
          <View style={layout.row}>
            <Caption aria-live="polite" variant="titleMedium" tone="primary" style={layout.figure}>
              {counter}
            </Caption>
            <Glyph name="format-list-bulleted" size={20} color={colors.primary} />
          </View>
        </TouchableRipple>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, height: 60 },
  counter: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: TOUCH_SIZE / 2,
  },
})
