import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { Screen, ScreenAction } from '../../components'
import { layout } from '../../theme'
import { HitCard } from './HitCard'
import { HitList } from './HitList'
import { Outline } from './Outline'
import { PageView } from './PageView'
import { SearchRow } from './SearchRow'
import { Shortcuts } from './Shortcuts'
import { TextStatus } from './TextStatus'
import { Toolbar } from './Toolbar'
import { useBackButton } from './useBackButton'
import { useBookText } from './useBookText'
import { useHighlights } from './useHighlights'
import { usePages } from './usePages'
import { useRecentSearches } from './useRecentSearches'
import { useSearch } from './useSearch'

/** The user can type before `book` and its text have arrived; the hits follow by themselves. */
export const OpenBook = ({ rulebook, book, password, start }) => {
  const { t } = useTranslation()
  const [isWide, setIsWide] = useState(false)
  const [panel, setPanel] = useState(start.matchId ? 'search' : null)
  const { text, ...reading } = useBookText(book)
  const pages = usePages(rulebook)
  const search = useSearch(text, start)
  const recent = useRecentSearches(rulebook, Boolean(password), search)
  useHighlights(book, pages, search)

  const hasQuery = search.query.trim() !== ''

  const closingPanel =
    (action) =>
    (...args) => {
      Keyboard.dismiss()
      setPanel(null)
      action(...args)
    }

  // What was typed counts as submitted, or the page would keep the marks of an earlier search.
  const closePanel = closingPanel(() => hasQuery && !search.hit && search.submit())
  const togglePanel = (name) => (panel === name ? closePanel() : closingPanel(setPanel)(name))

  useBackButton(
    (panel && closePanel) ||
      (search.origin && search.goBack) ||
      (hasQuery && (() => search.type(''))),
  )

  const toolbar = (
    <Toolbar
      book={book}
      pages={pages}
      canStep={search.hits.length > 0}
      onStep={closingPanel(search.step)}
      onGoTo={closingPanel(pages.goTo)}
    />
  )

  const outlineAction = text?.outline.length > 0 && (
    <ScreenAction
      icon="table-of-contents"
      label={t('viewer.outline')}
      onPress={() => togglePanel('outline')}
    />
  )

  function renderPanel() {
    if (panel === 'outline') {
      return (
        <Outline
          entries={text.outline}
          page={pages.getState().page}
          onGoTo={closingPanel(pages.goTo)}
          onClose={closePanel}
        />
      )
    }
    if (!text?.hasText) return null
    return hasQuery ? (
      <HitList
        text={text}
        search={search}
        onPick={closingPanel(search.pick)}
        onClose={closePanel}
      />
    ) : (
      <Shortcuts
        rulebook={rulebook}
        text={text}
        recent={recent}
        onRule={closingPanel(search.openRule)}
        onSearch={closingPanel(search.submit)}
        onClose={closePanel}
      />
    )
  }

  return (
    <Screen back title={rulebook.title} actions={outlineAction}>
      <View
        style={layout.fill}
        onLayout={({ nativeEvent: { layout: frame } }) => setIsWide(frame.width > frame.height)}
      >
        <SearchRow
          search={search}
          autoFocus={Boolean(start.matchId)}
          showsCounter={hasQuery && Boolean(text?.hasText)}
          isListOpen={panel === 'search'}
          onEdit={() => setPanel('search')}
          onSubmit={closingPanel(search.submit)}
          onToggleList={() => togglePanel('search')}
        >
          {isWide && <View style={styles.sideToolbar}>{toolbar}</View>}
        </SearchRow>
        <Divider />
        {/* All else lies over the pages, because iOS loses its place when their frame changes. */}
        <View style={layout.fill}>
          <PageView
            book={book}
            password={password}
            pages={pages}
            onTap={() => panel && closePanel()}
          />
          {search.hit && !panel && (
            <HitCard
              rulebook={rulebook}
              text={text}
              search={search}
              matchId={start.matchId}
              isWide={isWide}
            />
          )}
          {book && (
            <TextStatus text={text} pageCount={book.pageCount} isNeeded={hasQuery} {...reading} />
          )}
          {panel && renderPanel()}
        </View>
        {!isWide && <Divider />}
        {!isWide && toolbar}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({ sideToolbar: { width: 336 } })
