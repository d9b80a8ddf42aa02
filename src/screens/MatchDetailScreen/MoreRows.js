import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Fold, RulebookButton } from '../../components'
import { GUTTER } from '../../theme'
import { CalendarRow } from './CalendarRow'
import { MATCH_LISTS } from './matchLists'

const FoldedList = ({ match, titleKey, icon, selectRows, List }) => {
  const { t } = useTranslation()
  const count = useSelector((state) => selectRows(state, match.id).length)
  return (
    <>
      <Fold icon={icon} title={t(titleKey)} value={count}>
        <List match={match} />
      </Fold>
      <Divider />
    </>
  )
}

export const MoreRows = ({ match }) => (
  <>
    <Divider />
    <CalendarRow match={match} />
    {match.status !== 'Active' && (
      <>
        {MATCH_LISTS.map((list) => (
          <FoldedList key={list.titleKey} match={match} {...list} />
        ))}
        <RulebookButton match={match} mode="outlined" style={styles.rulebook} />
      </>
    )}
  </>
)

const styles = StyleSheet.create({ rulebook: { margin: GUTTER } })
