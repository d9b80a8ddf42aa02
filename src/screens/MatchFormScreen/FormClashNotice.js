import { useFormContext, useWatch } from 'react-hook-form'
import { ClashNotice } from '../../components'
import { useFormats } from '../../i18n'
import { readDate } from '../../season'

export const FormClashNotice = ({ match }) => {
  const { dayFirst } = useFormats()
  const { isSubmitSuccessful } = useFormContext().formState
  const [status, ...dateInputs] = useWatch({ name: ['status', 'startDate', 'endDate'] })
  const [startDate, endDate] = dateInputs.map((input) => readDate(input, dayFirst).value)

  const hasValidDates = startDate <= endDate
  // During the closing transition, a match that was just created would clash with itself.
  const isJustCreated = !match && isSubmitSuccessful
  if (!hasValidDates || isJustCreated) return null

  return <ClashNotice match={{ id: match?.id, status, startDate, endDate }} />
}
