import { useState } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ClashNotice, DateField } from '../../components'
import { useFormats } from '../../i18n'
import { readDate } from '../../season'

export const DateFields = ({ match }) => {
  const { t } = useTranslation()
  const { dayFirst } = useFormats()
  const { setValue, formState } = useFormContext()
  const [endFollowsStart, setEndFollowsStart] = useState(match?.startDate === match?.endDate)
  const [status, ...typedDates] = useWatch({ name: ['status', 'startDate', 'endDate'] })
  const [startDate, endDate] = typedDates.map((text) => readDate(text, dayFirst).value)

  // While the form slides away, a match that was just created would clash with itself.
  const justCreated = !match && formState.isSubmitSuccessful

  return (
    <>
      <DateField
        name="startDate"
        label={t('matchForm.startDate')}
        onEdit={(text) => endFollowsStart && setValue('endDate', text)}
      />
      <DateField
        name="endDate"
        label={t('matchForm.endDate')}
        onEdit={() => setEndFollowsStart(false)}
      />
      {startDate <= endDate && !justCreated && (
        <ClashNotice match={{ id: match?.id, status, startDate, endDate }} />
      )}
    </>
  )
}
