import { useState } from 'react'
import { Keyboard } from 'react-native'

/**
 * Tracks the panel over the pages. The user requests 'outline' or 'search'; the visible `panel` is
 * 'outline', 'hits', 'shortcuts', or null when the search has nothing to list.
 */
export function usePanel({ startsInSearch, isSearchable, hasQuery, hasShortcuts }) {
  const [requestedPanel, setRequestedPanel] = useState(startsInSearch ? 'search' : null)

  function resolvePanel() {
    if (requestedPanel !== 'search') return requestedPanel
    if (!isSearchable) return null
    if (hasQuery) return 'hits'
    return hasShortcuts ? 'shortcuts' : null
  }

  return {
    panel: resolvePanel(),
    startSearch: () => setRequestedPanel('search'),

    /** Dismisses the keyboard and requests the panel `name`, or none for null. */
    switchPanel(name) {
      Keyboard.dismiss()
      setRequestedPanel(name)
    },
  }
}
