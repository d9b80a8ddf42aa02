import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import {
  ActionButton,
  EmptyState,
  Screen,
  ScrollBody,
  useOnce,
  usePdfPicker,
} from '../../components'
import { useProblemText } from '../../i18n'
import { attachRulebookFile } from '../../redux'
import { problemOf, unreadable } from '../../season'
import { PromptDialog } from './PromptDialog'

const PasswordPrompt = ({ cause, onRetry }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <PromptDialog
      title={t('viewer.lockedTitle')}
      label={t('viewer.password')}
      hint={t('problems.passwordNeeded')}
      initialError={cause.code === 'passwordWrong' ? cause : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="off"
      confirmLabel={t('viewer.open')}
      parseInput={(value) => (value ? { value } : unreadable('required'))}
      onConfirm={onRetry}
      onClose={useOnce(() => navigation.goBack())}
    />
  )
}

const FileError = ({ rulebookId, cause, onRetry }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formatError = useProblemText()
  const { pickPdf, pickerDialog } = usePdfPicker()

  async function attachFile({ file }) {
    await dispatch(attachRulebookFile(rulebookId, file))
    onRetry()
  }

  // Only a file that is known to be missing or damaged may be replaced.
  const action =
    cause.code === 'unexpected'
      ? { label: t('common.retry'), onPress: onRetry }
      : {
          label: t('rulebooks.attachFile'),
          icon: 'file-plus-outline',
          onPress: () => pickPdf(attachFile),
        }

  return (
    <ScrollBody>
      <EmptyState
        icon="file-alert-outline"
        title={cause.code === 'pdfMissing' ? t('viewer.missingTitle') : t('viewer.unopenedTitle')}
        text={formatError(cause)}
      >
        <ActionButton mode="contained" {...action} />
      </EmptyState>
      {pickerDialog}
    </ScrollBody>
  )
}

/** Shows why a book did not open, and asks for its password or its file. */
export const BookError = ({ rulebook, error, onRetry }) => {
  const cause = problemOf(error)
  return (
    <Screen back title={rulebook.title}>
      {cause.code.startsWith('password') ? (
        <PasswordPrompt cause={cause} onRetry={onRetry} />
      ) : (
        <FileError rulebookId={rulebook.id} cause={cause} onRetry={onRetry} />
      )}
    </Screen>
  )
}
