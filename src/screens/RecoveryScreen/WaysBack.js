import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { Caption, ConfirmDialog, SectionTitle, SettingsRow, useServices } from '../../components'
import { SafetyCopyRows } from '../../components/SafetyCopyRows'
import { useDataTask } from '../../components/useDataTask'
import { usePickBackup } from '../../components/usePickBackup'
import { startEmpty } from '../../redux/dataThunks'
import { layout } from '../../theme'
import { RestoreDialog } from './RestoreDialog'

export const WaysBack = ({ disabled }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [copies] = useState(useServices().backups.safetyCopies.list)
  const [source, setSource] = useState(null)
  const [confirming, setConfirming] = useState(false)
  const pickBackup = usePickBackup(setSource)
  const [runStartEmpty] = useDataTask(async () => void (await dispatch(startEmpty())))

  return (
    <>
      <SectionTitle title={t('recovery.copies')} />
      <SafetyCopyRows copies={copies} disabled={disabled} onChoose={setSource} />
      {copies.length ? (
        <Divider />
      ) : (
        <Caption style={layout.inset}>{t('recovery.noCopies')}</Caption>
      )}
      <SectionTitle title={t('recovery.otherWays')} />
      <SettingsRow
        icon="tray-arrow-down"
        title={t('backup.import')}
        description={t('recovery.importHint')}
        disabled={disabled}
        onPress={pickBackup}
      />
      <SettingsRow
        danger
        icon="restart"
        title={t('recovery.startEmpty')}
        description={t('recovery.startEmptyHint')}
        disabled={disabled}
        onPress={() => setConfirming(true)}
      />
      {source && <RestoreDialog source={source} onClose={() => setSource(null)} />}
      {confirming && (
        <ConfirmDialog
          danger
          title={t('recovery.startEmptyTitle')}
          text={t('recovery.startEmptyText')}
          confirmLabel={t('recovery.startEmpty')}
          onConfirm={runStartEmpty}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  )
}
