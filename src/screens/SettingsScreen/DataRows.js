import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import {
  Caption,
  ConfirmDialog,
  ExportProgressDialog,
  SettingsRow,
  useBackupExport,
  useDataTask,
  usePickBackup,
} from '../../components'
import { useFormats } from '../../i18n'
import { deleteAllData, selectSettings } from '../../redux'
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
  const lastExportText = lastBackupAt
    ? t('backup.lastExport', { moment: dateTime(lastBackupAt) })
    : t('backup.neverExported')

  function openPreview(source) {
    closeDialog()
    navigation.navigate('BackupPreview', { source })
  }

  const pickBackup = usePickBackup(openPreview)
  const { startExport, cancelExport, isExporting, progress } = useBackupExport()
  const [deleteData, isDeleting] = useDataTask(async () => {
    const isDeleted = await dispatch(deleteAllData())
    if (isDeleted) return 'deleteAll.done'
  })

  return (
    <>
      <TaskRow
        icon="tray-arrow-up"
        title={t('backup.export')}
        description={lastExportText}
        isRunning={isExporting}
        onPress={startExport}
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
      {progress !== null && <ExportProgressDialog progress={progress} onCancel={cancelExport} />}
      {dialog === 'safetyCopies' && (
        <SafetyCopiesDialog onChoose={openPreview} onClose={closeDialog} />
      )}
      {dialog === 'deleteAll' && (
        <ConfirmDialog
          danger
          title={t('deleteAll.question')}
          text={t('deleteAll.text')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteData}
          onClose={closeDialog}
        >
          <Caption>{t('deleteAll.whatStays')}</Caption>
          <Caption>{lastExportText}</Caption>
        </ConfirmDialog>
      )}
    </>
  )
}
