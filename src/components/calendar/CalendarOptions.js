import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GUTTER } from '../../theme'
import { RadioRow } from '../rows'

export const CalendarOptions = ({ calendars, selectedId, disabled, onSelect }) => {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t('calendar.calendars')} style={styles.list}>
      {calendars.map(({ id, title, account, color }) => (
        <RadioRow
          key={id}
          title={title}
          description={account === title ? null : account}
          checked={id === selectedId}
          disabled={disabled}
          trailing={<View style={[styles.swatch, { backgroundColor: color }]} />}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // Aligns the content of the rows with the dialog's text.
  list: { marginHorizontal: -GUTTER },
  swatch: { width: 16, height: 16, borderRadius: 8 },
})
