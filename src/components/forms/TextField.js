import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'
import { FieldNote } from './FieldNote'

/** An outlined input for the field `name` of the form around it. */
export const TextField = ({ name, label, hint, onEdit, style, ...input }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ name })

  function edit(text) {
    onEdit?.(text)
    onChange(text)
  }

  return (
    <View style={style}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        value={value}
        onChangeText={edit}
        onBlur={onBlur}
        outlineStyle={styles.outline}
        contentStyle={input.multiline && styles.multiline}
        {...input}
      />
      <FieldNote problem={error?.problem} hint={hint} />
    </View>
  )
}

// No selectTextOnFocus: Android also selects on the next layout pass, so a key could erase the input.
export const NumberField = (props) => <TextField inputMode="decimal" {...props} />

const styles = StyleSheet.create({
  outline: { borderRadius: 8 },
  multiline: { minHeight: 112, maxHeight: 220 },
})
