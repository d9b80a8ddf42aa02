import { listDates } from '../time'

/** One day per date of the match. Days that it already has keep their id and role. */
export function planDays(match, currentDays, newId) {
  return listDates(match.startDate, match.endDate).map(
    (date) =>
      currentDays.find((day) => day.date === date) ?? {
        id: newId(),
        matchId: match.id,
        date,
        role: 'None',
      },
  )
}

export function droppedDays({ startDate, endDate }, currentDays) {
  return currentDays.filter(({ date }) => date < startDate || date > endDate)
}
