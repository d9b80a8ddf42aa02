import { ScrollView, StyleSheet } from 'react-native'
import { GUTTER } from '../theme'
import { SelectChip } from './SelectChip'

/** A scrollable multi-select. Each of `options` is `{ value, label, mark }`. */
export const FilterChips = ({ options, selectedValues, onChange }) => {
  function toggleValue(value) {
    const otherValues = selectedValues.filter((other) => other !== value)
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value])
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value, label, mark }) => (
        <SelectChip
          key={value}
          role="checkbox"
          label={label}
          mark={mark}
          checked={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
})
