import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { BookWords, Caption, Glyph } from '../../components'
import { GUTTER, layout, TOUCH_SIZE } from '../../theme'

/** A row that opens `rule`. It is headed by `label`, or else by the rule's number. */
export const RuleRow = ({
  rule: { number, section, text },
  label,
  icon,
  onPress,
  ...textProps
}) => {
  const { colors } = useTheme()
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={styles.row}>
        <View style={layout.row}>
          {icon && <Glyph name={icon} size={18} color={colors.primary} />}
          <Caption variant="titleSmall" tone="primary" style={layout.figure}>
            {label ?? number}
          </Caption>
          <Caption numberOfLines={1} style={layout.fill}>
            {section}
          </Caption>
        </View>
        {text !== '' && <BookWords {...textProps}>{text}</BookWords>}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    gap: 2,
  },
})
