// Suits work that the user is waiting for: taps still get an answer within 100 ms.
const DEFAULT_SLICE_MS = 60

/**
 * Runs the generator `steps` to its return value, and yields to the event loop every `sliceMs`.
 * `onProgress` gets the last yielded value of each slice. Rejects once `signal` is aborted.
 */
export async function runInSlices(steps, { sliceMs = DEFAULT_SLICE_MS, signal, onProgress } = {}) {
  let sliceStart = performance.now()
  for (;;) {
    if (signal?.aborted) throw new Error('Cancelled')
    const { done, value } = steps.next()
    if (done) return value
    if (performance.now() - sliceStart >= sliceMs) {
      onProgress?.(value)
      await new Promise((resolve) => setTimeout(resolve))
      sliceStart = performance.now()
    }
  }
}
