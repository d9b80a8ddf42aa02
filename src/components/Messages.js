import { createContext, useCallback, useContext, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { layout, TOUCH_SIZE } from '../theme'
import { useKeyboardHeight } from './useKeyboardHeight'

const AnnounceContext = createContext()
const MessageContext = createContext()

/** Returns `announce(text, action)`. An action is `{ label, onPress }`. */
export function useAnnounce() {
  return useContext(AnnounceContext)
}

export const MessageProvider = ({ children }) => {
  const [message, setMessage] = useState({ number: 0 })
  const announce = useCallback(
    (text, action) => setMessage(({ number }) => ({ number: number + 1, text, action })),
    [],
  )

  // Paper dismisses after an action, and that must not hide a message that the action announced.
  const dismiss = () =>
    setMessage((latest) => (latest === message ? { number: latest.number } : latest))

  return (
    <AnnounceContext value={announce}>
      <MessageContext value={{ ...message, dismiss }}>{children}</MessageContext>
    </AnnounceContext>
  )
}

export const MessageBar = ({ bottom }) => {
  const { number, text, action, dismiss } = useContext(MessageContext)
  const keyboardHeight = useKeyboardHeight()
  if (!text) return null

  return (
    <Snackbar
      key={number}
      visible
      duration={action ? 8000 : 5000}
      action={action && { ...action, contentStyle: styles.action }}
      onDismiss={dismiss}
      wrapperStyle={[layout.column, { bottom: Math.max(bottom, keyboardHeight) }]}
    >
      {text}
    </Snackbar>
  )
}

const styles = StyleSheet.create({ action: { minHeight: TOUCH_SIZE } })
