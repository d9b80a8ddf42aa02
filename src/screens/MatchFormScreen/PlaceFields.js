import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AbroadSwitch, TextField } from '../../components'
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
      <AbroadSwitch checked={abroad} onChange={onChange} style={styles.abroad} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  abroad: { marginTop: 4 },
})
