import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProblemText } from '../i18n'
import { problemOf } from '../season'
import { DialogFrame } from './DialogFrame'
import { ConfirmDialog } from './dialogs'
import { useServices } from './services'
import { WaitLine } from './WaitLine'

/**
 * `pickPdf(onStaged)` has the user choose a PDF, checks it and hands on `{ name, file }`.
 * Render `pickerDialog`, which shows the wait and any refusal.
 */
export function usePdfPicker() {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const { rulebookFiles } = useServices()
  const [pickerDialog, show] = useState(null)
  const close = () => show(null)

  async function pickPdf(onStaged) {
    let isCancelled = false

    function cancel() {
      isCancelled = true
      close()
    }

    try {
      const staged = await rulebookFiles.pick((name) =>
        show(
          <DialogFrame title={name} onClose={cancel}>
            <WaitLine text={t('rulebooks.checking')} />
          </DialogFrame>,
        ),
      )
      if (!staged) return
      if (isCancelled) return rulebookFiles.discard(staged.file)
      close()
      await onStaged(staged)
    } catch (error) {
      if (isCancelled) return
      show(
        <ConfirmDialog
          title={t('rulebooks.refused')}
          text={problemText(problemOf(error))}
          closeLabel={t('common.close')}
          confirmLabel={t('rulebooks.chooseAgain')}
          onConfirm={() => pickPdf(onStaged)}
          onClose={close}
        />,
      )
    }
  }

  return { pickPdf, pickerDialog }
}
