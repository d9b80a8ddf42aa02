import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { saveNow } from '../redux'
import { GUTTER } from '../theme'
import { ActionButton } from './buttons'
import { ExportBackupButton } from './ExportBackupButton'
import { Notice } from './Notice'
import { useStorageStatus } from './useStorageStatus'

export const UnsavedBanner = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  if (!useStorageStatus().unsaved) return null

  return (
    <Notice kind="error" text={t('storage.unsaved')} style={styles.banner}>
      <ExportBackupButton danger />
      <ActionButton danger label={t('common.retry')} onPress={() => dispatch(saveNow())} />
    </Notice>
  )
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: GUTTER, paddingBottom: 0, gap: 0 },
})
