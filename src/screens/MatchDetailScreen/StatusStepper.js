import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { Glyph } from '../../components'
import { allowedStatuses, STATUSES } from '../../season'
import { RADIUS, TOUCH_SIZE } from '../../theme'

const Step = ({ status, checked, disabled, onPress }) => {
  const { t } = useTranslation()
  const { colors, statusMarks } = useTheme()
  const mark = statusMarks[status]
  const color = disabled ? colors.onSurfaceDisabled : mark.color
  const circle = {
    borderColor: disabled ? colors.outlineVariant : color,
    backgroundColor: checked ? color : undefined,
  }
  const linkUnlessAt = (end) => (
    <View
      style={[
        styles.link,
        status !== STATUSES.at(end) && { backgroundColor: colors.outlineVariant },
      ]}
    />
  )

  return (
    <TouchableRipple
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      borderless
      onPress={onPress}
      style={styles.step}
    >
      <View>
        <View style={styles.track}>
          {linkUnlessAt(0)}
          <View style={[styles.circle, circle]}>
            <Glyph name={mark.icon} size={20} color={checked ? mark.onColor : color} />
          </View>
          {linkUnlessAt(-1)}
        </View>
        <Text variant="labelMedium" maxFontSizeMultiplier={1.15} style={[styles.label, { color }]}>
          {t(`statuses.${status}`)}
        </Text>
      </View>
    </TouchableRipple>
  )
}

export const StatusStepper = ({ current, onMove }) => {
  const { t } = useTranslation()
  const allowed = allowedStatuses(current)
  return (
    <View role="radiogroup" aria-label={t('matchForm.status')} style={styles.stepper}>
      {STATUSES.map((status) => (
        <Step
          key={status}
          status={status}
          checked={status === current}
          disabled={!allowed.includes(status)}
          onPress={() => onMove(status)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', paddingHorizontal: 8, paddingTop: 8 },
  step: { flexGrow: 1, minWidth: TOUCH_SIZE, paddingVertical: 8, borderRadius: RADIUS },
  track: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, minWidth: 5, height: 2 },
  circle: { padding: 8, borderWidth: 2, borderRadius: 20 },
  label: { marginTop: 4, textAlign: 'center', letterSpacing: 0 },
})
