import { useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { SettingsRow } from '../../components'
import { selectSettings } from '../../redux'
import { joinPresent } from '../../text'
import { CatalogueFieldsDialog } from './CatalogueFieldsDialog'
import { SourceUrlDialog } from './SourceUrlDialog'

/** The open dialog is the route parameter `editedSetting`, so that other screens can link to it. */
const SourceRow = ({ settingName, Dialog, ...rowProps }) => {
  const navigation = useNavigation()
  const isDialogOpen = useRoute().params?.editedSetting === settingName
  const openDialog = () => navigation.setParams({ editedSetting: settingName })
  const closeDialog = () => navigation.setParams({ editedSetting: undefined })

  return (
    <>
      <SettingsRow onPress={openDialog} {...rowProps} />
      {isDialogOpen && <Dialog settingName={settingName} onClose={closeDialog} />}
    </>
  )
}

const SourceUrlRow = ({ settingName, icon }) => {
  const { t } = useTranslation()
  const url = useSelector((state) => selectSettings(state)[settingName])
  return (
    <SourceRow
      settingName={settingName}
      Dialog={SourceUrlDialog}
      icon={icon}
      title={t(`sources.${settingName}.title`)}
      description={url ?? t('sources.notSet')}
    />
  )
}

export const SourceRows = () => {
  const { t } = useTranslation()
  const { catalogueFields } = useSelector(selectSettings)

  return (
    <>
      <SourceUrlRow settingName="matchSourceUrl" icon="cloud-download-outline" />
      <SourceUrlRow settingName="rulebookCatalogUrl" icon="book-arrow-down-outline" />
      <SourceRow
        settingName="catalogueFields"
        Dialog={CatalogueFieldsDialog}
        icon="form-textbox"
        title={t('sources.fieldNames')}
        description={joinPresent(Object.values(catalogueFields)) || t('sources.defaultFieldNames')}
      />
    </>
  )
}
