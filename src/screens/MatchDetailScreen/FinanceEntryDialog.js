import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { FormDialog } from '../../components'
import { useFormats } from '../../i18n'
import { saveFinanceEntry, selectSettings, selectToday } from '../../redux'
import { checkFinanceForm, DEFAULT_CURRENCY } from '../../season'
import { FinanceFields } from './FinanceFields'

export const FinanceEntryDialog = ({ match, entries, entry, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const today = useSelector(selectToday)
  const { mileageRate } = useSelector(selectSettings)
  const matchCurrency = entries.find(({ id }) => id !== entry?.id)?.currency

  const defaultValues = {
    kind: entry?.kind ?? 'Expense',
    category: entry?.category ?? 'Travel',
    amount: entry ? formats.editableAmount(entry.amount) : '',
    currency: entry?.currency ?? matchCurrency ?? DEFAULT_CURRENCY,
    distance: entry?.mileage ? formats.editableNumber(entry.mileage.distance) : '',
    rate: formats.editableAmount(entry?.mileage?.rate ?? mileageRate),
    text: entry?.text ?? '',
    date: formats.numericDate(entry?.date ?? today),
  }

  return (
    <FormDialog
      title={entry ? t('finances.edit') : t('finances.add')}
      defaultValues={defaultValues}
      check={(typed) => checkFinanceForm(typed, { matchCurrency, dayFirst: formats.dayFirst })}
      onSave={(input) => dispatch(saveFinanceEntry(match.id, input, entry?.id))}
      onClose={onClose}
    >
      <FinanceFields isNew={!entry} />
    </FormDialog>
  )
}
