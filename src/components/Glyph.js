import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import { useTheme } from 'react-native-paper'

/** An icon that screen readers skip: the text beside it, or its button's label, does the talking. */
export const Glyph = ({ name, size = 24, color }) => {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={{ lineHeight: size }}
    />
  )
}
