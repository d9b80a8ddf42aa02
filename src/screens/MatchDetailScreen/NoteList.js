import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { NoteDialog } from '../../components'
import { useFormats } from '../../i18n'
import { removeNote, selectNotes } from '../../redux'
import { EditableList } from './EditableList'

const byTime = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)

export const NoteList = ({ match }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const notes = useSelector((state) => selectNotes(state, match.id))

  return (
    <EditableList
      items={[...notes]
        .sort(byTime)
        .map((row) => ({ row, title: row.text, description: formats.dateTime(row.createdAt) }))}
      addLabel={t('notes.add')}
      deletedText={t('notes.deleted')}
      remove={removeNote}
      renderEditor={(note, close) => <NoteDialog matchId={match.id} note={note} onClose={close} />}
    />
  )
}
