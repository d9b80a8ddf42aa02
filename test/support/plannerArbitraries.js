import fc from 'fast-check'
import { DAY_ROLES, MATCH_TYPES, STATUSES } from '../../src/season'
import { addDays } from '../../src/time'

export const dateWithin = (firstDate, days) => fc.nat(days).map((day) => addDays(firstDate, day))

/** A sketch for `buildTables`, around New Year 2027. */
export const matchSketch = fc.record({
  startDate: dateWithin('2026-12-01', 60),
  roles: fc.array(fc.constantFrom(...DAY_ROLES), { minLength: 1, maxLength: 14 }),
  status: fc.constantFrom(...STATUSES, 'Completed'),
  matchType: fc.constantFrom(...MATCH_TYPES),
  roPoints: fc.nat(198).map((halves) => halves / 2),
})
