import { yearOf } from '../time'
import { MATCH_TYPES } from './vocabulary'

export function hasOfficerDay(days) {
  return days.some(({ role }) => role === 'RO' || role === 'Both')
}

export function earnsPoints(match, days) {
  return match.status === 'Completed' && hasOfficerDay(days)
}

export function startingInYear(matches, year) {
  return matches.filter((match) => yearOf(match.startDate) === year)
}

export function sumPoints(matches) {
  return matches.reduce((sum, match) => sum + match.roPoints, 0)
}

export function sumPointsByType(matches) {
  return MATCH_TYPES.map((matchType) => ({
    matchType,
    points: sumPoints(matches.filter((match) => match.matchType === matchType)),
  }))
}
