import { memo, useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState, MatchRow, RowList, SearchBox } from '../../components'
import { selectMatchesByStatus } from '../../redux'
import { searchMatches } from '../../season'
import { GUTTER, layout } from '../../theme'
import { StatusFilter } from './StatusFilter'
import { StatusHeading } from './StatusHeading'

const renderRow = ({ item }) =>
  item.isHeading ? <StatusHeading status={item.id} /> : <MatchRow match={item} />

const Rows = memo(RowList)

function listRows(groups, shownStatuses) {
  const shown = groups.filter(
    ({ status, matches }) =>
      matches.length && (!shownStatuses.length || shownStatuses.includes(status)),
  )
  return [].concat(
    ...shown.flatMap(({ status, matches }) => [{ id: status, isHeading: true }, matches]),
  )
}

export const MatchList = () => {
  const { t } = useTranslation()
  const matchesByStatus = useSelector(selectMatchesByStatus)
  const [searchInput, setSearchInput] = useState('')
  const [shownStatuses, setShownStatuses] = useState([])
  const query = useDeferredValue(searchInput)

  const groups = useMemo(
    () =>
      Object.entries(matchesByStatus).map(([status, matches]) => ({
        status,
        matches: searchMatches(matches, query),
      })),
    [matchesByStatus, query],
  )
  const rows = useMemo(() => listRows(groups, shownStatuses), [groups, shownStatuses])
  const isFiltered = query !== '' || shownStatuses.length > 0

  function clearFilters() {
    setSearchInput('')
    setShownStatuses([])
  }

  return (
    <>
      <View style={layout.column}>
        <SearchBox
          label={t('matches.search')}
          value={searchInput}
          onChangeText={setSearchInput}
          style={styles.search}
        />
        <StatusFilter groups={groups} chosen={shownStatuses} onChange={setShownStatuses} />
        {!rows.length && (
          <EmptyState
            icon="magnify"
            title={t('matches.nothingFoundTitle')}
            text={t('matches.nothingFoundText')}
          >
            <ActionButton mode="contained" label={t('matches.showAll')} onPress={clearFilters} />
          </EmptyState>
        )}
      </View>
      <Rows data={rows} isFiltered={isFiltered} renderItem={renderRow} />
    </>
  )
}

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginTop: 12 } })
