import {
  financeEntrySchema,
  MATCH_ROW_TABLES,
  matchDaySchema,
  matchSchema,
  noteSchema,
  rulebookSchema,
  teamMemberSchema,
} from '../season'

// "Tables" are `settings` and one array of rows per table: the shape that is stored and backed up.
// "State" is the same data as the store keeps it, by id.

export const ROW_SCHEMAS = {
  matches: matchSchema,
  matchDays: matchDaySchema,
  teamMembers: teamMemberSchema,
  notes: noteSchema,
  financeEntries: financeEntrySchema,
  rulebooks: rulebookSchema,
}

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS)

export function perTable(valueOf, names = TABLE_NAMES) {
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]))
}

export function groupByMatch(rows) {
  const groups = {}
  for (const row of rows) (groups[row.matchId] ??= []).push(row)
  return groups
}

/** The matches with these ids, and all the rows that belong to them. */
export function matchTablesOf(state, ids) {
  return {
    matches: ids.map((id) => state.matches.entities[id]),
    ...perTable((name) => ids.flatMap((id) => state[name][id] ?? []), MATCH_ROW_TABLES),
  }
}

/** The tables that belong to no match. */
export function generalTablesOf({ settings, rulebooks }) {
  return { settings, rulebooks: rulebooks.ids.map((id) => rulebooks.entities[id]) }
}

export function tablesOf(state) {
  return { ...generalTablesOf(state), ...matchTablesOf(state, state.matches.ids) }
}

// Immer stops at a frozen object. Without this, the first edit would freeze every row of its table.
const { freeze } = Object

function byId(rows) {
  return freeze({
    ids: freeze(rows.map(({ id }) => id)),
    entities: freeze(Object.fromEntries(rows.map((row) => [row.id, row]))),
  })
}

export function stateOf(tables) {
  return {
    settings: tables.settings,
    rulebooks: byId(tables.rulebooks),
    matches: byId(tables.matches),
    ...perTable((name) => freeze(groupByMatch(tables[name])), MATCH_ROW_TABLES),
  }
}
