import { STATUSES } from './vocabulary'

const MOVES = {
  Marker: ['Pending'],
  Pending: ['Marker', 'Fix'],
  Fix: ['Marker', 'Pending', 'Active'],
  Active: ['Marker', 'Fix', 'Completed'],
  // Only Fix may enter Active, so Completed has no step back.
  Completed: ['Marker'],
}

/** The statuses that a match may take, its own included. A new match has no `current` one. */
export function allowedStatuses(current) {
  return STATUSES.filter((status) =>
    current ? status === current || MOVES[current].includes(status) : status !== 'Active',
  )
}

export function awaitsCompletion(match, today) {
  return match.status === 'Active' && today > match.endDate
}
