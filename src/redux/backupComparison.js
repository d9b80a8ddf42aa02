import { groupByMatch, perTable, tablesOf } from '../formats'
import { earnsPoints, sumPoints } from '../season'

function countsOf(tables) {
  const days = groupByMatch(tables.matchDays)
  const counted = tables.matches.filter((match) => earnsPoints(match, days[match.id] ?? []))
  return { points: sumPoints(counted), ...perTable((name) => tables[name].length) }
}

/** What the app holds, what a backup's tables hold, and how many matches only the app has. */
export function compareWithBackup(state, tables) {
  const kept = new Set(tables.matches.map(({ id }) => id))
  return {
    current: countsOf(tablesOf(state)),
    incoming: countsOf(tables),
    lostMatches: state.matches.ids.filter((id) => !kept.has(id)).length,
  }
}
