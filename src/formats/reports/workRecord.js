import { tallyPoints } from '../../season'
import { buildCsvRows } from './csv'
import { buildOfficerFields, getSignatureLabels } from './officer'

/** Returns the texts that the screen, the PDF and the CSV share. An unset one is null. */
export function formatMatchDetails({ matchType, discipline, officerFunction, abroad }, t) {
  return {
    level: t(`matchTypes.${matchType}`),
    discipline,
    functionName: officerFunction && t(`functions.${officerFunction}`),
    scope: abroad ? t('matchForm.abroad') : t('reports.national'),
  }
}

function buildRecords(matches, t) {
  return matches.map((match) => ({ ...match, ...formatMatchDetails(match, t) }))
}

function buildTotals(matches, t) {
  const { total, national } = tallyPoints(matches)
  return [
    { label: t('workRecord.totalPoints'), points: total },
    { label: t('standing.nationalPoints'), points: national },
  ]
}

function buildPdfColumns({ t, formats }) {
  const formatDates = ({ startDate, endDate }) =>
    startDate === endDate
      ? [formats.numericDate(startDate)]
      : [`${formats.numericDate(startDate)}\u00a0–`, formats.numericDate(endDate)]

  return [
    { label: t('finances.date'), widthPercent: 13, getLines: formatDates },
    {
      label: t('reports.matchAndLocation'),
      widthPercent: 27,
      className: 'title',
      getLines: ({ name, location }) => [name, location],
    },
    {
      label: t('reports.levelAndDiscipline'),
      widthPercent: 16,
      getLines: ({ level, discipline }) => [level, discipline],
    },
    { label: t('team.function'), widthPercent: 9.5, getLines: (record) => [record.functionName] },
    { label: t('reports.scope'), widthPercent: 9.5, getLines: ({ scope }) => [scope] },
    {
      label: t('standing.points'),
      widthPercent: 8,
      className: 'number',
      getLines: ({ roPoints }) => [formats.number(roPoints)],
    },
    { label: t('reports.signature'), widthPercent: 17, className: 'signature', getLines: () => [] },
  ]
}

/** Builds the input of `renderReportHtml` from the counted `matches` of `year`. */
export function buildWorkRecordReport({ year, matches, officer }, { t, formats }) {
  const title = t('workRecord.titleWithYear', { year })
  return {
    locale: formats.locale,
    title,
    heading: title,
    headerFields: buildOfficerFields(officer, t),
    columns: buildPdfColumns({ t, formats }),
    records: buildRecords(matches, t),
    totals: buildTotals(matches, t).map(({ label, points }) => ({
      label,
      value: formats.number(points),
    })),
    note: t('workRecord.note'),
    signatureLabels: getSignatureLabels(t),
  }
}

export function buildWorkRecordSheet({ year, matches, officer }, t) {
  const columns = [
    { label: t('matchForm.startDate'), getValue: ({ startDate }) => startDate },
    { label: t('matchForm.endDate'), getValue: ({ endDate }) => endDate },
    { label: t('matchDetail.title'), getValue: ({ name }) => name },
    { label: t('matchForm.location'), getValue: ({ location }) => location },
    { label: t('reports.level'), getValue: ({ level }) => level },
    { label: t('matchForm.discipline'), getValue: ({ discipline }) => discipline },
    { label: t('team.function'), getValue: ({ functionName }) => functionName },
    { label: t('reports.scope'), getValue: ({ scope }) => scope },
    { label: t('standing.points'), getValue: ({ roPoints }) => roPoints },
  ]
  const padding = Array(columns.length - 2).fill(null)
  const buildFooterRow = (label, points) => [label, ...padding, points]

  // The blank row keeps the footer out of Excel's sorting and filtering.
  const blankRow = buildFooterRow(null, null)
  const totalRows = buildTotals(matches, t).map(({ label, points }) =>
    buildFooterRow(label, points),
  )
  // Sharing a cell with its label keeps the leading zeros of a licence number.
  const officerRows = buildOfficerFields(officer, t)
    .filter(({ value }) => value)
    .map(({ label, value }) => buildFooterRow(`${label}: ${value}`, null))

  return {
    title: t('workRecord.titleWithYear', { year }),
    rows: [
      ...buildCsvRows(columns, buildRecords(matches, t)),
      blankRow,
      ...totalRows,
      ...officerRows,
    ],
  }
}
