import { useState } from 'react'
import { Glyph } from './Glyph'
import { ListRow } from './rows'

/** A row that shows its children when tapped, or while `forcedOpen`. */
export const Fold = ({ forcedOpen, children, ...row }) => {
  const [open, setOpen] = useState(false)
  if (forcedOpen && !open) setOpen(true)

  return (
    <>
      <ListRow
        aria-expanded={open}
        trailing={<Glyph name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
        {...row}
      />
      {open && children}
    </>
  )
}
