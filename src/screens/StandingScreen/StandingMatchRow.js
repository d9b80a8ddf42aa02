import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, Text, useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { AbroadSwitch, Caption, DatedRow, MarkBadge } from '../../components'
import { useFormats } from '../../i18n'
import { updateMatch } from '../../redux'
import { layout } from '../../theme'

export const StandingMatchRow = memo(function StandingMatchRow({ match }) {
  const { id, name, location, startDate, status, roPoints } = match
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const navigation = useNavigation()
  const { statusMarks } = useTheme()

  const pointsValues = { count: roPoints, points: formats.number(roPoints) }
  const pointsLabel =
    status === 'Completed'
      ? t('standing.matchEarned', pointsValues)
      : t('standing.matchPlanned', pointsValues)

  return (
    <>
      <View style={styles.row}>
        <DatedRow
          date={startDate}
          status={status}
          onPress={() => navigation.navigate('MatchDetail', { matchId: id })}
          style={layout.fill}
          contentStyle={styles.match}
        >
          <Text variant="titleSmall" numberOfLines={2}>
            {name}
          </Text>
          <Caption numberOfLines={2}>{location ?? t('standing.noLocation')}</Caption>
          <View style={layout.wrap}>
            <MarkBadge mark={statusMarks[status]} label={pointsLabel} />
          </View>
        </DatedRow>
        <AbroadSwitch
          checked={match.abroad}
          spokenLabel={`${t('matchForm.abroad')}: ${name}`}
          onChange={(abroad) => dispatch(updateMatch(id, { abroad }))}
        />
      </View>
      <Divider />
    </>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  match: { paddingRight: 0 },
})
