import { Text, useTheme } from 'react-native-paper'

/** Secondary text. `tone` names a colour of the theme. */
export const Caption = ({ tone = 'onSurfaceVariant', variant = 'bodyMedium', style, ...props }) => {
  const { colors } = useTheme()
  return <Text variant={variant} style={[{ color: colors[tone] }, style]} {...props} />
}
