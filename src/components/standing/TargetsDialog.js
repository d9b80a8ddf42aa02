import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useFormats } from '../../i18n'
import { selectStandingTargets, settingsChanged } from '../../redux'
import { checkTargetsForm, readNumber, WINDOW_YEAR_COUNT } from '../../season'
import { layout } from '../../theme'
import { Caption } from '../Caption'
import { FormDialog } from '../forms/FormDialog'
import { NumberField } from '../forms/TextField'
import { formatTargets } from './summaries'

/** `totalField` and `nationalField` are the props of the two inputs. */
const TargetFieldPair = ({ title, totalField, nationalField }) => {
  const { t } = useTranslation()
  const renderField = (label, fieldProps) => (
    <NumberField
      label={label}
      aria-label={`${title}: ${label}`}
      style={layout.fill}
      {...fieldProps}
    />
  )

  return (
    <View>
      <Caption variant="titleSmall" tone="onSurface">
        {title}
      </Caption>
      <View style={layout.pair}>
        {renderField(t('standing.points'), totalField)}
        {renderField(t('reports.national'), nationalField)}
      </View>
    </View>
  )
}

/** Window targets that are four times the yearly ones follow them until they are edited. */
const TargetFields = ({ targets }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { setValue } = useFormContext()
  const [isWindowLinked, setIsWindowLinked] = useState(
    targets.windowTotal === targets.yearTotal * WINDOW_YEAR_COUNT &&
      targets.windowNational === targets.yearNational * WINDOW_YEAR_COUNT,
  )
  const unlinkWindow = () => setIsWindowLinked(false)

  function updateWindowField(fieldName, yearTargetText) {
    const { value, problem } = readNumber(yearTargetText)
    if (isWindowLinked && !problem) {
      setValue(fieldName, formats.editableNumber(value * WINDOW_YEAR_COUNT))
    }
  }

  return (
    <>
      <TargetFieldPair
        title={t('targets.perYear')}
        totalField={{ name: 'yearTotal', onEdit: (text) => updateWindowField('windowTotal', text) }}
        nationalField={{
          name: 'yearNational',
          onEdit: (text) => updateWindowField('windowNational', text),
        }}
      />
      <TargetFieldPair
        title={t('targets.perWindow')}
        totalField={{ name: 'windowTotal', onEdit: unlinkWindow }}
        nationalField={{ name: 'windowNational', onEdit: unlinkWindow }}
      />
    </>
  )
}

export const TargetsDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const targets = useSelector(selectStandingTargets)

  return (
    <FormDialog
      title={t('targets.title')}
      defaultValues={formatTargets(targets, formats)}
      check={checkTargetsForm}
      onSave={(standingTargets) => dispatch(settingsChanged({ standingTargets }))}
      onClose={onClose}
    >
      <Caption>{t('targets.hint')}</Caption>
      <TargetFields targets={targets} />
      <Caption variant="bodySmall">{t('targets.windowHint')}</Caption>
    </FormDialog>
  )
}
