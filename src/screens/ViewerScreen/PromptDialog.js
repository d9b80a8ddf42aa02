import { useEffect } from 'react'
import { FormProvider } from 'react-hook-form'
import { ActionButton, DialogFrame, TextField, useCheckedForm, useOnce } from '../../components'

/** A dialog with one text field. `parseInput(text)` returns `{ value }` or `{ problem }`. */
export const PromptDialog = ({
  title,
  confirmLabel,
  initialError,
  parseInput,
  onConfirm,
  onClose,
  ...fieldProps
}) => {
  const form = useCheckedForm({ input: '' }, ({ input }) => {
    const result = parseInput(input)
    return result.problem ? { problems: { input: result.problem } } : { value: result }
  })
  const submitForm = form.handleSubmit(useOnce(({ value }) => onConfirm(value)))

  const { setError } = form
  useEffect(() => {
    if (initialError) setError('input', { problem: initialError })
  }, [initialError, setError])

  return (
    <DialogFrame
      title={title}
      onClose={onClose}
      actions={<ActionButton mode="contained" label={confirmLabel} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <TextField
          autoFocus
          name="input"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
          {...fieldProps}
        />
      </FormProvider>
    </DialogFrame>
  )
}
