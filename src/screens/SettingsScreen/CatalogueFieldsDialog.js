import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { Caption, FormDialog, TextField } from '../../components'
import { selectSettings, settingsChanged } from '../../redux'
import { CATALOGUE_FIELDS, catalogueFieldsSchema, checkTyped } from '../../season'

export const CatalogueFieldsDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const savedKeys = useSelector(selectSettings).catalogueFields

  return (
    <FormDialog
      title={t('sources.fieldNames')}
      defaultValues={Object.fromEntries(
        CATALOGUE_FIELDS.map((field) => [field, savedKeys[field] ?? '']),
      )}
      check={(formValues) => checkTyped(catalogueFieldsSchema, formValues)}
      onSave={(catalogueFields) => dispatch(settingsChanged({ catalogueFields }))}
      onClose={onClose}
    >
      <Caption>{t('sources.fieldNamesHint')}</Caption>
      {CATALOGUE_FIELDS.map((field) => (
        <TextField
          key={field}
          name={field}
          label={t(`sources.fields.${field}`)}
          placeholder={field}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </FormDialog>
  )
}
