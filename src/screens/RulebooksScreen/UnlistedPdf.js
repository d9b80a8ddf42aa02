import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { ActionButton, ConfirmDialog, Notice, useServices } from '../../components'
import { useFormats } from '../../i18n'
import { enterRulebook } from '../../redux/rulebookThunks'
import { GUTTER } from '../../theme'
import { RulebookDialog } from './RulebookDialog'
import { useOutcome } from './useOutcome'

/** Offers back a stored PDF that no rulebook refers to, as after importing an older backup. */
export const UnlistedPdf = ({ stored }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tellOutcome = useOutcome()
  const { rulebookFiles } = useServices()
  const size = useFormats().fileSize(stored.sizeBytes)
  const [step, setStep] = useState('offered')
  const close = () => setStep('offered')

  async function remove() {
    await rulebookFiles.remove(stored.id)
    setStep('deleted')
  }

  if (step === 'deleted') return null

  return (
    <>
      <Notice text={t('rulebooks.unlisted.text', { size })} style={styles.notice}>
        <ActionButton label={t('rulebooks.unlisted.delete')} onPress={() => setStep('deleting')} />
        <ActionButton
          mode="contained"
          label={t('rulebooks.unlisted.keep')}
          onPress={() => setStep('naming')}
        />
      </Notice>
      {step === 'naming' && (
        <RulebookDialog
          title={t('rulebooks.newTitle')}
          rulebook={{ title: t('rulebooks.unlisted.title') }}
          onSave={(details) => dispatch(enterRulebook(stored, details))}
          onClose={close}
        />
      )}
      {step === 'deleting' && (
        <ConfirmDialog
          danger
          title={t('rulebooks.unlisted.deleteTitle')}
          text={t('rulebooks.unlisted.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => tellOutcome(remove())}
          onClose={close}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ notice: { marginHorizontal: GUTTER, marginTop: GUTTER } })
