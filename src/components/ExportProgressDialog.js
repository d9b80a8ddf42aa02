import { useTranslation } from 'react-i18next'
import { DialogFrame } from './DialogFrame'
import { LabelledProgressBar } from './LabelledProgressBar'

export const ExportProgressDialog = ({ progress, onCancel }) => {
  const { t } = useTranslation()
  return (
    <DialogFrame title={t('backup.export')} onClose={onCancel}>
      <LabelledProgressBar label={t('backup.writing')} progress={progress} />
    </DialogFrame>
  )
}
