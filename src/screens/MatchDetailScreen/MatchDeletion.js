import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import {
  ActionButton,
  CalendarErrorNotice,
  Caption,
  CheckRow,
  DialogFrame,
  useAnnounce,
  useAppState,
  WaitLine,
} from '../../components'
import { deleteCalendarEvents, matchDeleted } from '../../redux'
import { problemOf } from '../../season'
import { layout } from '../../theme'

export const MatchDeletion = ({ match, onDeleted, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announce = useAnnounce()
  // A second tap can arrive before `isDeleting` has disabled the button.
  const hasStarted = useRef(false)
  const [isDeleting, setDeleting] = useState(false)
  const [includesEvents, setIncludesEvents] = useState(false)
  const [errorCode, setErrorCode] = useState(null)

  // The user may be leaving to grant the permission, which makes the error obsolete.
  useAppState((isActive) => {
    if (!isActive) setErrorCode(null)
  })

  function deleteMatch(message) {
    onClose()
    onDeleted()
    dispatch(matchDeleted(match.id))
    announce(message)
  }

  // The events are deleted first, because they cannot be found without the match.
  async function deleteMatchWithEvents() {
    setErrorCode(null)
    setDeleting(true)
    try {
      const count = await dispatch(deleteCalendarEvents(match.id))
      deleteMatch(t('calendar.deletedWithEvents', { count }))
    } catch (error) {
      hasStarted.current = false
      setDeleting(false)
      setErrorCode(problemOf(error).code)
    }
  }

  function confirmDeletion() {
    if (hasStarted.current) return
    hasStarted.current = true
    if (includesEvents) deleteMatchWithEvents()
    else deleteMatch(t('matchDetail.deleted'))
  }

  function closeDialog() {
    if (!isDeleting) onClose()
  }

  const deleteButton = (
    <ActionButton
      danger
      mode="contained"
      label={t('common.delete')}
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  )

  return (
    <DialogFrame title={t('matchDetail.deleteTitle')} actions={deleteButton} onClose={closeDialog}>
      {includesEvents && errorCode && <CalendarErrorNotice errorCode={errorCode} />}
      <Caption variant="bodyLarge">{t('matchDetail.deleteText', { name: match.name })}</Caption>
      {isDeleting ? (
        <WaitLine text={t('calendar.deletingEvents')} />
      ) : (
        <CheckRow
          title={t('calendar.deleteEvents')}
          checked={includesEvents}
          style={layout.flush}
          onChange={setIncludesEvents}
        />
      )}
    </DialogFrame>
  )
}
