import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import {
  ActionButton,
  EmptyState,
  RowList,
  Screen,
  ScreenAction,
  useServices,
} from '../../components'
import { usePdfPicker } from '../../components/usePdfPicker'
import { selectRulebooksByTitle } from '../../redux/RulebooksSlice'
import { addRulebook } from '../../redux/rulebookThunks'
import { titleFromFileName } from '../../season/rulebookInput'
import { RulebookDialog } from './RulebookDialog'
import { RulebookRow } from './RulebookRow'
import { UnlistedPdf } from './UnlistedPdf'
import { useOutcome } from './useOutcome'

export const RulebooksScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tellOutcome = useOutcome()
  const { rulebookFiles } = useServices()
  const { pickPdf, pickerDialog } = usePdfPicker()
  const rulebooks = useSelector(selectRulebooksByTitle)
  const [staged, setStaged] = useState(null)

  // Coming back to the tab renders it again, and so looks at the disk again.
  useIsFocused()
  const storedFiles = rulebookFiles.listStored()
  const unlistedFiles = storedFiles.filter((file) => !rulebooks.some(({ id }) => id === file.id))

  const add = { icon: 'plus', onPress: () => pickPdf(setStaged) }
  const load = { icon: 'cloud-download-outline', onPress: () => navigation.navigate('Catalogue') }

  const actions = (
    <>
      {rulebooks.length > 0 && (
        <ScreenAction
          icon="magnify"
          label={t('searchAll.title')}
          onPress={() => navigation.navigate('SearchAll')}
        />
      )}
      <ScreenAction label={t('rulebooks.load')} {...load} />
      <ScreenAction label={t('rulebooks.add')} {...add} />
    </>
  )

  const emptyState = (
    <EmptyState
      icon="book-open-variant-outline"
      title={t('rulebooks.emptyTitle')}
      text={t('rulebooks.emptyText')}
    >
      <ActionButton mode="contained" label={t('rulebooks.chooseFile')} {...add} />
      <ActionButton mode="outlined" label={t('rulebooks.pickFromCatalogue')} {...load} />
    </EmptyState>
  )

  return (
    <Screen title={t('tabs.Rulebooks')} actions={actions}>
      <RowList
        data={rulebooks}
        renderItem={({ item }) => (
          <RulebookRow rulebook={item} isMissing={!storedFiles.some(({ id }) => id === item.id)} />
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <>
            {unlistedFiles.map((file) => (
              <UnlistedPdf key={file.id} stored={file} />
            ))}
          </>
        }
      />
      {pickerDialog}
      {staged && (
        <RulebookDialog
          title={t('rulebooks.newTitle')}
          rulebook={{ title: titleFromFileName(staged.name) }}
          onSave={(details) => tellOutcome(dispatch(addRulebook(staged.file, details)))}
          onCancel={() => rulebookFiles.discard(staged.file)}
          onClose={() => setStaged(null)}
        />
      )}
    </Screen>
  )
}
