import fc from 'fast-check'
import { summarizeWindow, summarizeYear } from '../../src/components/standing/summaries'
import { selectStanding, selectYearPoints } from '../../src/redux/seasonSelectors'
import { getOverallResult } from '../../src/season/standing'
import { BRITISH, GERMAN } from '../support/localization'
import { matchSketch } from '../support/plannerArbitraries'
import { createSeasonStore } from '../support/seasonStore'

// The current date is 3 May 2027 in every test.

function buildMatch(year, roPoints, fields) {
  return { status: 'Completed', startDate: `${year}-03-01`, roPoints, ...fields }
}

/** Builds matches from `{ [year]: [total, national] }`. */
function buildMatches(pointsByYear) {
  return Object.entries(pointsByYear).flatMap(([year, [total, national]]) => [
    buildMatch(year, national),
    buildMatch(year, total - national, { abroad: true }),
  ])
}

function getStanding(matches, year, settings) {
  return createSeasonStore(matches, { settings }).select(selectStanding, year)
}

describe('the yearly target', () => {
  test.each([
    [2026, 5, 3, 'met'],
    [2026, 5, 2, 'missed'],
    [2026, 4.5, 4.5, 'missed'],
    [2026, 12, 2.5, 'missed'],
    [2027, 5, 3, 'met'],
    [2027, 5, 2, 'open'],
  ])('%d with %d points, %d of them national, is %s', (year, total, national, expected) => {
    const { yearProgress } = getStanding(buildMatches({ [year]: [total, national] }), year)
    expect(yearProgress.result).toBe(expected)
  })

  test.each([
    [2027, 4, 1, '2 more national points by 31 December'],
    [2027, 5, 2, '1 more national point by 31 December'],
    [2027, 4, 4, '1 more point by 31 December'],
    [2027, 1, 1, '4 more points by 31 December, 2 of them national'],
    [2027, 5, 3, 'Yearly target reached'],
    [2026, 3.5, 3, '1.5 points short'],
  ])('%d with %d points, %d of them national, reads "%s"', (year, total, national, expected) => {
    const standing = getStanding(buildMatches({ [year]: [total, national] }), year)
    expect(summarizeYear(standing, BRITISH)).toEqual({ headline: expected })
  })

  test('the German summary uses a decimal comma', () => {
    const standing = getStanding([buildMatch(2027, 3.5)], 2027)
    expect(summarizeYear(standing, GERMAN).headline).toBe('Noch 1,5 Punkte bis 31. Dezember')
  })

  test('custom targets replace the German ones', () => {
    const standingTargets = { yearTotal: 6, yearNational: 0, windowTotal: 24, windowNational: 0 }
    const { yearProgress } = getStanding(buildMatches({ 2027: [5, 0] }), 2027, { standingTargets })
    expect(yearProgress.shortfall).toEqual({ total: 1, national: 0 })
  })

  test('the earned total equals the Dashboard total', () => {
    fc.assert(
      fc.property(fc.array(matchSketch), fc.constantFrom(2026, 2027), (matches, year) => {
        const { select } = createSeasonStore(matches)
        const { earned } = select(selectStanding, year).yearProgress
        expect(earned.total).toBe(select(selectYearPoints, year))
      }),
    )
  })
})

describe('planned points', () => {
  test.each([
    ['Fix', 'RO', 2],
    ['Active', 'Both', 2],
    ['Fix', 'Shooter', 0],
    ['Pending', 'RO', 0],
    ['Marker', 'RO', 0],
    ['Completed', 'RO', 0],
  ])('a 2-point match with status %s and role %s plans %d', (status, role, expected) => {
    const { yearProgress } = getStanding([buildMatch(2027, 2, { status, roles: [role] })], 2027)
    expect(yearProgress.planned.total).toBe(expected)
  })

  test('planned points that would meet the target are mentioned but not counted', () => {
    const standing = getStanding(
      [buildMatch(2027, 3), buildMatch(2027, 2, { status: 'Fix' })],
      2027,
    )
    expect(summarizeYear(standing, BRITISH)).toEqual({
      headline: '2 more points by 31 December',
      detail: 'Your planned matches will cover it.',
    })
  })

  test('points planned abroad do not cover a national shortfall', () => {
    const standing = getStanding([buildMatch(2027, 5, { status: 'Fix', abroad: true })], 2027)
    expect(standing.yearProgress.isMetWithPlanned).toBe(false)
  })
})

