import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { ActionButton, ConfirmDialog, Notice, useServices } from '../../components'
import { useFormats } from '../../i18n'
import { registerRulebook } from '../../redux'
import { GUTTER } from '../../theme'
import { RulebookDialog } from './RulebookDialog'
import { useAnnounceResult } from './useAnnounceResult'

/** Offers back a stored PDF that no rulebook refers to, as after importing an older backup. */
export const UnlistedPdf = ({ storedPdf, onDeleted }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announceResult = useAnnounceResult()
  const { rulebookFiles } = useServices()
  const size = useFormats().fileSize(storedPdf.sizeBytes)
  const [dialog, setDialog] = useState(null)
  const closeDialog = () => setDialog(null)

  return (
    <>
      <Notice text={t('rulebooks.unlisted.text', { size })} style={styles.notice}>
        <ActionButton label={t('rulebooks.unlisted.delete')} onPress={() => setDialog('delete')} />
        <ActionButton
          mode="contained"
          label={t('rulebooks.unlisted.keep')}
          onPress={() => setDialog('add')}
        />
      </Notice>
      {dialog === 'add' && (
        <RulebookDialog
          title={t('rulebooks.newTitle')}
          rulebook={{ title: t('rulebooks.unlisted.title') }}
          onSave={(details) => dispatch(registerRulebook(storedPdf, details))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          danger
          title={t('rulebooks.unlisted.deleteTitle')}
          text={t('rulebooks.unlisted.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => announceResult(rulebookFiles.deletePdf(storedPdf.id).then(onDeleted))}
          onClose={closeDialog}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ notice: { marginHorizontal: GUTTER, marginTop: GUTTER } })
