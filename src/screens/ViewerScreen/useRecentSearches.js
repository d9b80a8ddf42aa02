import { useEffect, useEffectEvent } from 'react'
import { useDispatch } from 'react-redux'
import { rulebookChanged } from '../../redux'
import { addRecentSearch } from '../../season'

/** Stores each typed query that led to a hit, unless `isLocked`: it would reveal the book's text. */
export function useRecentSearches({ rulebook: { id, recentSearches: queries }, isLocked, search }) {
  const dispatch = useDispatch()
  const saveQueries = (recentSearches) =>
    dispatch(rulebookChanged({ id, changes: { recentSearches } }))

  const queryToAdd = search.hit && !search.ruleKey && !isLocked ? search.query : null
  const addQuery = useEffectEvent((query) => saveQueries(addRecentSearch(queries, query)))
  useEffect(() => {
    if (queryToAdd) addQuery(queryToAdd)
  }, [queryToAdd])

  return { queries, clearQueries: () => saveQueries([]) }
}