describe('the four-year window', () => {
  test.each([
    [[8, 0, 6, 6], [4, 0, 4, 4], 'met'],
    [[8, 6, 6, 0], [4, 4, 4, 0], 'met'],
    [[8, 0, 6, 6], [4, 0, 4, 3], 'missed'],
    [[8, 0, 6, 5.5], [4, 0, 4, 4], 'missed'],
    [[10, 0, 0, 10], [10, 0, 0, 10], 'lapsed'],
    [[10, 0, 10, 0], [10, 0, 10, 0], 'lapsed'],
  ])('past years with totals %j and national points %j are %s', (totals, nationals, expected) => {
    const pointsByYear = Object.fromEntries(
      totals.map((total, index) => [2023 + index, [total, nationals[index]]]),
    )
    expect(getStanding(buildMatches(pointsByYear), 2026).windowProgress.result).toBe(expected)
  })

  test('a year without any match after the first recorded one is empty', () => {
    const { windowProgress } = getStanding([buildMatch(2023, 10), buildMatch(2026, 10)], 2026)
    expect(summarizeWindow(windowProgress, BRITISH)).toBe(
      '2 of the four years have no points, and only one may be empty.',
    )
  })

  test('a met window makes up for a missed year', () => {
    const matches = buildMatches({ 2023: [8, 8], 2024: [6, 6], 2025: [6, 6] })
    expect(summarizeYear(getStanding(matches, 2026), BRITISH)).toEqual({
      headline: 'Covered by the four-year window',
      detail: 'Yearly target: 5 points short, 3 of them national',
    })
  })

  test('a missed year in a missed window is missed overall', () => {
    const matches = buildMatches({ 2023: [5, 3], 2024: [5, 3], 2025: [5, 3], 2026: [4, 3] })
    expect(getOverallResult(getStanding(matches, 2026))).toBe('missed')
  })

  describe('with enough points, one empty year and no points yet in the current year', () => {
    const getWindowProgress = () =>
      getStanding([buildMatch(2024, 10), buildMatch(2026, 10)], 2027).windowProgress

    test('the window is open', () => {
      expect(getWindowProgress().result).toBe('open')
    })

    test('the summary names the empty years, not a shortfall of 0', () => {
      expect(summarizeWindow(getWindowProgress(), BRITISH)).toBe(
        'You have enough points, but more than one year is still empty.',
      )
    })
  })

  test('matches outside the four years do not count', () => {
    const matches = [
      buildMatch(2022, 8, { startDate: '2022-12-31', roles: ['RO', 'RO'] }),
      buildMatch(2023, 1, { startDate: '2023-01-01' }),
      buildMatch(2026, 2, { startDate: '2026-12-31', roles: ['RO', 'RO'] }),
      buildMatch(2027, 4, { startDate: '2027-01-01' }),
    ]
    expect(getStanding(matches, 2026).windowProgress.earned.total).toBe(3)
  })

  test('a window target of 0 switches the window off', () => {
    const standingTargets = { yearTotal: 6, yearNational: 0, windowTotal: 0, windowNational: 0 }
    expect(getStanding([buildMatch(2027, 6)], 2027, { standingTargets }).windowProgress).toBeNull()
  })
})

describe('a first-year user', () => {
  test('the years before the first match are unknown', () => {
    const { years } = getStanding([buildMatch(2027, 2)], 2027).windowProgress
    expect(years.map(({ result }) => result)).toEqual(['unknown', 'unknown', 'unknown', 'open'])
  })

  test.each([
    ['one completed match', [buildMatch(2027, 2)]],
    ['more points than the window requires', [buildMatch(2027, 25)]],
    ['only a planned match', [buildMatch(2027, 2, { status: 'Fix' })]],
    ['an old Marker match', [buildMatch(2023, 2, { status: 'Marker' }), buildMatch(2027, 2)]],
    ['no match', []],
  ])('with %s, the window is unknown and has no empty year', (_, matches) => {
    const { windowProgress } = getStanding(matches, 2027)
    expect(windowProgress).toMatchObject({ result: 'unknown', emptyYearCount: 0 })
  })

  test('a missed first year is unknown overall, because earlier years may make up for it', () => {
    expect(getOverallResult(getStanding([buildMatch(2026, 2)], 2026))).toBe('unknown')
  })
})
