import { useRef } from 'react'

/** Lets only the first call through, so that a double tap acts once. */
export function useOnce(action) {
  const called = useRef(false)
  return (...args) => {
    if (called.current) return
    called.current = true
    action(...args)
  }
}
