import { createSlice } from '@reduxjs/toolkit'
import { groupByMatch } from '../formats'
import { matchDeleted, tablesReplaced } from './actions'

const NO_ROWS = []

export const rowsOf = (rowsByMatch, matchId) => rowsByMatch[matchId] ?? NO_ROWS

/**
 * A table whose rows belong to matches, kept as `{ [matchId]: rows }` so that
 * reading or editing one match never walks the rows of the others.
 */
export function createMatchRowsSlice(name, addCases) {
  return createSlice({
    name,
    initialState: {},
    reducers: {
      rowsSet(state, { payload: { matchId, rows } }) {
        if (rows.length) state[matchId] = rows
        else delete state[matchId]
      },
    },
    selectors: { selectRows: rowsOf },
    extraReducers(builder) {
      builder
        .addCase(matchDeleted, (state, { payload: matchId }) => {
          delete state[matchId]
        })
        .addCase(tablesReplaced, (_, { payload }) => groupByMatch(payload[name]))
      addCases?.(builder)
    },
  })
}
