import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { Caption, SwitchPicture, TextField } from '../../components'
import { layout } from '../../theme'

export const PlaceFields = () => {
  const { t } = useTranslation()
  const { value: abroad, onChange } = useController({ name: 'abroad' }).field

  return (
    <View style={styles.row}>
      <TextField
        name="location"
        label={t('matchForm.location')}
        autoCapitalize="words"
        style={layout.fill}
      />
      <TouchableRipple
        role="switch"
        aria-checked={abroad}
        borderless
        onPress={() => onChange(!abroad)}
        style={styles.abroad}
      >
        <View style={styles.abroadContent}>
          <Caption variant="labelMedium">{t('matchForm.abroad')}</Caption>
          <SwitchPicture checked={abroad} />
        </View>
      </TouchableRipple>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  abroad: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4, marginTop: 4 },
  abroadContent: { alignItems: 'center', gap: 4 },
})
