import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useFormats } from '../i18n'
import { selectToday } from '../redux'
import { yearOf } from '../time'

/** A date as a calendar leaf in a mark's colours. It names the year unless that is this one. */
export const DateBlock = ({ date, mark }) => {
  const formats = useFormats()
  const thisYear = yearOf(useSelector(selectToday))
  const ink = { color: mark.color }

  return (
    <View style={[styles.block, { backgroundColor: mark.container }]}>
      <Text variant="labelSmall" style={ink}>
        {formats.date(date, { weekday: 'short' })}
      </Text>
      <Text variant="titleLarge" style={[styles.day, ink]}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="labelSmall" style={ink}>
        {formats.date(date, { month: 'short' })}
      </Text>
      {yearOf(date) !== thisYear && (
        <Text variant="labelSmall" style={[styles.year, ink]}>
          {yearOf(date)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  block: { minWidth: 52, padding: 5, borderRadius: 10, alignItems: 'center' },
  day: { fontWeight: '700', lineHeight: 24 },
  year: { lineHeight: 13 },
})
