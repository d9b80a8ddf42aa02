import { Refusal } from '../../season'
import { CONTAINER_ALIASES, normalizeKey } from './fieldAliases'
import { findMembers, findText, isEmpty, isObject, MAX_NESTING_DEPTH } from './jsonValues'

// An entry is `{ key, value }`: an element of an array, or a member of an object keyed by id.

const MAX_REPORTED_KEYS = 20

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    throw new Refusal('unreadableSource')
  }
}

/** True for a wrapper such as `{ name, start, matches: [...] }`, which looks like a row itself. */
function containsRows(value, isRow) {
  const lists = findMembers(value, CONTAINER_ALIASES.list)
  return lists.some((list) => Array.isArray(list) && list.some(isRow))
}

/** Every array and object in `json` that could be the list, as `{ key, isArray, entries }`. */
function findLists(json, isRow, key = '', depth = 0) {
  if (Array.isArray(json)) {
    return [{ key, isArray: true, entries: json.map((value) => ({ value })) }]
  }
  if (!isObject(json) || depth > MAX_NESTING_DEPTH) return []

  const members = Object.entries(json).map(([memberKey, value]) => ({ key: memberKey, value }))
  const nestedLists = members
    .filter((member) => !isRow(member.value) || containsRows(member.value, isRow))
    .flatMap((member) => findLists(member.value, isRow, member.key, depth + 1))
  const entries = members.filter((member) => isObject(member.value))
  return [{ key, isArray: false, entries }].concat(nestedLists)
}

const hasListKey = (list) => CONTAINER_ALIASES.list.includes(normalizeKey(list.key))

/** Prefers lists under a known key, then arrays. Equal lists, such as one per year, are joined. */
function joinPreferredLists(lists) {
  const listsByPriority = [lists.filter(hasListKey), lists.filter((list) => list.isArray), lists]
  return listsByPriority.find((group) => group.length > 0).flatMap((list) => list.entries)
}

function isErrorResponse(json) {
  return findMembers(json, CONTAINER_ALIASES.error).some((error) => error && !isEmpty(error))
}

function findEntries(json, isRow) {
  const lists = findLists(json, isRow)
  const listsWithRows = lists.filter((list) => list.entries.some(({ value }) => isRow(value)))
  if (listsWithRows.length > 0) return joinPreferredLists(listsWithRows)

  // Without a valid row, this is an empty list, a list with unknown keys, or no list at all.
  const otherLists = lists.filter((list) => list.isArray || list.entries.length > 0)
  const isSingleRow = isRow(json) && !otherLists.some(hasListKey)
  if (otherLists.length === 0 || isSingleRow || isErrorResponse(json)) return [{ value: json }]
  return joinPreferredLists(otherLists)
}

function listDistinctKeys(entries) {
  const keys = entries.flatMap(({ value }) => (isObject(value) ? Object.keys(value) : []))
  return [...new Set(keys)]
}

/**
 * Parses an array, a list wrapped in an object, or an object keyed by id. Each row has its
 * 1-based `position`, its `key` if it has one, and one string per field of `aliasesByField`.
 * `requiredFields` maps each required field to the name that an error reports for it.
 */
export function* parseJsonRows(text, aliasesByField, requiredFields) {
  const json = parseJson(text)
  if (!isObject(json) && !Array.isArray(json)) throw new Refusal('unreadableSource')

  const hasField = (value, field) => findMembers(value, aliasesByField[field]).length > 0
  const isRow = (value) =>
    isObject(value) && Object.keys(requiredFields).every((field) => hasField(value, field))
  const entries = findEntries(json, isRow)
    .map(({ key, value }, index) => ({ key, value, position: index + 1 }))
    .filter(({ value }) => !isEmpty(value))

  const missingFields = Object.keys(requiredFields).filter(
    (field) => !entries.some(({ value }) => hasField(value, field)),
  )
  if (entries.length > 0 && missingFields.length > 0) {
    throw new Refusal('unreadableSource', {
      missingFields: missingFields.map((field) => requiredFields[field]),
      foundFields: listDistinctKeys(entries).slice(0, MAX_REPORTED_KEYS),
    })
  }

  const rows = []
  for (const { key, value, position } of entries) {
    const row = { key, position }
    for (const [field, aliases] of Object.entries(aliasesByField)) {
      row[field] = findText(value, aliases)
    }
    rows.push(row)
    yield
  }
  return rows
}
