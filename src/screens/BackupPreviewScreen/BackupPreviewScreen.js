import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import {
  ActionButton,
  BackupSummary,
  Screen,
  ScrollBody,
  useBackupImport,
  usePickBackup,
} from '../../components'
import { GUTTER, layout } from '../../theme'

export const BackupPreviewScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation()
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack()
  }

  const pickAnotherFile = usePickBackup((source) => navigation.setParams({ source }))
  const { applyBackup, ...importState } = useBackupImport(params.source, closeScreen)
  const { backup, error, isReplacing } = importState

  return (
    <Screen back title={params.source.kind ? t('safetyCopies.restore') : t('backup.import')}>
      <ScrollBody padded>
        <BackupSummary {...importState} />
      </ScrollBody>
      <Divider />
      <View style={[layout.column, layout.wrap, styles.buttons]}>
        <ActionButton label={t('common.cancel')} disabled={isReplacing} onPress={closeScreen} />
        {error ? (
          <ActionButton
            mode="contained"
            label={t('backup.pickAnother')}
            onPress={pickAnotherFile}
          />
        ) : (
          <ActionButton
            mode="contained"
            label={t('backup.replace')}
            disabled={!backup || isReplacing}
            onPress={applyBackup}
          />
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end', paddingHorizontal: GUTTER, paddingVertical: 12 },
})
