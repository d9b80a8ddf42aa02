import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls `onChange(inFront)` when the app comes to the front or leaves it. */
export function useAppState(onChange) {
  const notify = useEffectEvent((state) => onChange(state === 'active'))
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => notify(state))
    return () => subscription.remove()
  }, [])
}
