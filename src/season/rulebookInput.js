import { unreadable } from './problems'
import { LONGEST_SEARCH } from './rulebookSchema'

const MAX_RECENT_SEARCHES = 8

/** On iOS, `fileName` is in NFD, with each umlaut as two code points. */
export function deriveTitle(fileName) {
  return fileName
    .normalize('NFC')
    .replace(/\.pdf$/i, '')
    .trim()
}

/** Returns `searches` with `query` first, and without its case-insensitive duplicate. */
export function addRecentSearch(searches, query) {
  const latest = [...query.trim().replace(/\s+/g, ' ')].slice(0, LONGEST_SEARCH).join('')
  if (!latest) return searches
  const others = searches.filter((search) => search.toLowerCase() !== latest.toLowerCase())
  return [latest, ...others].slice(0, MAX_RECENT_SEARCHES)
}

export function parsePageNumber(text, pageCount) {
  const page = Number(/^\s*(\d+)\.?\s*$/.exec(text)?.[1])
  return page >= 1 && page <= pageCount ? { value: page } : unreadable('noSuchPage', { pageCount })
}
