import { useNavigation } from '@react-navigation/native'
import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { ActionButton, Caption, EmptyState, HitRow, RowList } from '../../components'
import { selectRulebook } from '../../redux'
import { joinPresent } from '../../text'
import { GUTTER, layout } from '../../theme'
import { listResultRows, searchBooks } from './resultRows'
import { SkippedBooks } from './SkippedBooks'

const BookHeading = ({ book }) => {
  const { t } = useTranslation()
  const backgroundColor = useTheme().colors.primaryContainer
  const { title, discipline, version } = useSelector((state) => selectRulebook(state, book.id))

  return (
    <View style={[layout.row, styles.heading, { backgroundColor }]}>
      <View style={layout.fill}>
        <Caption
          role="heading"
          aria-level={2}
          variant="titleMedium"
          tone="onPrimaryContainer"
          numberOfLines={2}
        >
          {title}
        </Caption>
        <Caption variant="bodySmall" tone="onPrimaryContainer" numberOfLines={1}>
          {joinPresent([discipline, version])}
        </Caption>
      </View>
      <Caption variant="labelLarge" tone="onPrimaryContainer">
        {t('viewer.hits', { count: book.hits.length })}
      </Caption>
    </View>
  )
}

export const HitsByBook = memo(function HitsByBook({ books, query }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [expandedIds, setExpandedIds] = useState([])
  const results = useMemo(() => searchBooks(books, query), [books, query])
  const rows = useMemo(() => listResultRows(results, expandedIds), [results, expandedIds])

  function renderRow({ item: { kind, book, index } }) {
    if (kind === 'heading') return <BookHeading book={book} />
    if (kind === 'more') {
      return (
        <ActionButton
          icon="chevron-down"
          label={t('searchAll.showAll', { number: book.hits.length })}
          onPress={() => setExpandedIds([...expandedIds, book.id])}
        />
      )
    }
    const openHit = () =>
      navigation.navigate('Viewer', {
        rulebookId: book.id,
        initialSearch: { query, hitIndex: index },
      })
    return <HitRow text={book.text} hit={book.hits[index]} onPress={openHit} />
  }

  const emptyState = query ? (
    <EmptyState icon="magnify-close" title={t('viewer.noHits')} text={t('viewer.noHitsText')} />
  ) : (
    <EmptyState
      icon="bookshelf"
      title={t('searchAll.startTitle')}
      text={t('searchAll.startText')}
    />
  )

  return (
    <RowList
      key={query}
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={<SkippedBooks books={books.filter(({ error }) => error)} />}
    />
  )
})

const styles = StyleSheet.create({ heading: { paddingHorizontal: GUTTER, paddingVertical: 8 } })
