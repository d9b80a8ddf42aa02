import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { saveNote } from '../redux'
import { checkTyped, noteInputSchema } from '../season'
import { FormDialog } from './forms/FormDialog'
import { TextField } from './forms/TextField'

/** Edits `note`. One without an `id` is the start of a new note. */
export const NoteDialog = ({ matchId, note = { text: '' }, onSaved, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  // The selection is controlled only until it first changes, to start the caret at the end.
  const [selection, setSelection] = useState({ start: note.text.length, end: note.text.length })
  const releaseSelection = () => setSelection(undefined)

  function handleSave(input) {
    dispatch(saveNote(matchId, input, note.id))
    onSaved?.()
  }

  return (
    <FormDialog
      title={note.id ? t('notes.edit') : t('notes.add')}
      defaultValues={{ text: note.text }}
      check={(typed) => checkTyped(noteInputSchema, typed)}
      onSave={handleSave}
      onClose={onClose}
    >
      <TextField
        name="text"
        label={t('notes.text')}
        multiline
        autoFocus
        selection={selection}
        onSelectionChange={releaseSelection}
        onEdit={releaseSelection}
      />
    </FormDialog>
  )
}
