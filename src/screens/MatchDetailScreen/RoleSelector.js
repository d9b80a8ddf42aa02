import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { Glyph } from '../../components'
import { DAY_ROLES } from '../../season'
import { RADIUS } from '../../theme'

const Segment = ({ dayRole, checked, onPress }) => {
  const { t } = useTranslation()
  const { colors, roleMarks } = useTheme()
  const mark = roleMarks[dayRole]
  const color = checked ? mark.onColor : colors.onSurfaceVariant

  return (
    <TouchableRipple
      role="radio"
      aria-checked={checked}
      borderless
      onPress={onPress}
      style={[styles.segment, checked && { backgroundColor: mark.color }]}
    >
      <View style={styles.content}>
        <Glyph name={mark.icon} size={20} color={color} />
        <Text variant="labelMedium" style={{ color }}>
          {t(`roles.${dayRole}`)}
        </Text>
      </View>
    </TouchableRipple>
  )
}

export const RoleSelector = ({ label, chosen, onChoose }) => {
  const backgroundColor = useTheme().colors.surfaceVariant
  return (
    <View>
      <Text variant="titleSmall">{label}</Text>
      <View role="radiogroup" aria-label={label} style={[styles.segments, { backgroundColor }]}>
        {DAY_ROLES.map((role) => (
          <Segment
            key={role}
            dayRole={role}
            checked={role === chosen}
            onPress={() => onChoose(role)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', marginTop: 6, borderRadius: RADIUS },
  segment: { flex: 1, borderRadius: RADIUS },
  content: { alignItems: 'center', paddingVertical: 8, gap: 2 },
})
