import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { selectMatches, selectToday } from '../../redux'
import { buildCandidates, groupCandidates, searchMatches } from '../../season'

function filterCandidates(candidates, query, selectedLevels) {
  const searchResults = searchMatches(candidates, query)
  if (selectedLevels.length === 0) return searchResults
  return searchResults.filter(({ matchType }) => selectedLevels.includes(matchType))
}

/**
 * Returns the filtered list `rows`, and the `selectableIds` among them. A row is a heading
 * `{ key, groupName, count }` or `{ key, candidate }`.
 */
export function useCandidateRows({ sourceMatches, host, query, selectedLevels }) {
  const matches = useSelector(selectMatches)
  const today = useSelector(selectToday)

  const groups = useMemo(
    () => groupCandidates(buildCandidates(sourceMatches, matches, host), today),
    [sourceMatches, matches, host, today],
  )

  return useMemo(() => {
    const rows = []
    const selectableIds = []
    for (const [groupName, group] of Object.entries(groups)) {
      const candidates = filterCandidates(group, query, selectedLevels)
      if (candidates.length > 0) rows.push({ key: groupName, groupName, count: candidates.length })
      for (const candidate of candidates) {
        // `group.length` remounts the rows that move up after a change is applied or dismissed,
        // which restarts the delay of their buttons.
        rows.push({ key: `${groupName} ${group.length} ${candidate.externalId}`, candidate })
        if (!candidate.importedMatch) selectableIds.push(candidate.externalId)
      }
    }
    return { rows, selectableIds }
  }, [groups, query, selectedLevels])
}
