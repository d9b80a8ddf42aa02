import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { TextInput } from 'react-native-paper'
import { useFormats } from '../../i18n'
import { readDate } from '../../season'
import { TOUCH_SIZE } from '../../theme'
import { DatePickerDialog } from './DatePickerDialog'
import { TextField } from './TextField'

const KEYPAD_WITH_SEPARATORS = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
})

/** A date that is typed or picked. The line beneath spells out how it was understood. */
export const DateField = ({ name, label, onEdit, ...field }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { value, onChange } = useController({ name }).field
  const [picking, setPicking] = useState(false)
  const { value: date } = readDate(value, formats.dayFirst)

  const pattern = formats
    .numericDate('2000-12-31')
    .replace('2000', t('dateField.year'))
    .replace('12', t('dateField.month'))
    .replace('31', t('dateField.day'))

  function openPicker() {
    Keyboard.dismiss()
    setPicking(true)
  }

  function pick(picked) {
    setPicking(false)
    onEdit?.(formats.numericDate(picked))
    onChange(formats.numericDate(picked))
  }

  return (
    <>
      <TextField
        name={name}
        label={label}
        placeholder={pattern}
        hint={date && formats.date(date)}
        keyboardType={KEYPAD_WITH_SEPARATORS}
        onEdit={onEdit}
        right={
          <TextInput.Icon
            icon="calendar-blank-outline"
            accessibilityLabel={t('dateField.pick', { label })}
            forceTextInputFocus={false}
            onPress={openPicker}
            style={styles.button}
          />
        }
        {...field}
      />
      {picking && (
        <DatePickerDialog
          title={label}
          date={date}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ button: { width: TOUCH_SIZE, height: TOUCH_SIZE } })
