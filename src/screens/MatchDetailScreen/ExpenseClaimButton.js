import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, useDataTask, useServices } from '../../components'
import { buildExpenseClaimReport } from '../../formats'
import { useFormats } from '../../i18n'
import { selectFinanceEntries, selectSettings } from '../../redux'

export const ExpenseClaimButton = ({ match }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { reports } = useServices()
  const entries = useSelector((state) => selectFinanceEntries(state, match.id))
  const officer = useSelector(selectSettings)
  const [shareClaim, isSharing] = useDataTask(() =>
    reports.sharePdf(buildExpenseClaimReport({ match, entries, officer }, { t, formats })),
  )

  return (
    <ActionButton
      icon="file-pdf-box"
      label={isSharing ? t('reports.preparing') : t('expenseClaim.title')}
      disabled={isSharing}
      onPress={shareClaim}
    />
  )
}
