import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateField } from '../../components'

export const DateFields = ({ match }) => {
  const { t } = useTranslation()
  const { setValue } = useFormContext()
  const [endFollowsStart, setEndFollowsStart] = useState(match?.startDate === match?.endDate)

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
    </>
  )
}
