import { useEffect, useRef } from 'react'
import { shallowEqual, useStore } from 'react-redux'
import { keepDailyCopy, saveNow } from '../redux'
import { useAppState } from './useAppState'

const QUIET_MS = 5000
// Well inside one frame, so that taps and scrolling stay smooth.
const SLICE_IN_FRONT_MS = 4
// Android stops timers in the background, and nobody is tapping there.
const SLICE_BEHIND_MS = 1000

/** Saves when the app leaves the front, and keeps the day's safety copy up to date. */
export function useSafekeeping() {
  const store = useStore()
  const lastCopied = useRef(store.getState())

  useEffect(() => {
    const closing = new AbortController()
    const pace = { sliceMs: SLICE_IN_FRONT_MS, signal: closing.signal }
    let timer
    function copyOnceQuiet() {
      clearTimeout(timer)
      timer = setTimeout(() => store.dispatch(keepDailyCopy(pace)), QUIET_MS)
    }

    copyOnceQuiet()
    const unsubscribe = store.subscribe(copyOnceQuiet)
    return () => {
      unsubscribe()
      clearTimeout(timer)
      closing.abort()
    }
  }, [store])

  useAppState(async (inFront) => {
    await store.dispatch(saveNow())
    if (inFront || shallowEqual(lastCopied.current, store.getState())) return
    lastCopied.current = store.getState()
    store.dispatch(keepDailyCopy({ refresh: true, sliceMs: SLICE_BEHIND_MS }))
  })
}
