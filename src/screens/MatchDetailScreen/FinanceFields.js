import { useState } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceField, DateField, NumberField, TextField } from '../../components'
import { useFormats } from '../../i18n'
import { checkMileage, FINANCE_CATEGORIES, FINANCE_KINDS, mileageAmount } from '../../season'
import { layout } from '../../theme'

const USUAL_CATEGORY = { Expense: 'Travel', Income: 'Allowance' }

export const FinanceFields = ({ isNew }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { getValues, setValue } = useFormContext()
  const category = useWatch({ name: 'category' })
  const [categoryFollowsKind, setCategoryFollowsKind] = useState(isNew)

  function workOutAmount(change) {
    const typed = { ...getValues(), ...change }
    if (!typed.distance && !getValues('distance')) return
    const { value: mileage } = checkMileage(typed)
    setCategoryFollowsKind(false)
    setValue('amount', mileage ? formats.editableAmount(mileageAmount(mileage)) : '')
  }

  return (
    <>
      <ChoiceField
        name="kind"
        label={t('finances.kind')}
        values={FINANCE_KINDS}
        chipOf={(kind) => ({ label: t(`kinds.${kind}`) })}
        onEdit={(kind) => categoryFollowsKind && setValue('category', USUAL_CATEGORY[kind])}
      />
      <View style={layout.pair}>
        <NumberField
          name="amount"
          label={t('finances.amount')}
          onEdit={() => setValue('distance', '')}
          style={layout.fill}
        />
        <TextField
          name="currency"
          label={t('finances.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          style={layout.fill}
        />
      </View>
      <ChoiceField
        name="category"
        label={t('finances.category')}
        values={FINANCE_CATEGORIES}
        chipOf={(value) => ({ label: t(`categories.${value}`) })}
        onEdit={() => setCategoryFollowsKind(false)}
      />
      {category === 'Travel' && (
        <View style={layout.pair}>
          <NumberField
            name="distance"
            label={t('finances.distance')}
            hint={t('finances.distanceHint')}
            onEdit={(distance) => workOutAmount({ distance })}
            style={layout.fill}
          />
          <NumberField
            name="rate"
            label={t('finances.rate')}
            onEdit={(rate) => workOutAmount({ rate })}
            style={layout.fill}
          />
        </View>
      )}
      <TextField name="text" label={t('finances.text')} />
      <DateField name="date" label={t('finances.date')} />
    </>
  )
}
