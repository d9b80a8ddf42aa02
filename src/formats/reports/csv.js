import Papa from 'papaparse'

// These regions use a decimal point, and still separate columns with a semicolon.
const SEMICOLON_REGION_CODES = ['CH', 'LI']
const FORMULA_PREFIX = /^\s*[=+\-@]/

/** Marks `amount` as money, which is written with exactly two decimals. */
export function createAmountCell(amount) {
  return { amount }
}

// Papa's `escapeFormulae` option would also turn the number -32,50 into text.
function escapeFormula(text) {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text
}

function formatCell(cell, decimalMark) {
  if (cell === null || cell === undefined) return ''
  if (typeof cell === 'string') return escapeFormula(cell)
  const digits = typeof cell === 'number' ? String(cell) : cell.amount.toFixed(2)
  return digits.replace('.', decimalMark)
}

/** Returns a header row and one row per record. A column is `{ label, getValue }`. */
export function buildCsvRows(columns, records) {
  return [
    columns.map(({ label }) => label),
    ...records.map((record) => columns.map(({ getValue }) => getValue(record))),
  ]
}

/** Serializes `rows` for Excel in `region`. A cell is a string, number, amount cell or null. */
export function serializeCsv(rows, region) {
  const decimalMark = region.decimalMark === ',' ? ',' : '.'
  const delimiter = decimalMark === ',' || SEMICOLON_REGION_CODES.includes(region.code) ? ';' : ','
  const formattedRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)))
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(formattedRows, { delimiter })}\r\n`
}
