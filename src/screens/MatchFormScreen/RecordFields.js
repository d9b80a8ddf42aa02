import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceField, Fold, TextField } from '../../components'
import { OFFICER_FUNCTIONS } from '../../season'
import { joinPresent } from '../../text'
import { layout } from '../../theme'

/** What only the work record needs, folded away so that adding a match stays quick. */
export const RecordFields = () => {
  const { t } = useTranslation()
  const { errors } = useFormState({ name: 'discipline' })
  const [discipline, officerFunction] = useWatch({ name: ['discipline', 'officerFunction'] })
  const summary = joinPresent([
    discipline.trim(),
    officerFunction && t(`functions.${officerFunction}`),
  ])

  return (
    <Fold
      icon="card-account-details-outline"
      title={t('matchForm.recordFields')}
      description={summary || t('matchForm.recordFieldsHint')}
      forcedOpen={Boolean(errors.discipline)}
      style={layout.flush}
    >
      <TextField name="discipline" label={t('matchForm.discipline')} />
      <ChoiceField
        optional
        name="officerFunction"
        label={t('matchForm.officerFunction')}
        values={OFFICER_FUNCTIONS}
        chipOf={(value) => ({ label: t(`functions.${value}`) })}
      />
    </Fold>
  )
}
