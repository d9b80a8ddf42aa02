// The marker in an event's notes is RangeClear/<matchId>/<date>/<title hash>. It contains no
// whitespace, so it is still found after a calendar server has converted the notes to HTML.
const MARKER_PATTERN = /RangeClear\/([\da-fA-F-]{36})\/(\d{4}-\d\d-\d\d)\/([\da-z]{5})/
const HASH_LENGTH = 5
const HASH_RADIX = 36

/** Ignores whitespace and Unicode normalisation, which a calendar server may change. */
function hashTitle(title) {
  let hash = 0
  for (const character of title.normalize('NFC').replace(/\s/g, '')) {
    hash = (hash * 131 + character.codePointAt(0)) % HASH_RADIX ** HASH_LENGTH
  }
  return hash.toString(HASH_RADIX).padStart(HASH_LENGTH, '0')
}

export function formatMarker(matchId, date, title) {
  return `RangeClear/${matchId}/${date}/${hashTitle(title)}`
}

/** Returns `{ matchId, date, isRenamed }`, or null if `notes` contains no marker. */
export function parseMarker({ title, notes }) {
  const result = MARKER_PATTERN.exec(notes ?? '')
  if (!result) return null
  const [, matchId, date, titleHash] = result
  return { matchId, date, isRenamed: titleHash !== hashTitle(title ?? '') }
}

export function removeMarker(notes) {
  return notes.replace(new RegExp(MARKER_PATTERN, 'g'), '').trim()
}
