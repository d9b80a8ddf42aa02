import { LONGEST_SEARCH } from './rulebookSchema'

const MOST_RECENT_SEARCHES = 8

/** Puts the query first. The same words in another letter case are the same search. */
export function withRecentSearch(searches, query) {
  const latest = [...query.trim().replace(/\s+/g, ' ')].slice(0, LONGEST_SEARCH).join('')
  if (!latest) return searches
  const others = searches.filter((search) => search.toLowerCase() !== latest.toLowerCase())
  return [latest, ...others].slice(0, MOST_RECENT_SEARCHES)
}
