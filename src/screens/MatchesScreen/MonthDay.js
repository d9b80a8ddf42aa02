import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Glyph } from '../../components'
import { useFormats } from '../../i18n'
import { selectRoleOnDate } from '../../redux'
import { isCommitment } from '../../season'
import { joinPresent } from '../../text'

const DayNumber = ({ date, isToday, isInMonth }) => {
  const { colors } = useTheme()
  const colorStyle = isToday
    ? { backgroundColor: colors.primary, color: colors.onPrimary }
    : { color: isInMonth ? colors.onSurface : colors.onSurfaceVariant }
  return (
    <Text variant={isInMonth ? 'labelLarge' : 'bodySmall'} style={[styles.number, colorStyle]}>
      {Number(date.slice(8))}
    </Text>
  )
}

const MatchCountBadge = ({ matchCount, hasClash }) => {
  const { colors } = useTheme()
  const backgroundColor = hasClash ? colors.warning : colors.onSurfaceVariant
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.badgeText, { color: colors.surface }]}>
        {hasClash ? '!' : matchCount}
      </Text>
    </View>
  )
}

/** A cell of the month grid. It shows the status and the role of the first of `matches`. */
export const MonthDay = ({ date, isToday, isInMonth, matches, onPress }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { statusMarks, roleMarks } = useTheme()
  const [match] = matches
  const role = useSelector((state) => match && selectRoleOnDate(state, match.id, date))

  const statusMark = match && statusMarks[match.status]
  const hasClash = matches.filter(isCommitment).length > 1
  const labelParts = [
    formats.date(date),
    isToday && t('common.today'),
    match && `${match.name}: ${t(`statuses.${match.status}`)}, ${t(`roles.${role}`)}`,
    matches.length > 1 && t('clashes.more', { number: matches.length - 1 }),
    hasClash && t('clashes.short'),
  ]
  const tileColors = match && {
    backgroundColor: statusMark.container,
    borderColor: isInMonth ? statusMark.color : statusMark.container,
  }

  return (
    <TouchableRipple
      role="button"
      aria-label={joinPresent(labelParts, '. ')}
      borderless
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.tile, tileColors]}>
        <DayNumber date={date} isToday={isToday} isInMonth={isInMonth} />
        {match && (
          <View style={styles.icons}>
            <Glyph name={statusMark.icon} size={18} color={statusMark.color} />
            <Glyph name={roleMarks[role].icon} size={18} color={roleMarks[role].color} />
          </View>
        )}
        {matches.length > 1 && <MatchCountBadge matchCount={matches.length} hasClash={hasClash} />}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, paddingHorizontal: 2, paddingVertical: 3, borderRadius: 8 },
  tile: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: 'transparent',
  },
  number: {
    minWidth: 26,
    lineHeight: 20,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
  icons: { flexDirection: 'row' },
  badge: { position: 'absolute', top: -3, right: -3, minWidth: 15, borderRadius: 8 },
  badgeText: {
    paddingHorizontal: 2,
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    textAlign: 'center',
  },
})
