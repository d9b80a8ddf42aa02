import { useEffect } from 'react'
import { FormProvider } from 'react-hook-form'
import { ActionButton, DialogFrame, TextField, useCheckedForm, useOnce } from '../../components'

/** Asks for one thing. `read(text)` gives `{ value }` or `{ problem }`; `problem` shows at first. */
export const PromptDialog = ({
  title,
  confirmLabel,
  problem,
  read,
  onConfirm,
  onClose,
  ...field
}) => {
  const form = useCheckedForm({ answer: '' }, (typed) => {
    const answer = read(typed.answer)
    return answer.problem ? { problems: { answer: answer.problem } } : { value: answer }
  })
  const confirm = form.handleSubmit(useOnce(({ value }) => onConfirm(value)))

  const { setError } = form
  useEffect(() => {
    if (problem) setError('answer', { problem })
  }, [problem, setError])

  return (
    <DialogFrame
      title={title}
      onClose={onClose}
      actions={<ActionButton mode="contained" label={confirmLabel} onPress={confirm} />}
    >
      <FormProvider {...form}>
        <TextField
          autoFocus
          name="answer"
          enterKeyHint="go"
          onSubmitEditing={() => confirm()}
          {...field}
        />
      </FormProvider>
    </DialogFrame>
  )
}
