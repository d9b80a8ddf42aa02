import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { MarkBadge } from '../../components'
import { STATUSES } from '../../season'
import { layout } from '../../theme'

/** Names the status icons of `matches`. Screen readers get each status from its day's label. */
export const MonthLegend = ({ matches }) => {
  const { t } = useTranslation()
  const { statusMarks } = useTheme()
  const statuses = STATUSES.filter((status) => matches.some((match) => match.status === status))

  return (
    <View aria-hidden style={[layout.wrap, layout.inset, styles.legend]}>
      {statuses.map((status) => (
        <MarkBadge key={status} mark={statusMarks[status]} label={t(`statuses.${status}`)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ legend: { marginTop: 10, rowGap: 6 } })
