import { useEffect } from 'react'
import { useForm } from 'react-hook-form'

function toResolverResult({ value = {}, problems = {} }) {
  const errors = Object.entries(problems).map(([field, problem]) => [
    field,
    { type: problem.code, problem },
  ])
  return { values: value, errors: Object.fromEntries(errors) }
}

/** A form whose rules are a pure `check(typed)` that gives `{ value }` or `{ problems }`. */
export function useCheckedForm(defaultValues, check) {
  const form = useForm({ defaultValues, resolver: (typed) => toResolverResult(check(typed)) })
  const { subscribe, trigger } = form
  const { isSubmitted } = form.formState

  // One field can cure another's problem, so after a refused save each change checks them all.
  useEffect(() => {
    if (!isSubmitted) return undefined
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && trigger(),
    })
  }, [isSubmitted, subscribe, trigger])

  return form
}
