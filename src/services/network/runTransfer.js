import { Refusal } from '../../season'

const TIMEOUT_SECONDS = 15

/**
 * Runs `transfer({ signal, abort, restartTimeout })`. Rejects with `timeoutCode` after the timeout,
 * and with `transferCancelled` on `cancelSignal`. Neither waits for `transfer` to settle, because
 * the native side can miss an abort.
 */
export async function runTransfer({ cancelSignal, timeoutCode }, transfer) {
  if (cancelSignal.aborted) throw new Refusal('transferCancelled')

  const controller = new AbortController()
  let timeoutId
  let rejectAborted
  const aborted = new Promise((_, reject) => {
    rejectAborted = reject
  })

  function abort(error) {
    rejectAborted(error)
    controller.abort()
  }

  function restartTimeout() {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(
      () => abort(new Refusal(timeoutCode, { seconds: TIMEOUT_SECONDS })),
      TIMEOUT_SECONDS * 1000,
    )
  }

  const handleCancel = () => abort(new Refusal('transferCancelled'))
  cancelSignal.addEventListener('abort', handleCancel)
  restartTimeout()
  try {
    const completed = transfer({ signal: controller.signal, abort, restartTimeout })
    return await Promise.race([aborted, completed])
  } finally {
    clearTimeout(timeoutId)
    cancelSignal.removeEventListener('abort', handleCancel)
  }
}
