import { useCallback, useState } from 'react'

/** Returns the Set of selected `keys`, and a stable `setSelected(changedKeys, isSelected)`. */
export function useSelection() {
  const [keys, setKeys] = useState(() => new Set())

  const setSelected = useCallback((changedKeys, isSelected) => {
    setKeys((previousKeys) => {
      const nextKeys = new Set(previousKeys)
      for (const key of changedKeys) {
        if (isSelected) nextKeys.add(key)
        else nextKeys.delete(key)
      }
      return nextKeys
    })
  }, [])

  return { keys, setSelected }
}
