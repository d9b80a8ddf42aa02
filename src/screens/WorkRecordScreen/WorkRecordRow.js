import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider, Text } from 'react-native-paper'
import { Caption, DatedRow } from '../../components'
import { formatMatchDetails } from '../../formats'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { layout } from '../../theme'

/** Opens the match form on press, because that is where discipline and function are set. */
export const WorkRecordRow = memo(function WorkRecordRow({ match }) {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const { level, discipline, functionName, scope } = formatMatchDetails(match, t)
  const locationLine = joinPresent([scope, match.location])
  const detailLine = joinPresent([level, functionName, discipline])
  const pointsText = formats.number(match.roPoints)
  const labelParts = [
    match.name,
    formats.dateRange(match.startDate, match.endDate),
    locationLine,
    detailLine,
    t('matchDetail.roPoints', { count: match.roPoints, points: pointsText }),
  ]

  return (
    <>
      <DatedRow
        date={match.startDate}
        status={match.status}
        trailing={
          <Caption variant="titleLarge" tone="tertiary" style={layout.figure}>
            {pointsText}
          </Caption>
        }
        aria-label={labelParts.join(', ')}
        accessibilityHint={t('common.edit')}
        onPress={() => navigation.navigate('MatchForm', { matchId: match.id })}
      >
        <Text variant="titleSmall" numberOfLines={2}>
          {match.name}
        </Text>
        <Caption numberOfLines={2}>{locationLine}</Caption>
        <Caption numberOfLines={2}>{detailLine}</Caption>
      </DatedRow>
      <Divider />
    </>
  )
})
