import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { ConfirmDialog, MenuDialog, usePdfPicker } from '../../components'
import { attachRulebookFile, deleteRulebook, rulebookChanged, selectMatches } from '../../redux'
import { joinPresent } from '../../text'
import { RulebookDialog } from './RulebookDialog'
import { useAnnounceResult } from './useAnnounceResult'

const DeletionDialog = ({ rulebook: { id, title }, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announceResult = useAnnounceResult()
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
      onConfirm={() => announceResult(dispatch(deleteRulebook(id)), t('rulebooks.deleted'))}
      onClose={onClose}
    />
  )
}

/** A row's menu and the dialogs that it leads to. `dialog` names the one that shows. */
export const RulebookActions = ({ rulebook, isMissing, dialog, onShow, onFileAttached }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { pickPdf, pickerDialog } = usePdfPicker()
  const { id } = rulebook
  const closeDialog = () => onShow(null)

  async function attachFile({ file }) {
    await dispatch(attachRulebookFile(id, file))
    onFileAttached()
  }

  const items = [
    isMissing && {
      icon: 'file-plus-outline',
      title: t('rulebooks.attachFile'),
      onPress: () => pickPdf(attachFile),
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
      {dialog === 'menu' && (
        <MenuDialog title={rulebook.title} items={items} onClose={closeDialog} />
      )}
      {dialog === 'rename' && (
        <RulebookDialog
          title={t('rulebooks.renameTitle')}
          rulebook={rulebook}
          onSave={(changes) => dispatch(rulebookChanged({ id, changes }))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && <DeletionDialog rulebook={rulebook} onClose={closeDialog} />}
      {pickerDialog}
    </>
  )
}
