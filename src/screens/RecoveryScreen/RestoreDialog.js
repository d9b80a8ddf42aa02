import { useTranslation } from 'react-i18next'
import { ActionButton, BackupSummary, DialogFrame, useBackupImport } from '../../components'

export const RestoreDialog = ({ source, onClose }) => {
  const { t } = useTranslation()
  const { applyBackup, ...summaryProps } = useBackupImport(source)
  const confirmButton = !summaryProps.error && (
    <ActionButton
      mode="contained"
      label={t('backup.replace')}
      disabled={!summaryProps.backup || summaryProps.isReplacing}
      onPress={applyBackup}
    />
  )

  return (
    <DialogFrame
      title={source.kind ? t('safetyCopies.restore') : t('backup.import')}
      actions={confirmButton}
      onClose={onClose}
    >
      <BackupSummary {...summaryProps} />
    </DialogFrame>
  )
}
