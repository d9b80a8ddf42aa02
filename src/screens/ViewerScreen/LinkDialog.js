import { useTranslation } from 'react-i18next'
import { Caption, ConfirmDialog, DialogFrame, useAnnounce, useServices } from '../../components'

/** Asks before a link in a PDF leaves the app. Any `url` but http and https is refused. */
export const LinkDialog = ({ url, onClose }) => {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const { linking } = useServices()

  const urlText = (
    <Caption selectable variant="bodyLarge" tone="onSurface">
      {url}
    </Caption>
  )

  return /^https?:\/\//i.test(url) ? (
    <ConfirmDialog
      title={t('viewer.link.title')}
      text={t('viewer.link.text')}
      confirmLabel={t('viewer.open')}
      onConfirm={() => linking.openURL(url).catch(() => announce(t('viewer.link.failed')))}
      onClose={onClose}
    >
      {urlText}
    </ConfirmDialog>
  ) : (
    <DialogFrame title={t('viewer.link.refused')} closeLabel={t('common.close')} onClose={onClose}>
      {urlText}
    </DialogFrame>
  )
}
