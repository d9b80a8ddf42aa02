import { useEffect, useState } from 'react'
import { ActionButton } from '../buttons'

const DOUBLE_TAP_INTERVAL_MS = 400

/** For a button that appears where another was just tapped. It ignores the rest of a double tap. */
export const DelayedButton = (buttonProps) => {
  const [isDisabled, setIsDisabled] = useState(true)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return <ActionButton disabled={isDisabled} {...buttonProps} />
}
