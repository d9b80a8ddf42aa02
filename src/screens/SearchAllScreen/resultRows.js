const PREVIEW_HIT_COUNT = 3
const MAX_SKIPPED_HIT_COUNT = 12

/** Returns the books with hits for `query`. Those that define the rule precede those that cite it. */
export function searchBooks(books, query) {
  return books
    .map((book) => ({ ...book, hits: book.text?.findHits(query) ?? [] }))
    .filter(({ hits }) => hits.length > 0)
    .sort((a, b) => Boolean(b.hits[0].isRule) - Boolean(a.hits[0].isRule))
}

/** The preview starts at the first hit inside a rule, so that the contents page does not fill it. */
function findPreviewStart({ text, hits }) {
  const index = hits.slice(0, MAX_SKIPPED_HIT_COUNT).findIndex((hit) => text.describeHit(hit).rule)
  return Math.max(index, 0)
}

/** Returns for each book a heading row and its hit rows, or a preview of them and a 'more' row. */
export function listResultRows(results, expandedIds) {
  return results.flatMap((book) => {
    const { id, hits } = book
    const isExpanded =
      results.length === 1 || expandedIds.includes(id) || hits.length <= PREVIEW_HIT_COUNT + 1
    const startIndex = isExpanded ? 0 : findPreviewStart(book)
    const visibleHits = isExpanded ? hits : hits.slice(startIndex, startIndex + PREVIEW_HIT_COUNT)
    return [
      { kind: 'heading', key: id, book },
      ...visibleHits.map(({ start }, offset) => ({
        kind: 'hit',
        key: `${id} ${start}`,
        book,
        index: startIndex + offset,
      })),
      ...(isExpanded ? [] : [{ kind: 'more', key: `${id} more`, book }]),
    ]
  })
}
