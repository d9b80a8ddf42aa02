import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Calendar, de, en, registerTranslation } from 'react-native-paper-dates'
import { FIRST_YEAR, LAST_YEAR } from '../../season'
import { localDateOf, localMidnightOf } from '../../time'
import { DialogFrame } from '../DialogFrame'

registerTranslation('en', en)
registerTranslation('de', de)

export const DatePickerDialog = ({ date, onPick, ...frame }) => {
  const { i18n } = useTranslation()
  return (
    <DialogFrame scrollsItself {...frame}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={i18n.language}
          date={date && localMidnightOf(date)}
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          startWeekOnMonday
          onChange={(picked) => onPick(localDateOf(picked.date))}
        />
      </View>
    </DialogFrame>
  )
}

const styles = StyleSheet.create({ calendar: { height: 430, flexShrink: 1, marginHorizontal: 6 } })
