const hasShortfall = ({ result }) => result === 'open' || result === 'missed'

function getShortfallKind({ total, national }) {
  if (national === 0) return 'any'
  return national === total ? 'national' : 'mixed'
}

function formatShortfall({ result, shortfall }, { t, formats }) {
  return t(`standing.shortfall.${result}.${getShortfallKind(shortfall)}`, {
    count: shortfall.total,
    points: formats.number(shortfall.total),
    national: formats.number(shortfall.national),
  })
}

/** Returns the year's `headline`, and a `detail` when something makes up for its shortfall. */
export function summarizeYear({ yearProgress, windowProgress }, { t, formats }) {
  if (!hasShortfall(yearProgress)) {
    return { headline: t(`standing.yearResults.${yearProgress.result}`) }
  }
  const shortfall = formatShortfall(yearProgress, { t, formats })
  if (windowProgress?.result === 'met') {
    return {
      headline: t('standing.coveredByWindow'),
      detail: t('standing.yearShortfall', { shortfall }),
    }
  }
  if (yearProgress.isMetWithPlanned) {
    return { headline: shortfall, detail: t('standing.coveredByPlanned') }
  }
  return { headline: shortfall }
}

export function summarizeWindow(windowProgress, { t, formats }) {
  const { result, shortfall, emptyYearCount } = windowProgress
  if (!hasShortfall(windowProgress)) {
    return t(`standing.windowResults.${result}`, { emptyYearCount })
  }
  if (shortfall.total === 0) return t('standing.tooManyYearsEmptySoFar')
  return formatShortfall(windowProgress, { t, formats })
}

/** Returns `targets` with each number formatted as text. */
export function formatTargets(targets, formats) {
  return Object.fromEntries(
    Object.entries(targets).map(([key, points]) => [key, formats.number(points)]),
  )
}
