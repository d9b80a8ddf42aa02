import { useNavigation } from '@react-navigation/native'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'
import {
  ActionButton,
  EmptyState,
  RowList,
  SearchBox,
  SectionTitle,
  SelectionBar,
  SkippedRows,
  useAnnounce,
  useOnce,
  useSelection,
} from '../../components'
import { useFormats } from '../../i18n'
import { importMatches } from '../../redux'
import { joinPresent } from '../../text'
import { GUTTER, layout } from '../../theme'
import { CandidateRow } from './CandidateRow'
import { LevelFilter } from './LevelFilter'
import { useCandidateRows } from './useCandidateRows'

export const CandidateList = ({ sourceMatches, skippedRows, host }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const announce = useAnnounce()
  const formats = useFormats()
  const selection = useSelection()
  const [searchText, setSearchText] = useState('')
  const [selectedLevels, setSelectedLevels] = useState([])
  const query = useDeferredValue(searchText)
  const { rows, selectableIds } = useCandidateRows({ sourceMatches, host, query, selectedLevels })

  const importSelectedMatches = useOnce(() => {
    const selectedMatches = sourceMatches.filter(({ externalId }) => selection.keys.has(externalId))
    const count = dispatch(importMatches(selectedMatches, host))
    announce(t('onlineImport.imported', { count, number: formats.number(count) }))
    navigation.goBack()
  })

  function clearFilters() {
    setSearchText('')
    setSelectedLevels([])
  }

  function renderRow({ item: { groupName, count, candidate } }) {
    if (groupName) {
      const title = joinPresent([t(`onlineImport.groups.${groupName}`), formats.number(count)])
      return <SectionTitle title={title} />
    }
    return (
      <CandidateRow
        candidate={candidate}
        host={host}
        isSelected={selection.keys.has(candidate.externalId)}
        onSelectionChange={selection.setSelected}
      />
    )
  }

  const noResults = (
    <EmptyState
      icon="magnify"
      title={t('matches.nothingFoundTitle')}
      text={t('onlineImport.nothingFoundText')}
    >
      <ActionButton mode="contained" label={t('matches.showAll')} onPress={clearFilters} />
    </EmptyState>
  )

  return (
    <>
      <View style={layout.column}>
        <SearchBox
          label={t('onlineImport.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <LevelFilter
          sourceMatches={sourceMatches}
          selectedLevels={selectedLevels}
          onChange={setSelectedLevels}
        />
      </View>
      <RowList
        data={rows}
        isFiltered={query !== '' || selectedLevels.length > 0}
        renderItem={renderRow}
        ListHeaderComponent={<SkippedRows skippedRows={skippedRows} />}
        ListEmptyComponent={noResults}
      />
      <SelectionBar
        selection={selection}
        selectableKeys={selectableIds}
        selectedCount={selection.keys.size}
        submitLabel={t('onlineImport.import')}
        onSubmit={importSelectedMatches}
      />
    </>
  )
}

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginTop: 12 } })
