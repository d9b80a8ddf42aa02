import { useTranslation } from 'react-i18next'
import {
  ActionButton,
  BackupSummary,
  ButtonBar,
  Screen,
  ScrollBody,
  useBackupImport,
  usePickBackup,
} from '../../components'

export const BackupPreviewScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation()
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack()
  }

  const pickAnotherFile = usePickBackup((source) => navigation.setParams({ source }))
  const { applyBackup, ...summaryProps } = useBackupImport(params.source, closeScreen)
  const { backup, error, isReplacing } = summaryProps

  return (
    <Screen back title={params.source.kind ? t('safetyCopies.restore') : t('backup.import')}>
      <ScrollBody padded>
        <BackupSummary {...summaryProps} />
      </ScrollBody>
      <ButtonBar>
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
      </ButtonBar>
    </Screen>
  )
}
