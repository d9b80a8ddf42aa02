import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import {
  Caption,
  ConfirmDialog,
  SafetyCopyRows,
  SectionTitle,
  SettingsRow,
  usePickBackup,
  useServices,
} from '../../components'
import { layout } from '../../theme'
import { RestoreDialog } from './RestoreDialog'

export const RecoveryOptions = ({ disabled, onStartEmpty }) => {
  const { t } = useTranslation()
  const [copies] = useState(useServices().backups.safetyCopies.list)
  const [source, setSource] = useState(null)
  const [isConfirming, setIsConfirming] = useState(false)
  const pickBackup = usePickBackup(setSource)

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
        onPress={() => setIsConfirming(true)}
      />
      {source && <RestoreDialog source={source} onClose={() => setSource(null)} />}
      {isConfirming && (
        <ConfirmDialog
          danger
          title={t('recovery.startEmptyTitle')}
          text={t('recovery.startEmptyText')}
          confirmLabel={t('recovery.startEmpty')}
          onConfirm={onStartEmpty}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
