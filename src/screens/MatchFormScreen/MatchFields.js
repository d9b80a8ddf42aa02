import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { ChoiceField, NumberField, TextField } from '../../components'
import { useFormats } from '../../i18n'
import { selectSettings } from '../../redux'
import { allowedStatuses, MATCH_TYPES, STATUSES } from '../../season'
import { DateFields } from './DateFields'
import { FormClashNotice } from './FormClashNotice'
import { PlaceFields } from './PlaceFields'
import { RecordFields } from './RecordFields'
import { RulebookField } from './RulebookField'

export const MatchFields = ({ match }) => {
  const { t } = useTranslation()
  const { statusMarks } = useTheme()
  const formats = useFormats()
  const { setValue } = useFormContext()
  const { pointsByType } = useSelector(selectSettings)
  const [pointsFollowType, setPointsFollowType] = useState(!match)
  const allowed = allowedStatuses(match?.status)

  return (
    <>
      <TextField name="name" label={t('matchForm.name')} autoCapitalize="words" />
      <ChoiceField
        name="matchType"
        label={t('matchForm.matchType')}
        values={MATCH_TYPES}
        chipOf={(type) => ({ label: t(`matchTypes.${type}`) })}
        onEdit={(type) =>
          pointsFollowType && setValue('roPoints', formats.number(pointsByType[type]))
        }
      />
      <PlaceFields />
      <DateFields match={match} />
      <ChoiceField
        name="status"
        label={t('matchForm.status')}
        hint={t(`statusHints.${match?.status ?? 'new'}`)}
        values={STATUSES}
        chipOf={(status) => ({
          label: t(`statuses.${status}`),
          mark: statusMarks[status],
          disabled: !allowed.includes(status),
        })}
      />
      <FormClashNotice match={match} />
      <NumberField
        name="roPoints"
        label={t('matchForm.roPoints')}
        hint={t('matchForm.roPointsHint')}
        onEdit={() => setPointsFollowType(false)}
      />
      <TextField name="notes" label={t('matchForm.notes')} multiline />
      <RulebookField />
      <RecordFields />
    </>
  )
}
