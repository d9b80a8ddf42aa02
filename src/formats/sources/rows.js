const MAX_LABEL_LENGTH = 200

// The messages of these codes ask the user to correct a form, which is impossible for a source.
const SOURCE_ERROR_CODES = {
  required: 'sourceValueMissing',
  tooLong: 'sourceValueTooLong',
  notADate: 'sourceDateUnreadable',
}

/** Composes Unicode characters and collapses whitespace and control characters to one space. */
export function normalizeText(text = '') {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
}

/** TextDecoder substitutes U+FFFD for bytes that are not valid UTF-8. */
export function hasEncodingError(text) {
  return text.includes('\uFFFD')
}

export function findDuplicates(values) {
  const seen = new Set()
  const duplicates = new Set()
  for (const value of values) {
    if (seen.has(value)) duplicates.add(value)
    seen.add(value)
  }
  return duplicates
}

/**
 * Partitions rows into the `valid` values that `validateRow` returns, and `skippedRows` with the
 * first error of each. Of several values with the same `idField`, only the first is valid.
 */
export function* partitionRows(rows, { validateRow, idField, labelField }) {
  const validById = new Map()
  const skippedRows = []

  function findValueErrors(value) {
    const damagedField = Object.keys(value).find((field) => hasEncodingError(String(value[field])))
    if (damagedField) return { [damagedField]: { code: 'sourceNotUtf8' } }
    if (validById.has(value[idField])) return { [idField]: { code: 'sourceValueDuplicate' } }
    return null
  }

  for (const row of rows) {
    const result = validateRow(row)
    const errorsByField = result.problems ?? findValueErrors(result.value)
    if (errorsByField) {
      const [field, error] = Object.entries(errorsByField)[0]
      skippedRows.push({
        position: row.position,
        label: normalizeText(row[labelField]).slice(0, MAX_LABEL_LENGTH),
        field,
        error: { ...error, code: SOURCE_ERROR_CODES[error.code] ?? error.code },
      })
    } else {
      validById.set(result.value[idField], result.value)
    }
    yield
  }
  return { valid: Array.from(validById.values()), skippedRows }
}
