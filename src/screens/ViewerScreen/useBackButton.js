import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While there is an `onBack`, Android's back button calls it and the screen stays. */
export function useBackButton(onBack) {
  const handle = useEffectEvent(() => {
    if (onBack) onBack()
    return Boolean(onBack)
  })

  // Subscribing once keeps this behind any dialog, which subscribes later and so is asked first.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle())
    return () => subscription.remove()
  }, [])
}
