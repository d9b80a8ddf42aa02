import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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
import { usePanel } from './usePanel'
import { usePdfController } from './usePdfController'
import { useRecentSearches } from './useRecentSearches'
import { useSearch } from './useSearch'
import { useStarredRules } from './useStarredRules'

// A split screen can be wider than high, and still too narrow for the search box and the toolbar.
const MIN_LANDSCAPE_WIDTH = 560

/** The user can type before `book` and its text have loaded; the hits appear once they have. */
export const BookViewer = ({ rulebook, book, password, matchId, initialSearch }) => {
  const { t } = useTranslation()
  const [isLandscape, setIsLandscape] = useState(false)
  const controller = usePdfController(rulebook, book)
  const textStatus = useBookText(book)
  const { text } = textStatus
  const search = useSearch(text, initialSearch)
  const recentSearches = useRecentSearches({ rulebook, isLocked: Boolean(password), search })
  const starredRules = useStarredRules(rulebook, text)
  const { panel, startSearch, switchPanel } = usePanel({
    startsInSearch: Boolean(matchId),
    isSearchable: text?.hasText,
    hasQuery: search.hasQuery,
    hasShortcuts: starredRules.length > 0 || recentSearches.queries.length > 0,
  })
  useHighlights({ book, controller, search, isPageVisible: !panel })

  const closePanelThen = (action) => (value) => {
    switchPanel(null)
    action(value)
  }

  // Closing the hit list shows the hit that the counter names.
  function closePanel() {
    switchPanel(null)
    if (panel === 'hits' && !search.hit) search.selectHit(0)
  }

  function submitSearch() {
    const showsNoHits = panel === 'hits' && search.hits.length === 0
    if (!showsNoHits) switchPanel(null)
    search.selectHit(0)
  }

  function goToPage(page) {
    switchPanel(null)
    search.collapseCard()
    controller.goToPage(page)
  }

  function getBackAction() {
    if (panel && search.hit) return closePanel
    if (panel === 'outline' || panel === 'shortcuts') return closePanel
    if (search.origin) return search.returnToOrigin
    // A search that came from the previous screen ends by returning to that screen.
    if (search.hasQuery && search.query !== initialSearch?.query) return () => search.setQuery('')
    return null
  }
  useBackButton(getBackAction())

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout
    setIsLandscape(width > height && width >= MIN_LANDSCAPE_WIDTH)
  }

  const toolbar = (
    <Toolbar
      pageCount={book?.pageCount}
      controller={controller}
      hasHits={search.hits.length > 0}
      onStepHit={closePanelThen(search.stepHit)}
      onGoToPage={goToPage}
    />
  )

  const outlineAction = text?.outline.length > 0 && (
    <ScreenAction
      icon="table-of-contents"
      label={t('viewer.outline')}
      aria-expanded={panel === 'outline'}
      onPress={() => switchPanel(panel === 'outline' ? null : 'outline')}
    />
  )

  return (
    <Screen back title={rulebook.title} actions={outlineAction}>
      <View style={layout.fill} onLayout={handleLayout}>
        <SearchRow
          search={search}
          autoFocus={Boolean(matchId)}
          showsCounter={search.hasQuery && Boolean(text?.hasText)}
          isListOpen={panel === 'hits'}
          onEdit={startSearch}
          onSubmit={submitSearch}
          onToggleList={panel === 'hits' ? closePanel : () => switchPanel('search')}
        >
          {isLandscape && <View style={styles.inlineToolbar}>{toolbar}</View>}
        </SearchRow>
        <Divider />
        {/* Everything else overlays the pages, because iOS loses the scroll position on a resize. */}
        <View style={layout.fill}>
          <PageView
            book={book}
            password={password}
            controller={controller}
            onTap={() => switchPanel(null)}
          />
          {search.hit && !panel && (
            <HitCard
              rulebook={rulebook}
              text={text}
              search={search}
              matchId={matchId}
              isLandscape={isLandscape}
            />
          )}
          {book && (
            <TextStatus status={textStatus} pageCount={book.pageCount} hasQuery={search.hasQuery} />
          )}
          {panel === 'outline' && (
            <Outline
              entries={text.outline}
              page={controller.getState().page}
              onGoTo={goToPage}
              onClose={closePanel}
            />
          )}
          {panel === 'hits' && (
            <HitList
              key={search.query}
              text={text}
              search={search}
              onSelect={closePanelThen(search.selectHit)}
              onClose={closePanel}
            />
          )}
          {panel === 'shortcuts' && (
            <Shortcuts
              starredRules={starredRules}
              recentSearches={recentSearches}
              hasRules={text.hasRules}
              onOpenRule={closePanelThen(search.openRule)}
              onSearch={closePanelThen(search.submitQuery)}
              onClose={closePanel}
            />
          )}
        </View>
        {!isLandscape && <Divider />}
        {!isLandscape && toolbar}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({ inlineToolbar: { width: 336 } })
