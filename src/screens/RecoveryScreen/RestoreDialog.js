import { useTranslation } from 'react-i18next'
import { ActionButton, DialogFrame } from '../../components'
import { BackupSummary } from '../../components/BackupSummary'
import { useBackupImport } from '../../components/useBackupImport'

export const RestoreDialog = ({ source, onClose }) => {
  const { t } = useTranslation()
  const { replace, ...reading } = useBackupImport(source)
  const confirm = !reading.problem && (
    <ActionButton
      mode="contained"
      label={t('backup.replace')}
      disabled={!reading.backup || reading.isReplacing}
      onPress={replace}
    />
  )

  return (
    <DialogFrame
      title={source.kind ? t('safetyCopies.restore') : t('backup.import')}
      actions={confirm}
      onClose={onClose}
    >
      <BackupSummary {...reading} />
    </DialogFrame>
  )
}
