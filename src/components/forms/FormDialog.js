import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../buttons'
import { DialogFrame } from '../DialogFrame'
import { DiscardDialog } from '../dialogs'
import { useOnce } from '../useOnce'
import { useCheckedForm } from './useCheckedForm'

/** A small form. Its children are fields; `onSave` gets the checked value, once. */
export const FormDialog = ({ title, defaultValues, check, onSave, onClose, children }) => {
  const { t } = useTranslation()
  const form = useCheckedForm(defaultValues, check)
  const [askingToDiscard, setAskingToDiscard] = useState(false)
  const save = useOnce((value) => {
    onSave(value)
    onClose()
  })

  return (
    <>
      <DialogFrame
        title={title}
        onClose={form.formState.isDirty ? () => setAskingToDiscard(true) : onClose}
        actions={
          <ActionButton
            mode="contained"
            label={t('common.save')}
            onPress={form.handleSubmit(save)}
          />
        }
      >
        <FormProvider {...form}>{children}</FormProvider>
      </DialogFrame>
      {askingToDiscard && (
        <DiscardDialog onConfirm={onClose} onClose={() => setAskingToDiscard(false)} />
      )}
    </>
  )
}
