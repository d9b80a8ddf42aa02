import { financeEntriesSlice } from './FinanceEntriesSlice'
import { selectMatch } from './MatchesSlice'
import { notesSlice } from './NotesSlice'
import { teamMembersSlice } from './TeamMembersSlice'

function createRowThunks(slice, { stamp, fitsWith = () => true } = {}) {
  const { selectRows } = slice.selectors
  const { rowsSet } = slice.actions

  const put = (row, position) => (dispatch, getState) => {
    const { matchId } = row
    const others = selectRows(getState(), matchId).filter(({ id }) => id !== row.id)
    if (!selectMatch(getState(), matchId) || !fitsWith(row, others)) return false
    dispatch(
      rowsSet({ matchId, rows: [...others.slice(0, position), row, ...others.slice(position)] }),
    )
    return true
  }

  /** Adds a row, or changes the one with `rowId`. */
  const save =
    (matchId, input, rowId) =>
    (dispatch, getState, { now, newId }) => {
      const rows = selectRows(getState(), matchId)
      const position = rows.findIndex(({ id }) => id === rowId)
      if (position >= 0) return dispatch(put({ ...rows[position], ...input }, position))
      return dispatch(put({ id: newId(), matchId, ...stamp?.(now()), ...input }, rows.length))
    }

  /** Returns a function that puts the row back, and says whether it still could. */
  const remove = (row) => (dispatch, getState) => {
    const rows = selectRows(getState(), row.matchId)
    const position = rows.findIndex(({ id }) => id === row.id)
    dispatch(rowsSet({ matchId: row.matchId, rows: rows.filter(({ id }) => id !== row.id) }))
    return () => dispatch(put(row, position))
  }

  return { save, remove }
}

export const { save: saveTeamMember, remove: removeTeamMember } = createRowThunks(teamMembersSlice)

export const { save: saveNote, remove: removeNote } = createRowThunks(notesSlice, {
  stamp: (moment) => ({ createdAt: moment.toISOString() }),
})

export const { save: saveFinanceEntry, remove: removeFinanceEntry } = createRowThunks(
  financeEntriesSlice,
  {
    fitsWith: (entry, others) => others.every(({ currency }) => currency === entry.currency),
  },
)
