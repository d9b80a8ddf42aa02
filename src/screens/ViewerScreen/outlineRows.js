/** Adds to each entry its `key` and that of its `chapter`, the top-level entry that it is under. */
export function withChapters(entries) {
  let chapter = 0
  return entries.map((entry, key) => {
    if (entry.depth === 0) chapter = key
    return { ...entry, key, chapter, canFold: key === chapter && entries[key + 1]?.depth > 0 }
  })
}

/** The entry that starts last on or before a page. Bookmarks need not be in page order. */
export function entryAtPage(entries, page) {
  return entries.reduce(
    (found, entry) => (entry.page <= page && entry.page >= (found?.page ?? 0) ? entry : found),
    null,
  )
}
