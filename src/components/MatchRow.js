import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, Text, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useFormats } from '../i18n'
import { selectClashingIds, selectMatchDays } from '../redux'
import { earnsPoints } from '../season'
import { joinPresent } from '../text'
import { layout } from '../theme'
import { Caption } from './Caption'
import { DatedRow } from './DatedRow'
import { IconLine } from './IconLine'
import { MarkBadge } from './MarkBadge'

const MAX_LABELLED_DAYS = 2

export const MatchRow = memo(function MatchRow({ match }) {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const { roleMarks } = useTheme()
  const days = useSelector((state) => selectMatchDays(state, match.id))
  const hasClash = useSelector((state) => selectClashingIds(state).has(match.id))

  const points = earnsPoints(match, days) && formats.number(match.roPoints)
  const pointsUnit = t('matchRow.points', { count: match.roPoints })
  const typeAndLocation = [t(`matchTypes.${match.matchType}`), match.location]
  const labelParts = [
    match.name,
    formats.dateRange(match.startDate, match.endDate),
    ...typeAndLocation,
    t(`statuses.${match.status}`),
    ...days.map(({ role }) => t(`roles.${role}`)),
    points && `${points} ${pointsUnit}`,
    hasClash && t('clashes.short'),
  ]

  const pointsFigure = points && (
    <View style={styles.points}>
      <Caption variant="titleLarge" tone="tertiary" style={layout.figure}>
        {points}
      </Caption>
      <Caption variant="labelSmall">{pointsUnit}</Caption>
    </View>
  )

  return (
    <>
      <DatedRow
        date={match.startDate}
        status={match.status}
        trailing={pointsFigure}
        aria-label={joinPresent(labelParts, ', ')}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      >
        <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
          {match.name}
        </Text>
        <Caption numberOfLines={1}>{joinPresent(typeAndLocation)}</Caption>
        <View style={styles.roles}>
          {days.map(({ id, role }) => (
            <MarkBadge
              key={id}
              mark={roleMarks[role]}
              label={days.length <= MAX_LABELLED_DAYS && t(`roles.${role}`)}
            />
          ))}
        </View>
        {hasClash && (
          <IconLine icon="alert-outline" tone="warning">
            {t('clashes.short')}
          </IconLine>
        )}
      </DatedRow>
      <Divider />
    </>
  )
})

const styles = StyleSheet.create({
  name: { lineHeight: 20 },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  points: { alignItems: 'center', minWidth: 40 },
})
