import { useTranslation } from 'react-i18next'
import { useProblemText } from '../../i18n'
import { ActionButton } from '../buttons'
import { Notice } from '../Notice'
import { useServices } from '../services'

export const CalendarErrorNotice = ({ errorCode }) => {
  const { t } = useTranslation()
  const { linking } = useServices()
  const formatError = useProblemText()
  const text = formatError({ code: errorCode })

  if (errorCode !== 'calendarDenied') return <Notice kind="error" text={text} />
  return (
    <Notice kind="warning" text={text}>
      <ActionButton
        mode="contained"
        label={t('calendar.openSystemSettings')}
        onPress={() => linking.openSettings()}
      />
    </Notice>
  )
}
