import { useTranslation } from 'react-i18next'
import { FIRST_YEAR, LAST_YEAR } from '../season'
import { PeriodStepper } from './PeriodStepper'

export const YearStepper = ({ year, onChange }) => {
  const { t } = useTranslation()
  return (
    <PeriodStepper
      title={String(year)}
      previous={{
        label: t('common.previousYear'),
        disabled: year <= FIRST_YEAR,
        onPress: () => onChange(year - 1),
      }}
      next={{
        label: t('common.nextYear'),
        disabled: year >= LAST_YEAR,
        onPress: () => onChange(year + 1),
      }}
    />
  )
}
