import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, Caption, MatchChoiceDialog } from '../../components'
import { useFormats } from '../../i18n'
import { getMonth, listMatchesOnDate } from '../../season'
import { MonthDay } from './MonthDay'

export const MonthGrid = ({ month, weeks, matches, today }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const navigation = useNavigation()
  const [dialogDate, setDialogDate] = useState(null)
  const rowStyle = [styles.row, { borderColor: useTheme().colors.outlineVariant }]

  function addMatch(date) {
    setDialogDate(null)
    navigation.navigate('MatchForm', { date })
  }

  function openDate(date) {
    const dateMatches = listMatchesOnDate(matches, date)
    if (dateMatches.length === 0) addMatch(date)
    else if (dateMatches.length > 1) setDialogDate(date)
    else navigation.navigate('MatchDetail', { matchId: dateMatches[0].id })
  }

  // Index keys let React reuse the cells when the month changes.
  return (
    <View style={styles.grid}>
      <View aria-hidden style={rowStyle}>
        {weeks[0].map((date, dayIndex) => (
          <Caption key={dayIndex} variant="labelMedium" style={styles.weekday}>
            {formats.date(date, { weekday: 'short' })}
          </Caption>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={rowStyle}>
          {dates.map((date, dayIndex) => (
            <MonthDay
              key={dayIndex}
              date={date}
              isToday={date === today}
              isInMonth={getMonth(date) === month}
              matches={listMatchesOnDate(matches, date)}
              onPress={() => openDate(date)}
            />
          ))}
        </View>
      ))}
      {dialogDate && (
        <MatchChoiceDialog
          title={formats.date(dialogDate)}
          matches={listMatchesOnDate(matches, dialogDate)}
          actions={
            <ActionButton
              icon="plus"
              label={t('matches.add')}
              onPress={() => addMatch(dialogDate)}
            />
          }
          onClose={() => setDialogDate(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 8 },
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  weekday: { flex: 1, textAlign: 'center', marginBottom: 6 },
})
