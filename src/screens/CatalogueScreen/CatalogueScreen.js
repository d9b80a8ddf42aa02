import { useTranslation } from 'react-i18next'
import { Screen, SourceLoader } from '../../components'
import { fetchCatalogue } from '../../redux'
import { CatalogueList } from './CatalogueList'

/** Fetches on mount, because the tap on "Load federation rulebooks" is the user's request. */
export const CatalogueScreen = () => {
  const { t } = useTranslation()
  return (
    <Screen back title={t('catalogue.title')}>
      <SourceLoader
        fetchOnMount
        settingName="rulebookCatalogUrl"
        fetchThunk={fetchCatalogue}
        renderResult={(catalogue, host) => <CatalogueList {...catalogue} host={host} />}
      />
    </Screen>
  )
}
