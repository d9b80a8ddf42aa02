import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useFormats } from '../i18n'
import { selectClashingIds, selectMatchDays } from '../redux'
import { earnsPoints } from '../season'
import { joinPresent } from '../text'
import { GUTTER, layout } from '../theme'
import { Caption } from './Caption'
import { DateBlock } from './DateBlock'
import { IconLine } from './IconLine'
import { MarkBadge } from './MarkBadge'

const MOST_LABELLED_DAYS = 2

export const MatchRow = memo(function MatchRow({ match }) {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const { statusMarks, roleMarks } = useTheme()
  const days = useSelector((state) => selectMatchDays(state, match.id))
  const clashes = useSelector((state) => selectClashingIds(state).has(match.id))

  const points = earnsPoints(match, days) && formats.number(match.roPoints)
  const pointsUnit = t('matchRow.points', { count: match.roPoints })
  const levelAndPlace = [t(`matchTypes.${match.matchType}`), match.location]
  const spoken = [
    match.name,
    formats.dateRange(match.startDate, match.endDate),
    ...levelAndPlace,
    t(`statuses.${match.status}`),
    ...days.map(({ role }) => t(`roles.${role}`)),
    points && `${points} ${pointsUnit}`,
    clashes && t('clashes.short'),
  ]

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={joinPresent(spoken, ', ')}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <View style={styles.row}>
          <DateBlock date={match.startDate} mark={statusMarks[match.status]} />
          <View style={styles.text}>
            <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
              {match.name}
            </Text>
            <Caption numberOfLines={1}>{joinPresent(levelAndPlace)}</Caption>
            <View style={styles.roles}>
              {days.map(({ id, role }) => (
                <MarkBadge
                  key={id}
                  mark={roleMarks[role]}
                  label={days.length <= MOST_LABELLED_DAYS && t(`roles.${role}`)}
                />
              ))}
            </View>
            {clashes && (
              <IconLine icon="alert-outline" tone="warning">
                {t('clashes.short')}
              </IconLine>
            )}
          </View>
          {points && (
            <View style={styles.points}>
              <Caption variant="titleLarge" tone="tertiary" style={layout.figure}>
                {points}
              </Caption>
              <Caption variant="labelSmall">{pointsUnit}</Caption>
            </View>
          )}
        </View>
      </TouchableRipple>
      <Divider />
    </>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  name: { lineHeight: 20 },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  points: { alignItems: 'center', minWidth: 40 },
})
