import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../buttons'

const DOUBLE_TAP_INTERVAL_MS = 400

/** Replaces the button that started a transfer. Disabled at first, so a double tap cannot cancel. */
export const CancelTransferButton = ({ onPress }) => {
  const { t } = useTranslation()
  const [isDisabled, setIsDisabled] = useState(true)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <ActionButton
      mode="outlined"
      label={t('common.cancel')}
      disabled={isDisabled}
      onPress={onPress}
    />
  )
}
