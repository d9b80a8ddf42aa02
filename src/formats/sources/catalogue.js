import { checkTyped, optional, resolveSourceUrl, rulebookInputSchema, urlField } from '../../season'
import { CATALOGUE_ALIASES, normalizeKey } from './fieldAliases'
import { parseHtmlRows } from './htmlRows'
import { parseJsonRows } from './jsonRows'
import { normalizeText, partitionRows } from './rows'

const catalogueItemSchema = rulebookInputSchema
  .fork('discipline', (field) => optional(field.optional()))
  .keys({ url: urlField.required() })

function parseJsonCatalogueRows(text, customKeys) {
  const aliasesByField = { ...CATALOGUE_ALIASES }
  for (const [field, key] of Object.entries(customKeys)) {
    if (key) aliasesByField[field] = [normalizeKey(key)]
  }
  const requiredFields = { title: customKeys.title ?? 'title', url: customKeys.url ?? 'url' }
  return parseJsonRows(text, aliasesByField, requiredFields)
}

function validateCatalogueRow(row, catalogueUrl) {
  const item = {
    title: normalizeText(row.title),
    discipline: normalizeText(row.discipline),
    version: normalizeText(row.version),
    url: row.url,
  }
  return checkTyped(catalogueItemSchema, item, {
    url: (reference) => resolveSourceUrl(reference, catalogueUrl),
  })
}

/**
 * Parses a JSON list or a web page into `{ items, skippedRows }`, or throws `unreadableSource`.
 * A key in `customKeys` replaces the built-in aliases of its field. Yields after each row.
 */
export function* parseCatalogue(body, catalogueUrl, customKeys = {}) {
  const text = body.trim()
  const isJson = text.startsWith('[') || text.startsWith('{')
  const rows = isJson
    ? yield* parseJsonCatalogueRows(text, customKeys)
    : yield* parseHtmlRows(text, catalogueUrl)

  const { valid, skippedRows } = yield* partitionRows(rows, {
    validateRow: (row) => validateCatalogueRow(row, catalogueUrl),
    idField: 'url',
    labelField: 'title',
  })
  return { items: valid, skippedRows }
}
