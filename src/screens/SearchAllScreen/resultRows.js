const HITS_SHOWN_AT_FIRST = 3

/** Returns the books with hits for `query`. Those that define the rule precede those that cite it. */
export function searchBooks(books, query) {
  return books
    .map((book) => ({ ...book, hits: book.text?.findHits(query) ?? [] }))
    .filter(({ hits }) => hits.length > 0)
    .sort((a, b) => Boolean(b.hits[0].isRule) - Boolean(a.hits[0].isRule))
}

/** One flat list: per book a heading, its first hits, and a row that unfolds the rest. */
export function listResultRows(found, unfoldedIds) {
  return found.flatMap((book) => {
    const { id, hits } = book
    const showsAll =
      found.length === 1 || unfoldedIds.includes(id) || hits.length <= HITS_SHOWN_AT_FIRST + 1
    const shown = showsAll ? hits : hits.slice(0, HITS_SHOWN_AT_FIRST)
    return [
      { kind: 'heading', key: id, book },
      ...shown.map((_, index) => ({ kind: 'hit', key: `${id} ${index}`, book, index })),
      ...(showsAll ? [] : [{ kind: 'more', key: `${id} more`, book }]),
    ]
  })
}
