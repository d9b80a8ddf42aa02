import { createSearch, joinPresent, searchSpellings } from '../text'

const GROUP_ORDER = ['Active', 'Fix', 'Pending', 'Marker', 'Completed']

export function groupByStatus(matchesByStart) {
  const groups = Object.fromEntries(GROUP_ORDER.map((status) => [status, []]))
  for (const match of matchesByStart) groups[match.status].push(match)
  groups.Completed.reverse()
  return groups
}

const spellingsByMatch = new WeakMap()

function spellingsOf(match) {
  if (!spellingsByMatch.has(match)) {
    spellingsByMatch.set(match, searchSpellings(joinPresent([match.name, match.location], '\n')))
  }
  return spellingsByMatch.get(match)
}

export function searchMatches(matches, query) {
  if (!query.trim()) return matches
  const isFound = createSearch(query)
  return matches.filter((match) => isFound(spellingsOf(match)))
}
