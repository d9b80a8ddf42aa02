import { DomUtils, parseDocument } from 'htmlparser2'
import Papa from 'papaparse'

/** Returns the text of every `tagName` element in `html`. */
export function findElementTexts(html, tagName) {
  return DomUtils.getElementsByTagName(tagName, parseDocument(html)).map(DomUtils.textContent)
}

/** Returns a report's header fields and totals as `{ [label]: value }`. */
export function parseReportFields(html) {
  const values = findElementTexts(html, 'dd')
  return Object.fromEntries(
    findElementTexts(html, 'dt').map((label, index) => [label, values[index]]),
  )
}

/** Returns a report's table body as rows of cell texts, with a newline between a cell's lines. */
export function parseReportRows(html) {
  const [, ...bodyRows] = DomUtils.getElementsByTagName('tr', parseDocument(html))
  const getCellText = (cell) => cell.children.map(DomUtils.textContent).join('\n')
  return bodyRows.map((row) => row.children.map(getCellText))
}

export function parseCsv(csv, delimiter) {
  return Papa.parse(csv, { delimiter, newline: '\r\n', skipEmptyLines: true }).data
}
