export function newMatch(date, pointsByType) {
  return {
    matchType: 'Level1',
    roPoints: pointsByType.Level1,
    status: 'Marker',
    startDate: date,
    endDate: date,
  }
}

export function toFormValues(match, formats) {
  const dateText = (date) => (date ? formats.numericDate(date) : '')
  return {
    name: match.name ?? '',
    matchType: match.matchType,
    location: match.location ?? '',
    abroad: match.abroad ?? false,
    startDate: dateText(match.startDate),
    endDate: dateText(match.endDate),
    status: match.status,
    roPoints: formats.number(match.roPoints),
    rulebookId: match.rulebookId ?? null,
    notes: match.notes ?? '',
    discipline: match.discipline ?? '',
    officerFunction: match.officerFunction ?? null,
  }
}
