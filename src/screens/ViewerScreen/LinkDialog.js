import { useTranslation } from 'react-i18next'
import { Caption, ConfirmDialog, DialogFrame, useAnnounce, useServices } from '../../components'

/** Asks before a link in a PDF leaves the app. Only web addresses may. */
export const LinkDialog = ({ address, onClose }) => {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const { linking } = useServices()

  const shownAddress = (
    <Caption selectable variant="bodyLarge" tone="onSurface">
      {address}
    </Caption>
  )

  return /^https?:\/\//i.test(address) ? (
    <ConfirmDialog
      title={t('viewer.link.title')}
      text={t('viewer.link.text')}
      confirmLabel={t('viewer.open')}
      onConfirm={() => linking.openURL(address).catch(() => announce(t('viewer.link.failed')))}
      onClose={onClose}
    >
      {shownAddress}
    </ConfirmDialog>
  ) : (
    <DialogFrame title={t('viewer.link.refused')} closeLabel={t('common.close')} onClose={onClose}>
      {shownAddress}
    </DialogFrame>
  )
}
