import { CONTAINER_ALIASES, normalizeKey } from './fieldAliases'

export const MAX_NESTING_DEPTH = 4

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

function isBlank(value) {
  return value === null || (typeof value === 'string' && !value.trim())
}

/** True for null, blank text, and an array or object that holds nothing else. */
export function isEmpty(value) {
  return isBlank(value) || (typeof value === 'object' && Object.values(value).every(isBlank))
}

const membersCache = new WeakMap()

function getMembersByNormalizedKey(object) {
  if (!membersCache.has(object)) {
    const members = Object.entries(object).map(([key, value]) => [normalizeKey(key), value])
    membersCache.set(object, new Map(members))
  }
  return membersCache.get(object)
}

/** The members of `value` whose keys are among `aliases`, in the order of `aliases`. */
export function findMembers(value, aliases) {
  if (!isObject(value)) return []
  const members = getMembersByNormalizedKey(value)
  return aliases.filter((alias) => members.has(alias)).map((alias) => members.get(alias))
}

function convertToText(value, depth) {
  if (value === null || typeof value === 'boolean' || depth > MAX_NESTING_DEPTH) return ''
  if (isObject(value)) return findText(value, CONTAINER_ALIASES.text, depth + 1)
  if (!Array.isArray(value)) return String(value).trim()
  const texts = value.map((element) => convertToText(element, depth + 1))
  return texts.filter(Boolean).join(', ')
}

/** The first text that `value` has under one of `aliases`, or an empty string. */
export function findText(value, aliases, depth = 0) {
  const texts = findMembers(value, aliases).map((member) => convertToText(member, depth))
  return texts.find(Boolean) ?? ''
}
