import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import {
  ActionButton,
  EmptyState,
  RowList,
  Screen,
  ScreenAction,
  usePdfPicker,
  useServices,
} from '../../components'
import { addRulebook, selectRulebooksByTitle } from '../../redux'
import { deriveTitle } from '../../season'
import { RulebookDialog } from './RulebookDialog'
import { RulebookRow } from './RulebookRow'
import { UnlistedPdf } from './UnlistedPdf'
import { useAnnounceResult } from './useAnnounceResult'
import { useStoredPdfs } from './useStoredPdfs'

export const RulebooksScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const announceResult = useAnnounceResult()
  const { rulebookFiles } = useServices()
  const { pickPdf, pickerDialog } = usePdfPicker()
  const rulebooks = useSelector(selectRulebooksByTitle)
  const [stagedPdf, setStagedPdf] = useState(null)
  const { storedPdfs, refreshPdfs } = useStoredPdfs()
  const unlistedPdfs = storedPdfs.filter((pdf) => !rulebooks.some(({ id }) => id === pdf.id))

  const addProps = { icon: 'plus', onPress: () => pickPdf(setStagedPdf) }
  const catalogueProps = {
    icon: 'cloud-download-outline',
    onPress: () => navigation.navigate('Catalogue'),
  }

  const actions = (
    <>
      {rulebooks.length > 0 && (
        <ScreenAction
          icon="magnify"
          label={t('searchAll.title')}
          onPress={() => navigation.navigate('SearchAll')}
        />
      )}
      <ScreenAction label={t('rulebooks.load')} {...catalogueProps} />
      <ScreenAction label={t('rulebooks.add')} {...addProps} />
    </>
  )

  const emptyState = (
    <EmptyState
      icon="book-open-variant-outline"
      title={t('rulebooks.emptyTitle')}
      text={t('rulebooks.emptyText')}
    >
      <ActionButton mode="contained" label={t('rulebooks.chooseFile')} {...addProps} />
      <ActionButton mode="outlined" label={t('rulebooks.pickFromCatalogue')} {...catalogueProps} />
    </EmptyState>
  )

  return (
    <Screen title={t('tabs.Rulebooks')} actions={actions}>
      <RowList
        data={rulebooks}
        renderItem={({ item }) => (
          <RulebookRow
            rulebook={item}
            isMissing={!storedPdfs.some(({ id }) => id === item.id)}
            onFileAttached={refreshPdfs}
          />
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <>
            {unlistedPdfs.map((pdf) => (
              <UnlistedPdf key={pdf.id} storedPdf={pdf} onDeleted={refreshPdfs} />
            ))}
          </>
        }
      />
      {pickerDialog}
      {stagedPdf && (
        <RulebookDialog
          title={t('rulebooks.newTitle')}
          rulebook={{ title: deriveTitle(stagedPdf.name) }}
          onSave={(details) => announceResult(dispatch(addRulebook(stagedPdf.file, details)))}
          onCancel={() => rulebookFiles.discardStagedPdf(stagedPdf.file)}
          onClose={() => setStagedPdf(null)}
        />
      )}
    </Screen>
  )
}
