import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { exportBackup } from '../redux/dataThunks'
import { ActionButton } from './buttons'
import { useDataTask } from './useDataTask'

export const ExportBackupButton = (props) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [run, isRunning] = useDataTask(() => dispatch(exportBackup()))
  return <ActionButton label={t('backup.export')} disabled={isRunning} onPress={run} {...props} />
}
