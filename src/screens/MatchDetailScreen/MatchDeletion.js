import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { ConfirmDialog, useAnnounce } from '../../components'
import { matchDeleted } from '../../redux'

export const MatchDeletion = ({ match, onDeleted, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announce = useAnnounce()

  function deleteMatch() {
    onDeleted()
    dispatch(matchDeleted(match.id))
    announce(t('matchDetail.deleted'))
  }

  return (
    <ConfirmDialog
      danger
      title={t('matchDetail.deleteTitle')}
      text={t('matchDetail.deleteText', { name: match.name })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteMatch}
      onClose={onClose}
    />
  )
}
