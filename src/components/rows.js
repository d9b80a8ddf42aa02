import { StyleSheet, View } from 'react-native'
import { Divider, TouchableRipple, useTheme } from 'react-native-paper'
import { joinPresent } from '../text'
import { GUTTER, layout } from '../theme'
import { Caption } from './Caption'
import { Glyph } from './Glyph'
import { SwitchPicture } from './SwitchPicture'

/** A tappable row: icon, title, description, and a short `value` or a `trailing` element. */
export const ListRow = ({
  icon,
  title,
  description,
  value,
  trailing,
  danger,
  iconTone = 'primary',
  style,
  ...pressable
}) => {
  const { colors } = useTheme()
  return (
    <TouchableRipple role="button" {...pressable}>
      <View style={[styles.row, style]}>
        {icon && <Glyph name={icon} color={colors[danger ? 'error' : iconTone]} />}
        <View style={layout.fill}>
          <Caption variant="bodyLarge" tone={danger ? 'error' : 'onSurface'}>
            {title}
          </Caption>
          {Boolean(description) && <Caption>{description}</Caption>}
        </View>
        {Boolean(value) && (
          <Caption variant="labelLarge" tone="primary" style={styles.value}>
            {value}
          </Caption>
        )}
        {trailing}
      </View>
    </TouchableRipple>
  )
}

/** Named by its title alone, with the rest as its spoken hint. */
export const SettingsRow = (row) => (
  <>
    <ListRow
      aria-label={row.title}
      accessibilityHint={joinPresent([row.value, row.description], ', ')}
      {...row}
    />
    <Divider />
  </>
)

const TickRow = ({ checked, icons: [off, on], ...row }) => (
  <ListRow
    aria-checked={checked}
    icon={checked ? on : off}
    iconTone={checked ? 'primary' : 'onSurfaceVariant'}
    {...row}
  />
)

export const RadioRow = (row) => (
  <TickRow role="radio" icons={['radiobox-blank', 'radiobox-marked']} {...row} />
)

export const CheckRow = ({ onChange, ...row }) => (
  <TickRow
    role="checkbox"
    icons={['checkbox-blank-outline', 'checkbox-marked']}
    onPress={() => onChange(!row.checked)}
    {...row}
  />
)

export const SwitchRow = ({ checked, onChange, ...row }) => (
  <ListRow
    role="switch"
    aria-label={row.title}
    aria-checked={checked}
    trailing={<SwitchPicture checked={checked} />}
    onPress={() => onChange(!checked)}
    {...row}
  />
)

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  value: { maxWidth: '40%', textAlign: 'right' },
})
