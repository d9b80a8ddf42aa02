import { StyleSheet, View } from 'react-native'
import { IconButton, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout, TOUCH_SIZE } from '../theme'
import { Glyph } from './Glyph'

export const IconAction = ({ label, color, ...props }) => (
  <IconButton accessibilityLabel={label} iconColor={color} style={styles.iconAction} {...props} />
)

function useButtonColors({ mode, danger, disabled }) {
  const { colors } = useTheme()
  const [main, onMain] = danger
    ? [colors.error, colors.onError]
    : [colors.primary, colors.onPrimary]
  const filled = mode === 'contained'
  if (disabled) return [colors.onSurfaceDisabled, filled ? colors.surfaceDisabled : undefined]
  return filled ? [onMain, main] : [main, undefined]
}

/** Paper's own button is 40 px high and cuts a long label short; this one is 48 px and wraps. */
export const ActionButton = ({
  label,
  spokenLabel,
  accessibilityHint,
  icon,
  mode = 'text',
  danger,
  disabled,
  onPress,
  style,
}) => {
  const [color, backgroundColor] = useButtonColors({ mode, danger, disabled })
  const outline = mode === 'outlined' && { borderWidth: 1, borderColor: color }

  return (
    <TouchableRipple
      role="button"
      aria-label={spokenLabel}
      accessibilityHint={accessibilityHint}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, mode !== 'text' && styles.framed, { backgroundColor }, outline, style]}
    >
      <View style={[layout.row, styles.content]}>
        {icon && <Glyph name={icon} size={20} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  iconAction: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, margin: 0 },
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: 64,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: TOUCH_SIZE / 2,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  framed: { paddingHorizontal: 20 },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1, textAlign: 'center' },
})
