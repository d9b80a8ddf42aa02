import { unreadable } from './problems'
import { LONGEST_SEARCH } from './rulebookSchema'

const MOST_RECENT_SEARCHES = 8

/** iOS hands over a name with each umlaut as two characters. */
export function titleFromFileName(name) {
  return name
    .normalize('NFC')
    .replace(/\.pdf$/i, '')
    .trim()
}

/** Puts the query first. The same words in another letter case are the same search. */
export function withRecentSearch(searches, query) {
  const latest = [...query.trim().replace(/\s+/g, ' ')].slice(0, LONGEST_SEARCH).join('')
  if (!latest) return searches
  const others = searches.filter((search) => search.toLowerCase() !== latest.toLowerCase())
  return [latest, ...others].slice(0, MOST_RECENT_SEARCHES)
}

export function readPageNumber(text, pageCount) {
  const page = Number(/^\s*(\d+)\.?\s*$/.exec(text)?.[1])
  return page >= 1 && page <= pageCount ? { value: page } : unreadable('noSuchPage', { pageCount })
}
