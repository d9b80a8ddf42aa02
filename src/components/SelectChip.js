import { Pressable, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { layout, TOUCH_SIZE } from '../theme'
import { Glyph } from './Glyph'

/** A radio, checkbox or button as a chip. `mark` gives it a status's or role's icon and colour. */
export const SelectChip = ({ label, checked, mark, disabled, role = 'radio', ...pressable }) => {
  const { colors } = useTheme()
  const accent = mark?.color ?? colors.primary
  const onAccent = mark?.onColor ?? colors.onPrimary
  const icon = checked ? 'check' : mark?.icon
  const frame = checked
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: colors.outline }

  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
      {...pressable}
    >
      <View style={[styles.chip, frame]}>
        {mark && <Glyph name={icon} size={18} color={checked ? onAccent : accent} />}
        <Text
          variant="labelLarge"
          numberOfLines={1}
          style={[layout.shrink, { color: checked ? onAccent : colors.onSurface }]}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.45 },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 8,
  },
})
