import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'
import { problemOf } from '../../season'
import { useServices } from '../services'

/**
 * Dispatches `fetchThunk(url, signal)` on `startFetch`, and aborts it on unmount. `status` is
 * idle, loading, failed (with `error`) or loaded (with `result`). A cancelled fetch is idle again.
 */
export function useSourceFetch({ fetchThunk, url, fetchOnMount }) {
  const dispatch = useDispatch()
  const { network } = useServices()
  const [state, setState] = useState({ status: fetchOnMount ? 'loading' : 'idle' })
  const controllerRef = useRef(null)

  async function fetchNextState(signal) {
    try {
      return { status: 'loaded', result: await dispatch(fetchThunk(url, signal)) }
    } catch (error) {
      return signal.aborted ? { status: 'idle' } : { status: 'failed', error: problemOf(error) }
    }
  }

  async function runFetch() {
    controllerRef.current = new AbortController()
    const nextState = await fetchNextState(controllerRef.current.signal)
    controllerRef.current = null
    setState(nextState)
  }

  function startFetch() {
    if (controllerRef.current) return
    setState({ status: 'loading' })
    runFetch()
  }

  /** Saves the user from confirming a fetch that cannot succeed. */
  async function reportIfOffline() {
    const isOffline = await network.isOffline()
    if (isOffline && !controllerRef.current)
      setState({ status: 'failed', error: { code: 'offline' } })
  }

  const handleMount = useEffectEvent(fetchOnMount ? runFetch : reportIfOffline)

  useEffect(() => {
    handleMount()
    return () => controllerRef.current?.abort()
  }, [])

  return { ...state, startFetch, cancelFetch: () => controllerRef.current?.abort() }
}
