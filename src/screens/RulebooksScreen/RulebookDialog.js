import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog, TextField } from '../../components'
import { checkTyped, rulebookInputSchema } from '../../season'

/** Title, discipline and version. Closing follows either `onSave` or `onCancel`. */
export const RulebookDialog = ({ title, rulebook, onSave, onCancel, onClose }) => {
  const { t } = useTranslation()
  const isSaved = useRef(false)

  function save(details) {
    isSaved.current = true
    onSave(details)
  }

  function close() {
    if (!isSaved.current) onCancel?.()
    onClose()
  }

  return (
    <FormDialog
      title={title}
      defaultValues={{
        title: rulebook.title,
        discipline: rulebook.discipline ?? t('rulebooks.anyDiscipline'),
        version: rulebook.version ?? '',
      }}
      check={(typed) => checkTyped(rulebookInputSchema, typed)}
      onSave={save}
      onClose={close}
    >
      <TextField name="title" label={t('rulebooks.title')} />
      <TextField name="discipline" label={t('matchForm.discipline')} selectTextOnFocus />
      <TextField name="version" label={t('rulebooks.version')} hint={t('rulebooks.versionHint')} />
    </FormDialog>
  )
}
