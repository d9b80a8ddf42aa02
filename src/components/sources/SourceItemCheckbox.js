import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { joinPresent } from '../../text'
import { GUTTER, layout } from '../../theme'
import { Caption } from '../Caption'
import { Glyph } from '../Glyph'

const CheckboxIcon = ({ isAdded, checked }) => {
  const { colors } = useTheme()
  if (isAdded) return <Glyph name="check-circle" color={colors.tertiary} />
  if (checked) return <Glyph name="checkbox-marked" color={colors.primary} />
  return <Glyph name="checkbox-blank-outline" />
}

/** A fetched match or rulebook. With `addedLabel`, the app has it already and the row is disabled. */
export const SourceItemCheckbox = ({
  name,
  details,
  addedLabel,
  leading,
  checked,
  disabled,
  onChange,
}) => {
  const isAdded = Boolean(addedLabel)

  return (
    <TouchableRipple
      role="checkbox"
      aria-label={name}
      aria-checked={checked && !isAdded}
      accessibilityHint={joinPresent([...details, addedLabel], ', ')}
      disabled={disabled || isAdded}
      onPress={() => onChange(!checked)}
    >
      <View style={[layout.row, styles.row]}>
        {leading}
        <View style={layout.fill}>
          <Text variant="titleMedium" numberOfLines={3} style={styles.name}>
            {name}
          </Text>
          {details.filter(Boolean).map((detail) => (
            <Caption key={detail} numberOfLines={2}>
              {detail}
            </Caption>
          ))}
          {isAdded && (
            <Caption variant="labelLarge" tone="tertiary">
              {addedLabel}
            </Caption>
          )}
        </View>
        <CheckboxIcon isAdded={isAdded} checked={checked} />
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 56, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 10 },
  name: { lineHeight: 20, marginBottom: 2 },
})
