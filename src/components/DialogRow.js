import { useState } from 'react'
import { SettingsRow } from './rows'

/** A settings row that opens `Dialog`, a component that takes `onClose`. */
export const DialogRow = ({ Dialog, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <SettingsRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && <Dialog onClose={() => setIsOpen(false)} />}
    </>
  )
}
