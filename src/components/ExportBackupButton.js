import { useTranslation } from 'react-i18next'
import { ActionButton } from './buttons'
import { ExportProgressDialog } from './ExportProgressDialog'
import { useBackupExport } from './useBackupExport'

export const ExportBackupButton = (props) => {
  const { t } = useTranslation()
  const { startExport, cancelExport, isExporting, progress } = useBackupExport()
  return (
    <>
      <ActionButton
        label={t('backup.export')}
        disabled={isExporting}
        onPress={startExport}
        {...props}
      />
      {progress !== null && <ExportProgressDialog progress={progress} onCancel={cancelExport} />}
    </>
  )
}
