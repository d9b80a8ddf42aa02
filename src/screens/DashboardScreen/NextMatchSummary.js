import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Caption, DatedRow, Glyph, MarkBadge } from '../../components'
import { useFormats } from '../../i18n'
import { selectRoleOnDate, selectToday } from '../../redux'
import { joinPresent } from '../../text'
import { layout } from '../../theme'
import { countDays } from '../../time'

/** Returns "in 3 days" or "day 2 of 3", or null when there is nothing to count. */
function formatTiming({ startDate, endDate }, today, t) {
  if (today < startDate) return t('nextMatch.startsIn', { count: countDays(today, startDate) - 1 })
  if (today > endDate || startDate === endDate) return null
  return t('nextMatch.dayNumber', {
    dayNumber: countDays(startDate, today),
    dayCount: countDays(startDate, endDate),
  })
}

export const NextMatchSummary = ({ match }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const { statusMarks, roleMarks } = useTheme()
  const today = useSelector(selectToday)
  const isMatchDay = match.startDate <= today && today <= match.endDate
  const date = isMatchDay ? today : match.startDate
  const role = useSelector((state) => selectRoleOnDate(state, match.id, date))

  const overline = joinPresent([
    t(`nextMatch.titles.${match.status}`),
    formatTiming(match, today, t),
  ])
  const dayName = isMatchDay ? t('common.today') : formats.date(date, { weekday: 'short' })
  const roleLabel = `${dayName}: ${t(`roles.${role}`)}`

  return (
    <DatedRow
      date={date}
      status={match.status}
      aria-label={joinPresent([overline, match.name, roleLabel, match.location], '. ')}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      contentStyle={styles.content}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="labelMedium" style={{ color: statusMarks[match.status].color }}>
            {overline}
          </Text>
          <Text variant="titleMedium" numberOfLines={1}>
            {match.name}
          </Text>
        </View>
        <Glyph name="chevron-right" />
      </View>
      <View style={layout.row}>
        <MarkBadge mark={roleMarks[role]} label={roleLabel} />
        <Caption variant="bodySmall" numberOfLines={1} style={layout.fill}>
          {match.location}
        </Caption>
      </View>
    </DatedRow>
  )
}

const styles = StyleSheet.create({ content: { paddingLeft: 10, paddingRight: 8 } })
