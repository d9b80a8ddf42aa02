import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { layout } from '../../theme'
import { Caption } from '../Caption'
import { SelectChip } from '../SelectChip'
import { FieldNote } from './FieldNote'

/** One chip per value. `chipOf(value)` gives its props. An `optional` choice can be untapped. */
export const ChoiceField = ({ name, label, values, chipOf, hint, optional, onEdit }) => {
  const { field, fieldState } = useController({ name })

  function choose(value) {
    onEdit?.(value)
    field.onChange(optional && value === field.value ? null : value)
  }

  return (
    <View>
      <Caption variant="labelLarge">{label}</Caption>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {values.map((value) => (
          <SelectChip
            key={value}
            checked={value === field.value}
            onPress={() => choose(value)}
            {...chipOf(value)}
          />
        ))}
      </View>
      <FieldNote problem={fieldState.error?.problem} hint={hint} />
    </View>
  )
}
