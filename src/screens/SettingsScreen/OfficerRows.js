import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import {
  Caption,
  DialogRow,
  formatTargets,
  FormDialog,
  NumberField,
  OfficerIdentityRow,
  SwitchRow,
  TargetsDialog,
} from '../../components'
import { useFormats } from '../../i18n'
import { selectSettings, settingsChanged } from '../../redux'
import { checkMileageRateForm } from '../../season'
import { joinPresent } from '../../text'

const TargetsRow = ({ targets }) => {
  const { t } = useTranslation()
  const targetTexts = formatTargets(targets, useFormats())
  const lines = [
    t('targets.yearSummary', targetTexts),
    targets.windowTotal > 0 && t('targets.windowSummary', targetTexts),
  ]

  return (
    <DialogRow
      icon="bullseye-arrow"
      title={t('targets.title')}
      description={joinPresent(lines, '\n')}
      Dialog={TargetsDialog}
    />
  )
}

const MileageRateDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const { mileageRate } = useSelector(selectSettings)

  return (
    <FormDialog
      title={t('mileageRate.title')}
      defaultValues={{ mileageRate: formats.editableAmount(mileageRate) }}
      check={checkMileageRateForm}
      onSave={(changes) => dispatch(settingsChanged(changes))}
      onClose={onClose}
    >
      <Caption>{t('mileageRate.hint')}</Caption>
      <NumberField name="mileageRate" label={t('finances.rate')} autoFocus />
    </FormDialog>
  )
}

export const OfficerRows = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formats = useFormats()
  const { standingEnabled, standingTargets, mileageRate } = useSelector(selectSettings)

  return (
    <>
      <SwitchRow
        icon="check-decagram-outline"
        title={t('targets.showStanding')}
        description={t('targets.showStandingHint')}
        checked={standingEnabled}
        onChange={(checked) => dispatch(settingsChanged({ standingEnabled: checked }))}
      />
      <Divider />
      {standingEnabled && <TargetsRow targets={standingTargets} />}
      <OfficerIdentityRow />
      <DialogRow
        icon="car-outline"
        title={t('mileageRate.title')}
        value={t('mileageRate.perKilometre', { rate: formats.editableAmount(mileageRate) })}
        Dialog={MileageRateDialog}
      />
    </>
  )
}
