import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Caption, DialogFrame, SafetyCopyRows, useServices } from '../../components'
import { layout } from '../../theme'

export const SafetyCopiesDialog = ({ onChoose, onClose }) => {
  const { t } = useTranslation()
  const [copies] = useState(useServices().backups.safetyCopies.list)

  return (
    <DialogFrame
      flush
      title={t('safetyCopies.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Caption style={[layout.inset, styles.hint]}>
        {copies.length ? t('safetyCopies.hint') : t('safetyCopies.none')}
      </Caption>
      <SafetyCopyRows copies={copies} onChoose={onChoose} />
    </DialogFrame>
  )
}

const styles = StyleSheet.create({ hint: { marginBottom: 8 } })
