import { compareText, searchSpellings } from '../text'

/** Ignores letter case and the spelling of umlauts. */
const getComparisonKey = (text) => searchSpellings(text ?? '')[0]

const isSameText = (a, b) => getComparisonKey(a) === getComparisonKey(b)

function isSameEdition(rulebook, item) {
  const { downloadedFrom } = rulebook
  if (downloadedFrom?.url === item.url) return downloadedFrom.version === item.version
  // Without a version, a different URL is the only indication of a new edition.
  if (downloadedFrom && !item.version) return false
  return (
    isSameText(rulebook.title, item.title) &&
    isSameText(rulebook.version, item.version) &&
    (!item.discipline || isSameText(rulebook.discipline, item.discipline))
  )
}

/**
 * Adds `isStored` to each catalogue item. If its edition has a rulebook whose file is missing,
 * `missingFileRulebookId` is the id of that rulebook, so that a download can restore the file.
 */
export function markStoredItems(items, rulebooks, storedFileIds) {
  return items.map((item) => {
    const sameEditions = rulebooks.filter((rulebook) => isSameEdition(rulebook, item))
    const isStored = sameEditions.some(({ id }) => storedFileIds.includes(id))
    const missingFileRulebookId = isStored ? null : (sameEditions[0]?.id ?? null)
    return { ...item, isStored, missingFileRulebookId }
  })
}

/** Groups of `{ discipline, items }` in alphabetical order. The null discipline is last. */
export function groupByDiscipline(items) {
  const groupsByKey = new Map()
  for (const item of items) {
    const key = getComparisonKey(item.discipline)
    if (!groupsByKey.has(key)) groupsByKey.set(key, { discipline: item.discipline, items: [] })
    groupsByKey.get(key).items.push(item)
  }
  const groups = [...groupsByKey.keys()].sort(compareText).map((key) => groupsByKey.get(key))
  return [
    ...groups.filter(({ discipline }) => discipline),
    ...groups.filter(({ discipline }) => !discipline),
  ]
}
