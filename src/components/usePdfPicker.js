import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProblemText } from '../i18n'
import { problemOf } from '../season'
import { DialogFrame } from './DialogFrame'
import { ConfirmDialog } from './dialogs'
import { useServices } from './services'
import { WaitLine } from './WaitLine'

/**
 * `pickPdf(onStaged)` opens the picker, validates the file and calls `onStaged({ name, file })`.
 * The caller renders `pickerDialog`, which shows the progress and any error.
 */
export function usePdfPicker() {
  const { t } = useTranslation()
  const formatError = useProblemText()
  const { rulebookFiles } = useServices()
  const [pickerDialog, setPickerDialog] = useState(null)
  const closeDialog = () => setPickerDialog(null)

  async function pickPdf(onStaged) {
    let isCancelled = false

    function cancelValidation() {
      isCancelled = true
      closeDialog()
    }

    try {
      const stagedPdf = await rulebookFiles.pickPdf((name) =>
        setPickerDialog(
          <DialogFrame title={name} onClose={cancelValidation}>
            <WaitLine text={t('rulebooks.checking')} />
          </DialogFrame>,
        ),
      )
      if (!stagedPdf) return
      if (isCancelled) return rulebookFiles.discardStagedPdf(stagedPdf.file)
      closeDialog()
      await onStaged(stagedPdf)
    } catch (error) {
      if (isCancelled) return
      setPickerDialog(
        <ConfirmDialog
          title={t('rulebooks.refused')}
          text={formatError(problemOf(error))}
          closeLabel={t('common.close')}
          confirmLabel={t('rulebooks.chooseAgain')}
          onConfirm={() => pickPdf(onStaged)}
          onClose={closeDialog}
        />,
      )
    }
  }

  return { pickPdf, pickerDialog }
}
