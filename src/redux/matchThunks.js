import { allowedStatuses, checkRow, matchSchema, planDays, Refusal } from '../season'
import { matchesSaved } from './actions'
import { matchDaysSlice, selectMatchDays } from './MatchDaysSlice'
import { matchChanged, selectMatch } from './MatchesSlice'

/** Creates matches, or updates those that carry an `id`, with their days. Returns their ids. */
export const saveMatches =
  (inputs) =>
  (dispatch, getState, { now, newId }) => {
    const state = getState()
    const moment = now().toISOString()
    const saved = inputs.map((input) => {
      const current = selectMatch(state, input.id) ?? { id: newId(), createdAt: moment }
      const { value: match, problems } = checkRow(matchSchema, {
        ...current,
        ...input,
        id: current.id,
        updatedAt: moment,
      })
      if (problems) throw new Refusal('invalid', { problems })
      return { match, days: planDays(match, selectMatchDays(state, match.id), newId) }
    })
    dispatch(matchesSaved(saved))
    return saved.map(({ match }) => match.id)
  }

/** For changes that leave the dates alone. */
export const updateMatch =
  (id, changes) =>
  (dispatch, _, { now }) =>
    dispatch(matchChanged({ id, changes: { ...changes, updatedAt: now().toISOString() } }))

/** Returns a function that takes the move back, or null when the move is not allowed. */
export const moveStatus = (id, status) => (dispatch, getState) => {
  const currentStatus = () => selectMatch(getState(), id)?.status
  const before = currentStatus()
  if (status === before || !allowedStatuses(before).includes(status)) return null
  dispatch(updateMatch(id, { status }))
  return () => {
    if (currentStatus() === status) dispatch(updateMatch(id, { status: before }))
  }
}

/** Gives the role to one date of the match or, without a date, to all. */
export const assignRole = (matchId, role, date) => (dispatch, getState) => {
  const rows = selectMatchDays(getState(), matchId).map((day) =>
    !date || day.date === date ? { ...day, role } : day,
  )
  dispatch(matchDaysSlice.actions.rowsSet({ matchId, rows }))
}
