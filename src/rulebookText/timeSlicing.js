const TIME_SLICE_MS = 10
const ITEMS_PER_CHECK = 100

/** Returns `yieldIfDue`, which long tasks await often. It yields to the event loop every 10 ms. */
export function createYielder() {
  let nextTick = null
  let sliceStartTime

  return function yieldIfDue() {
    if (!nextTick) {
      sliceStartTime = performance.now()
      // Scheduled at the start of the slice, so the timer's minimum delay overlaps the work.
      nextTick = new Promise((resolve) => setTimeout(resolve)).then(() => {
        nextTick = null
      })
    }
    return performance.now() - sliceStartTime < TIME_SLICE_MS ? undefined : nextTick
  }
}

export async function forEachYielding(items, yieldIfDue, callback) {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_CHECK === 0) await yieldIfDue()
    callback(items[index], index)
  }
}
