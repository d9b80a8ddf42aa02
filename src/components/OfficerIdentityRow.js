import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { selectSettings, settingsChanged } from '../redux'
import { checkIdentityForm } from '../season'
import { joinPresent } from '../text'
import { Caption } from './Caption'
import { DialogRow } from './DialogRow'
import { FormDialog } from './forms/FormDialog'
import { TextField } from './forms/TextField'

const OfficerIdentityDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { officerName, licenceNumber } = useSelector(selectSettings)

  return (
    <FormDialog
      title={t('officer.title')}
      defaultValues={{ officerName: officerName ?? '', licenceNumber: licenceNumber ?? '' }}
      check={checkIdentityForm}
      onSave={(identity) => dispatch(settingsChanged(identity))}
      onClose={onClose}
    >
      <Caption>{t('officer.hint')}</Caption>
      <TextField name="officerName" label={t('officer.name')} autoCapitalize="words" />
      <TextField name="licenceNumber" label={t('officer.licenceNumber')} autoCorrect={false} />
    </FormDialog>
  )
}

export const OfficerIdentityRow = () => {
  const { t } = useTranslation()
  const { officerName, licenceNumber } = useSelector(selectSettings)

  return (
    <DialogRow
      icon="card-account-details-outline"
      title={t('officer.title')}
      description={joinPresent([officerName, licenceNumber]) || t('officer.unset')}
      Dialog={OfficerIdentityDialog}
    />
  )
}
