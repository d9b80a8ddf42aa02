import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { Caption, ConfirmDialog, SettingsRow } from '../../components'
import { useDataTask } from '../../components/useDataTask'
import { usePickBackup } from '../../components/usePickBackup'
import { useFormats } from '../../i18n'
import { selectSettings } from '../../redux'
import { deleteAllData, exportBackup } from '../../redux/dataThunks'
import { SafetyCopiesDialog } from './SafetyCopiesDialog'

const TaskRow = ({ isRunning, ...row }) => (
  <SettingsRow
    aria-busy={isRunning}
    trailing={isRunning && <ActivityIndicator aria-hidden />}
    {...row}
  />
)

export const DataRows = () => {
  const { t } = useTranslation()
  const { dateTime } = useFormats()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const { lastBackupAt } = useSelector(selectSettings)
  const [dialog, setDialog] = useState(null)
  const closeDialog = () => setDialog(null)
  const lastExport = lastBackupAt
    ? t('backup.lastExport', { moment: dateTime(lastBackupAt) })
    : t('backup.neverExported')

  function preview(source) {
    closeDialog()
    navigation.navigate('BackupPreview', { source })
  }

  const pickBackup = usePickBackup(preview)
  const [runExport, isExporting] = useDataTask(() => dispatch(exportBackup()))
  const [deleteAll, isDeleting] = useDataTask(
    async (t) => (await dispatch(deleteAllData())) && t('deleteAll.done'),
  )

  return (
    <>
      <TaskRow
        icon="tray-arrow-up"
        title={t('backup.export')}
        description={lastExport}
        isRunning={isExporting}
        onPress={runExport}
      />
      <SettingsRow
        icon="tray-arrow-down"
        title={t('backup.import')}
        description={t('backup.importHint')}
        onPress={pickBackup}
      />
      <SettingsRow
        icon="history"
        title={t('safetyCopies.title')}
        description={t('safetyCopies.description')}
        onPress={() => setDialog('safetyCopies')}
      />
      <TaskRow
        danger
        icon="delete-forever-outline"
        title={t('deleteAll.title')}
        isRunning={isDeleting}
        onPress={() => setDialog('deleteAll')}
      />
      {dialog === 'safetyCopies' && <SafetyCopiesDialog onChoose={preview} onClose={closeDialog} />}
      {dialog === 'deleteAll' && (
        <ConfirmDialog
          danger
          title={t('deleteAll.question')}
          text={t('deleteAll.text')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAll}
          onClose={closeDialog}
        >
          <Caption>{t('deleteAll.whatStays')}</Caption>
          <Caption>{lastExport}</Caption>
        </ConfirmDialog>
      )}
    </>
  )
}
