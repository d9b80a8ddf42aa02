const isActive = ({ status }) => status === 'Active'
const isFix = ({ status }) => status === 'Fix'

export function isConfirmed(match) {
  return isFix(match) || isActive(match)
}

export function isOverdue(match, today) {
  return isConfirmed(match) && match.endDate < today
}

/**
 * Returns the Active match, or else the next one to start. Fix takes precedence over Pending when
 * both start on the same day or have both started. An overdue Active match is the last choice, so
 * that it never hides the next one.
 */
export function findActiveOrNextMatch(commitmentsByStart, today) {
  const remaining = commitmentsByStart.filter(({ endDate }) => endDate >= today)
  if (remaining.length === 0) return commitmentsByStart.findLast(isActive)

  const [earliest] = remaining
  const tiedWithEarliest = remaining.filter(
    ({ startDate }) => startDate <= today || startDate === earliest.startDate,
  )
  return remaining.find(isActive) ?? tiedWithEarliest.find(isFix) ?? earliest
}
