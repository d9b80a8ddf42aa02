import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { ChoiceField, FormDialog, SelectChip, TextField } from '../../components'
import { saveTeamMember, selectColleagues } from '../../redux'
import {
  checkTyped,
  OFFICER_FUNCTIONS,
  suggestColleagues,
  teamMemberInputSchema,
} from '../../season'
import { layout } from '../../theme'

const NameSuggestions = ({ team }) => {
  const { t } = useTranslation()
  const { setValue } = useFormContext()
  const suggestions = suggestColleagues(
    useSelector(selectColleagues),
    useWatch({ name: 'name' }),
    team,
  )
  if (!suggestions.length) return null

  function take(colleague) {
    for (const field of ['name', 'function'])
      setValue(field, colleague[field], { shouldDirty: true, shouldValidate: true })
  }

  return (
    <View role="group" aria-label={t('team.suggestions')} style={layout.wrap}>
      {suggestions.map((colleague) => (
        <SelectChip
          key={colleague.id}
          role="button"
          label={colleague.name}
          onPress={() => take(colleague)}
        />
      ))}
    </View>
  )
}

export const TeamMemberDialog = ({ matchId, team, member, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  return (
    <FormDialog
      title={member ? t('team.edit') : t('team.add')}
      defaultValues={{
        name: member?.name ?? '',
        function: member?.function ?? 'RO',
        note: member?.note ?? '',
      }}
      check={(typed) => checkTyped(teamMemberInputSchema, typed)}
      onSave={(input) => dispatch(saveTeamMember(matchId, input, member?.id))}
      onClose={onClose}
    >
      <TextField name="name" label={t('team.name')} autoCapitalize="words" autoFocus={!member} />
      {!member && <NameSuggestions team={team} />}
      <ChoiceField
        name="function"
        label={t('team.function')}
        values={OFFICER_FUNCTIONS}
        chipOf={(value) => ({ label: t(`functions.${value}`) })}
      />
      <TextField name="note" label={t('team.note')} />
    </FormDialog>
  )
}
