import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { ActionButton, EmptyState, Screen, ScrollBody, useOnce } from '../../components'
import { usePdfPicker } from '../../components/usePdfPicker'
import { useProblemText } from '../../i18n'
import { attachRulebookFile } from '../../redux/rulebookThunks'
import { unreadable } from '../../season'
import { PromptDialog } from './PromptDialog'

const PasswordPrompt = ({ problem, onTryAgain }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <PromptDialog
      title={t('viewer.lockedTitle')}
      label={t('viewer.password')}
      hint={t('problems.passwordNeeded')}
      problem={problem.code === 'passwordWrong' ? problem : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="off"
      confirmLabel={t('viewer.open')}
      read={(value) => (value ? { value } : unreadable('required'))}
      onConfirm={onTryAgain}
      onClose={useOnce(() => navigation.goBack())}
    />
  )
}

const FileTrouble = ({ rulebook, problem, onTryAgain }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const problemText = useProblemText()
  const { pickPdf, pickerDialog } = usePdfPicker()

  async function attach({ file }) {
    await dispatch(attachRulebookFile(rulebook.id, file))
    onTryAgain()
  }

  // Only a file that is known to be gone or useless may be replaced.
  const remedy =
    problem.code === 'unexpected'
      ? { label: t('common.retry'), onPress: onTryAgain }
      : {
          label: t('rulebooks.attachFile'),
          icon: 'file-plus-outline',
          onPress: () => pickPdf(attach),
        }

  return (
    <ScrollBody>
      <EmptyState
        icon="file-alert-outline"
        title={problem.code === 'pdfMissing' ? t('viewer.missingTitle') : t('viewer.unopenedTitle')}
        text={problemText(problem)}
      >
        <ActionButton mode="contained" {...remedy} />
      </EmptyState>
      {pickerDialog}
    </ScrollBody>
  )
}

/** Says why a book did not open, and asks for what would open it. */
export const ClosedBook = (props) => (
  <Screen back title={props.rulebook.title}>
    {props.problem.code.startsWith('password') ? (
      <PasswordPrompt {...props} />
    ) : (
      <FileTrouble {...props} />
    )}
  </Screen>
)
