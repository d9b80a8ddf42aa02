export function isCommitment({ status }) {
  return status === 'Pending' || status === 'Fix' || status === 'Active'
}

export function clashesWith(match, commitments) {
  if (!isCommitment(match)) return []
  return commitments.filter(
    (other) =>
      other.id !== match.id && other.startDate <= match.endDate && match.startDate <= other.endDate,
  )
}

/** The ids of all commitments that share a day with another, in one pass. */
export function findClashingIds(commitmentsByStart) {
  const ids = new Set()
  let lastToEnd
  for (const match of commitmentsByStart) {
    if (lastToEnd && match.startDate <= lastToEnd.endDate) ids.add(match.id).add(lastToEnd.id)
    if (!lastToEnd || match.endDate > lastToEnd.endDate) lastToEnd = match
  }
  return ids
}
