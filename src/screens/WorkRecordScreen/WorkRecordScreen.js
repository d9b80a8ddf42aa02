import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import {
  Caption,
  EmptyState,
  OfficerIdentityRow,
  PointsTiles,
  RowList,
  Screen,
  YearStepper,
} from '../../components'
import { selectCountedMatchesOfYear } from '../../redux'
import { tallyPoints } from '../../season'
import { GUTTER } from '../../theme'
import { ShareButtons } from './ShareButtons'
import { WorkRecordRow } from './WorkRecordRow'

const renderMatch = ({ item }) => <WorkRecordRow match={item} />

/** Route params: `year`, the year selected at first. */
export const WorkRecordScreen = ({ route }) => {
  const { t } = useTranslation()
  const [year, setYear] = useState(route.params.year)
  const matches = useSelector((state) => selectCountedMatchesOfYear(state, year))
  const { total, national } = tallyPoints(matches)

  const listHeader = (
    <>
      <YearStepper year={year} onChange={setYear} />
      <PointsTiles
        primary={{ label: t('workRecord.totalPoints'), points: total }}
        secondary={{ label: t('standing.nationalPoints'), points: national }}
      />
      <Caption variant="bodySmall" style={styles.note}>
        {t('workRecord.note')}
      </Caption>
      <OfficerIdentityRow />
    </>
  )
  const isIncomplete = matches.some((match) => !match.discipline || !match.officerFunction)
  const incompleteHint = (
    <Caption variant="bodySmall" style={styles.note}>
      {t('workRecord.incompleteHint')}
    </Caption>
  )
  const emptyState = (
    <EmptyState
      icon="file-sign"
      title={t('workRecord.emptyTitle', { year })}
      text={t('dashboard.emptyText')}
    />
  )

  return (
    <Screen back title={t('workRecord.title')}>
      <RowList
        data={matches}
        renderItem={renderMatch}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        ListFooterComponent={isIncomplete ? incompleteHint : null}
      />
      {matches.length > 0 && <ShareButtons year={year} matches={matches} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ note: { margin: GUTTER, marginTop: 12, marginBottom: 4 } })
