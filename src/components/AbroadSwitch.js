import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Caption } from './Caption'
import { SwitchPicture } from './SwitchPicture'

export const AbroadSwitch = ({ checked, onChange, spokenLabel, style }) => {
  const { t } = useTranslation()
  return (
    <TouchableRipple
      role="switch"
      aria-label={spokenLabel}
      aria-checked={checked}
      borderless
      onPress={() => onChange(!checked)}
      style={[styles.touchTarget, style]}
    >
      <View style={styles.content}>
        <Caption variant="labelMedium">{t('matchForm.abroad')}</Caption>
        <SwitchPicture checked={checked} />
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  touchTarget: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4 },
  content: { alignItems: 'center', gap: 4 },
})
