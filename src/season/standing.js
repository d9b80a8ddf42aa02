import { yearOf } from '../time'
import { hasOfficerDay, startingInYear, sumPoints } from './points'
import { isConfirmed } from './upcoming'

// A tally is `{ total, national }`, in points. Targets and shortfalls have the same shape.

export const WINDOW_YEAR_COUNT = 4
const MAX_EMPTY_YEAR_COUNT = 1

const isCompleted = ({ status }) => status === 'Completed'
const isCompletedOrConfirmed = (match) => isCompleted(match) || isConfirmed(match)

/** Returns the first year that the standing of `year` depends on. */
export function getStandingStartYear(year, targets) {
  return targets.windowTotal > 0 ? year - WINDOW_YEAR_COUNT + 1 : year
}

/** Points are planned when completing a Fix or Active match with its current `days` earns them. */
export function hasEarnedOrPlannedPoints(match, days) {
  return isCompletedOrConfirmed(match) && hasOfficerDay(days)
}

/** Ignores Marker and Pending matches of past years: an online import can add those in bulk. */
export function findFirstRecordedYear(matchesByStart, currentYear) {
  const firstMatch = matchesByStart.find(
    (match) => isCompletedOrConfirmed(match) || yearOf(match.startDate) >= currentYear,
  )
  return firstMatch ? yearOf(firstMatch.startDate) : currentYear
}

export function tallyPoints(matches) {
  return {
    total: sumPoints(matches),
    national: sumPoints(matches.filter(({ abroad }) => !abroad)),
  }
}

/** National points also count toward the total, so `total` is never below `national`. */
function computeShortfall(target, tally) {
  const national = Math.max(0, target.national - tally.national)
  return { total: Math.max(national, target.total - tally.total), national }
}

function computeProgress(matches, target) {
  const earned = tallyPoints(matches.filter(isCompleted))
  return {
    target,
    earned,
    planned: tallyPoints(matches.filter(isConfirmed)),
    shortfall: computeShortfall(target, earned),
    isMetWithPlanned: computeShortfall(target, tallyPoints(matches)).total === 0,
  }
}

function getYearResult(year, shortfall, { currentYear, firstRecordedYear }) {
  if (year < firstRecordedYear) return 'unknown'
  if (shortfall.total === 0) return 'met'
  return year < currentYear ? 'missed' : 'open'
}

function computeYearProgress(matches, year, options) {
  const { yearTotal, yearNational } = options.targets
  const target = { total: yearTotal, national: yearNational }
  const progress = computeProgress(startingInYear(matches, year), target)
  return { ...progress, year, result: getYearResult(year, progress.shortfall, options) }
}

function getWindowResult({ years, shortfall, emptyYearCount }, { year, currentYear }) {
  if (emptyYearCount > MAX_EMPTY_YEAR_COUNT) return 'lapsed'

  // An unknown or unfinished year without points may yet turn out to be empty.
  const possiblyEmptyYears = years.filter(({ earned }) => earned.total === 0)
  if (shortfall.total === 0 && possiblyEmptyYears.length <= MAX_EMPTY_YEAR_COUNT) return 'met'

  if (years.some(({ result }) => result === 'unknown')) return 'unknown'
  return year < currentYear ? 'missed' : 'open'
}

function computeWindowProgress(matches, options) {
  const { targets, currentYear } = options
  const startYear = getStandingStartYear(options.year, targets)
  const years = Array.from({ length: WINDOW_YEAR_COUNT }, (_, offset) =>
    computeYearProgress(matches, startYear + offset, options),
  )
  const emptyYears = years.filter(
    ({ year, earned, result }) => earned.total === 0 && year < currentYear && result !== 'unknown',
  )
  const progress = {
    ...computeProgress(matches, { total: targets.windowTotal, national: targets.windowNational }),
    years,
    emptyYearCount: emptyYears.length,
  }
  return { ...progress, result: getWindowResult(progress, options) }
}

/**
 * Computes the progress of `options.year` and of the four-year window that ends with it.
 * `matches` are those with earned or planned points from `getStandingStartYear` to that year.
 * `options` is `{ year, currentYear, firstRecordedYear, targets }`.
 *
 * A progress's `result` is 'met', 'open' (time remains), 'missed' or 'unknown'. The window's can
 * also be 'lapsed' (too many empty years). `windowProgress` is null when its target is 0.
 */
export function computeStanding(matches, options) {
  const hasWindow = options.targets.windowTotal > 0
  return {
    yearProgress: computeYearProgress(matches, options.year, options),
    windowProgress: hasWindow ? computeWindowProgress(matches, options) : null,
  }
}

/** Returns the year's result after the window has had its chance to make up for a shortfall. */
export function getOverallResult({ yearProgress, windowProgress }) {
  if (windowProgress?.result === 'met') return 'met'
  if (yearProgress.result === 'missed' && windowProgress?.result === 'unknown') return 'unknown'
  return yearProgress.result
}
