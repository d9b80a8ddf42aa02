import escapeHtml from 'escape-html'

const REPORT_CSS = `
  html { font: 9pt/1.3 -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none }
  body { margin: 0; overflow-wrap: break-word }
  h1 { margin: 0 0 12pt; font-size: 18pt }
  dl { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 8pt 14pt; margin: 0 0 14pt }
  dt, dd { font-size: 10pt }
  dd { margin: 0; font-weight: bold }
  dd:empty { max-width: 220pt; border-bottom: 0.5pt solid gray }
  table { width: 100%; table-layout: fixed; border-collapse: collapse }
  th, td { padding: 4pt 3pt; text-align: left }
  th { box-sizing: border-box; border-bottom: 1pt solid; font-size: 8pt; vertical-align: bottom }
  td { border-bottom: 0.5pt solid gray; vertical-align: top }
  th:first-child, td:first-child { padding-left: 0 }
  tr, footer { break-inside: avoid }
  .number { padding-right: 6pt; text-align: right; font-variant-numeric: tabular-nums }
  .title div:first-child { font-weight: bold }
  .signature { padding-left: 6pt }
  td.signature { height: 24pt; border-left: 0.5pt solid gray }
  footer { padding-top: 10pt }
  footer dl { grid-template-columns: auto auto; justify-content: end; gap: 3pt 24pt }
  footer dd { padding-right: 6pt; text-align: right }
  .signature-lines { display: flex; gap: 30pt; margin-top: 44pt }
  .signature-lines div { flex: 1; padding-top: 3pt; border-top: 0.5pt solid }
  p { margin: 18pt 0 0; font-size: 8pt }
`

function renderLines(lines) {
  return lines
    .filter(Boolean)
    .map((line) => `<div>${escapeHtml(line)}</div>`)
    .join('')
}

function renderFields(fields) {
  const items = fields.map(
    ({ label, value }) => `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value ?? '')}</dd>`,
  )
  return `<dl>${items.join('')}</dl>`
}

function renderHeaderCell({ label, widthPercent, className = '' }) {
  return `<th class="${className}" style="width: ${widthPercent}%">${escapeHtml(label)}</th>`
}

function renderRow(columns, record) {
  const cells = columns.map(
    ({ getLines, className = '' }) =>
      `<td class="${className}">${renderLines(getLines(record))}</td>`,
  )
  return `<tr>${cells.join('')}</tr>`
}

/**
 * Renders `report` as an HTML document and escapes all of its text. `headerFields` and `totals`
 * hold `{ label, value }`, where a null value becomes a line to fill in by hand. A column is
 * `{ label, widthPercent, className, getLines }`.
 */
export function renderReportHtml(report, pageCss = '') {
  const { columns, records } = report
  return `<!doctype html>
<html lang="${escapeHtml(report.locale)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(report.title)}</title>
  <style>${pageCss}${REPORT_CSS}</style>
</head>
<body>
  <h1>${escapeHtml(report.heading)}</h1>
  ${renderFields(report.headerFields)}
  <table>
    <thead><tr>${columns.map(renderHeaderCell).join('')}</tr></thead>
    <tbody>${records.map((record) => renderRow(columns, record)).join('\n')}</tbody>
  </table>
  <footer>
    ${renderFields(report.totals)}
    <p>${escapeHtml(report.note)}</p>
    <div class="signature-lines">${renderLines(report.signatureLabels)}</div>
  </footer>
</body>
</html>`
}
