import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { Caption, FormDialog, TextField, useAnnounce } from '../../components'
import { selectSettings, settingsChanged } from '../../redux'
import { checkSourceUrlForm } from '../../season'

const SCREENS_BY_SETTING = { matchSourceUrl: 'OnlineImport', rulebookCatalogUrl: 'Catalogue' }

export const SourceUrlDialog = ({ settingName, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const announce = useAnnounce()
  const savedUrl = useSelector((state) => selectSettings(state)[settingName])

  function saveUrl({ url }) {
    dispatch(settingsChanged({ [settingName]: url }))
    if (!url) return
    announce(t('sources.urlSaved'), {
      label: t(`sources.${settingName}.open`),
      onPress: () => navigation.navigate(SCREENS_BY_SETTING[settingName]),
    })
  }

  return (
    <FormDialog
      title={t(`sources.${settingName}.title`)}
      defaultValues={{ url: savedUrl ?? '' }}
      check={checkSourceUrlForm}
      onSave={saveUrl}
      onClose={onClose}
    >
      <Caption>{t(`sources.${settingName}.explanation`)}</Caption>
      <TextField
        name="url"
        label={t('sources.url')}
        hint={t('sources.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  )
}
