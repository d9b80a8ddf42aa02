import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch } from 'react-redux'
import { rulebookChanged } from '../../redux'
import { withRecentSearch } from '../../season/rulebookInput'

/** The searches that led to a hit. Those in a locked book are its words, so they are not stored. */
export function useRecentSearches({ id, recentSearches }, isLocked, search) {
  const dispatch = useDispatch()
  const inMemory = useState([])
  const stored = [
    recentSearches,
    (latest) => dispatch(rulebookChanged({ id, changes: { recentSearches: latest } })),
  ]
  const [searches, setSearches] = isLocked ? inMemory : stored

  const found = search.hit && search.isTyped && search.query
  const remember = useEffectEvent((query) => setSearches(withRecentSearch(searches, query)))
  useEffect(() => {
    if (found) remember(found)
  }, [found])

  return { searches, clear: () => setSearches([]) }
}
