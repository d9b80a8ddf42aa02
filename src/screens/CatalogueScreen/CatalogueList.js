import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import {
  EmptyState,
  RowList,
  SectionTitle,
  SelectionBar,
  SkippedRows,
  useAnnounce,
  useSelection,
  useServices,
} from '../../components'
import { selectRulebooks } from '../../redux'
import { groupByDiscipline, markStoredItems } from '../../season'
import { joinPresent } from '../../text'
import { CatalogueRow } from './CatalogueRow'
import { DownloadBar } from './DownloadBar'
import { useDownloads } from './useDownloads'

/** A row is a marked catalogue item, or a heading `{ isHeading, discipline }`. */
function useCatalogueRows(items) {
  const rulebooks = useSelector(selectRulebooks)
  const { rulebookFiles } = useServices()

  return useMemo(() => {
    const storedFileIds = rulebookFiles.listStoredPdfs().map(({ id }) => id)
    const groups = groupByDiscipline(markStoredItems(items, rulebooks, storedFileIds))
    return groups.flatMap((group) => [
      { isHeading: true, discipline: group.discipline },
      ...group.items,
    ])
  }, [items, rulebooks, rulebookFiles])
}

const getRowKey = (row) => (row.isHeading ? `heading ${row.discipline ?? ''}` : row.url)

export const CatalogueList = ({ items, skippedRows, host }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const announce = useAnnounce()
  const selection = useSelection()
  const { progress, errorsByUrl, startDownloads, cancelDownloads } = useDownloads(reportDownloads)
  const rows = useCatalogueRows(items)

  const selectableItems = rows.filter((row) => !row.isHeading && !row.isStored)
  const selectedItems = selectableItems.filter(({ url }) => selection.keys.has(url))
  const getDiscipline = (row) => row.discipline ?? t('catalogue.otherDiscipline')

  function downloadSelectedItems() {
    startDownloads(selectedItems.map((item) => ({ ...item, discipline: getDiscipline(item) })))
  }

  function reportDownloads({ addedCount, failedCount, isCancelled }) {
    const sentences = [
      isCancelled && t('problems.transferCancelled'),
      addedCount > 0 && t('catalogue.added', { count: addedCount }),
      failedCount > 0 && t('catalogue.failed', { count: failedCount }),
    ]
    announce(joinPresent(sentences, ' '))
    if (!isCancelled && failedCount === 0 && navigation.isFocused()) navigation.goBack()
  }

  function renderRow({ item: row }) {
    if (row.isHeading) return <SectionTitle title={getDiscipline(row)} />
    return (
      <CatalogueRow
        item={row}
        catalogueHost={host}
        error={errorsByUrl[row.url]}
        isSelected={selection.keys.has(row.url)}
        disabled={Boolean(progress)}
        onSelectionChange={selection.setSelected}
      />
    )
  }

  return (
    <>
      <RowList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={<SkippedRows skippedRows={skippedRows} />}
        ListEmptyComponent={
          <EmptyState
            icon="book-open-blank-variant-outline"
            title={t('catalogue.emptyTitle')}
            text={t('sources.emptyText', { host })}
          />
        }
      />
      {progress && <DownloadBar {...progress} onCancel={cancelDownloads} />}
      {!progress && selectableItems.length > 0 && (
        <SelectionBar
          selection={selection}
          selectableKeys={selectableItems.map(({ url }) => url)}
          selectedCount={selectedItems.length}
          submitLabel={t('catalogue.download')}
          onSubmit={downloadSelectedItems}
        />
      )}
    </>
  )
}
