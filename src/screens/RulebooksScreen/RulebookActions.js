import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { ConfirmDialog, MenuDialog } from '../../components'
import { usePdfPicker } from '../../components/usePdfPicker'
import { rulebookChanged, selectMatches } from '../../redux'
import { attachRulebookFile, deleteRulebook } from '../../redux/rulebookThunks'
import { joinPresent } from '../../text'
import { RulebookDialog } from './RulebookDialog'
import { useOutcome } from './useOutcome'

const Deletion = ({ rulebook: { id, title }, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tellOutcome = useOutcome()
  const count = useSelector(selectMatches).filter(({ rulebookId }) => rulebookId === id).length

  return (
    <ConfirmDialog
      danger
      title={t('rulebooks.deleteTitle')}
      text={joinPresent(
        [t('rulebooks.deleteText', { title }), count && t('rulebooks.linksCleared', { count })],
        ' ',
      )}
      confirmLabel={t('common.delete')}
      onConfirm={() => tellOutcome(dispatch(deleteRulebook(id)), t('rulebooks.deleted'))}
      onClose={onClose}
    />
  )
}

/** A row's menu and the dialogs that it leads to. `dialog` names the one that shows. */
export const RulebookActions = ({ rulebook, isMissing, dialog, onShow }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { pickPdf, pickerDialog } = usePdfPicker()
  const { id } = rulebook
  const close = () => onShow(null)

  const items = [
    isMissing && {
      icon: 'file-plus-outline',
      title: t('rulebooks.attachFile'),
      onPress: () => pickPdf(({ file }) => dispatch(attachRulebookFile(id, file))),
    },
    { icon: 'pencil-outline', title: t('rulebooks.rename'), onPress: () => onShow('rename') },
    {
      icon: 'delete-outline',
      title: t('common.delete'),
      danger: true,
      onPress: () => onShow('delete'),
    },
  ].filter(Boolean)

  return (
    <>
      {dialog === 'menu' && <MenuDialog title={rulebook.title} items={items} onClose={close} />}
      {dialog === 'rename' && (
        <RulebookDialog
          title={t('rulebooks.renameTitle')}
          rulebook={rulebook}
          onSave={(changes) => dispatch(rulebookChanged({ id, changes }))}
          onClose={close}
        />
      )}
      {dialog === 'delete' && <Deletion rulebook={rulebook} onClose={close} />}
      {pickerDialog}
    </>
  )
}
