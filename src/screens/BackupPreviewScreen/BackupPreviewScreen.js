import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { ActionButton, Screen, ScrollBody } from '../../components'
import { BackupSummary } from '../../components/BackupSummary'
import { useBackupImport } from '../../components/useBackupImport'
import { usePickBackup } from '../../components/usePickBackup'
import { GUTTER, layout } from '../../theme'

export const BackupPreviewScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation()
  const close = () => navigation.isFocused() && navigation.goBack()
  const pickAnother = usePickBackup((source) => navigation.setParams({ source }))
  const { replace, ...reading } = useBackupImport(params.source, close)
  const { backup, problem, isReplacing } = reading

  return (
    <Screen back title={params.source.kind ? t('safetyCopies.restore') : t('backup.import')}>
      <ScrollBody padded>
        <BackupSummary {...reading} />
      </ScrollBody>
      <Divider />
      <View style={[layout.column, layout.wrap, styles.buttons]}>
        <ActionButton label={t('common.cancel')} disabled={isReplacing} onPress={close} />
        {problem ? (
          <ActionButton mode="contained" label={t('backup.pickAnother')} onPress={pickAnother} />
        ) : (
          <ActionButton
            mode="contained"
            label={t('backup.replace')}
            disabled={!backup || isReplacing}
            onPress={replace}
          />
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end', paddingHorizontal: GUTTER, paddingVertical: 12 },
})
