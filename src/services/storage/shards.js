import { generalTablesOf, matchTablesOf, perTable } from '../../formats'
import { MATCH_ROW_TABLES } from '../../season'

const SHARD_BITS = 6
/** Settings and rulebooks come after the shards of matches. */
const GENERAL_SHARD = 2 ** SHARD_BITS
export const SHARD_COUNT = GENERAL_SHARD + 1

// Stored data depends on this function: changing it needs a new data version.
function shardOf(matchId) {
  const digits = parseInt(matchId.slice(0, 8), 16) ^ parseInt(matchId.slice(-8), 16)
  return Math.imul(digits, 0x85ebca6b) >>> (32 - SHARD_BITS)
}

/** Rising numbers that record the order of `ids`. A match keeps its number wherever it can. */
function rank(ids, earlierRanks) {
  let last = 0
  return new Map(ids.map((id) => [id, (last = Math.max(last + 1, earlierRanks?.get(id) ?? 0))]))
}

function findChangedShards(before, { state, ranks }) {
  if (!before) return Array.from({ length: SHARD_COUNT }, (_, shard) => shard)

  const changed = new Set()
  function compare(older, newer, ids, read = (table, id) => table[id]) {
    if (older === newer) return
    for (const id of ids) if (read(older, id) !== read(newer, id)) changed.add(shardOf(id))
  }

  const { ids, entities } = state.matches
  compare(before.ranks, ranks, before.state.matches.ids, (table, id) => table.get(id))
  compare(before.state.matches.entities, entities, ids)
  for (const name of MATCH_ROW_TABLES) compare(before.state[name], state[name], ids)
  if (state.settings !== before.state.settings || state.rulebooks !== before.state.rulebooks) {
    changed.add(GENERAL_SHARD)
  }
  return [...changed]
}

/**
 * Gives `changes`, a map from shard number to new content (null once it is empty), and a `snapshot`
 * to pass as `before` next time. Without `before`, every shard counts as changed.
 */
export function splitIntoShards(state, before) {
  const { ids } = state.matches
  const ranks = ids === before?.state.matches.ids ? before.ranks : rank(ids, before?.ranks)
  const snapshot = { state, ranks }

  const members = new Map(findChangedShards(before, snapshot).map((shard) => [shard, []]))
  if (members.size) for (const id of ids) members.get(shardOf(id))?.push(id)

  const changes = new Map()
  for (const [shard, own] of members) {
    if (shard === GENERAL_SHARD) changes.set(shard, generalTablesOf(state))
    else if (!own.length) changes.set(shard, null)
    else changes.set(shard, { ranks: own.map((id) => ranks.get(id)), ...matchTablesOf(state, own) })
  }
  return { changes, snapshot }
}

/** Concatenates every stored table, including those that only a migration still knows. */
export function joinShards(shards) {
  const merged = {}
  for (const shard of shards.slice(0, GENERAL_SHARD).filter(Boolean)) {
    for (const [name, rows] of Object.entries(shard)) {
      merged[name] = (merged[name] ?? []).concat(rows)
    }
  }

  const { ranks: rankList = [], ...matchTables } = merged
  const tables = { ...perTable(() => []), ...matchTables, ...shards[GENERAL_SHARD] }
  const ranks = new Map(tables.matches.map(({ id }, index) => [id, rankList[index]]))
  tables.matches.sort((a, b) => ranks.get(a.id) - ranks.get(b.id))
  return { tables, ranks }
}
