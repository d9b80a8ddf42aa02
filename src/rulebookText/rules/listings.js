// A listing is a table of contents or a subject index.

import { groupBy } from '../arrays'
import { forEachYielding } from '../timeSlicing'

// Dots followed by a page number or, in a subject index, by rule numbers.
const DOT_LEADER =
  /(?:[.·_]\s?){4}\s*(?:\p{L}{1,8}[\s.-]?){0,2}\d[^\s]*(?:\s\S{1,12}){0,8}$|…\s*\d+$/u
const TRAILING_PAGE_NUMBER = /\p{L}.*\s(?:[A-Za-z]{1,3}-)?\d{1,3}$/u
const LISTING_TITLE =
  /^(table of contents|contents|(subject )?index|inhalt(sverzeichnis|sübersicht)?|(stichwort|sach)(verzeichnis|register))$/i

const TITLE_KEY_LENGTH = 24
const NEIGHBOR_RADIUS = 3
const MIN_ENTRY_COUNT = 3
const MIN_ENTRY_DENSITY = 0.6

// In both functions, the simple pattern rejects most lines before the expensive one runs.
const hasDotLeader = ({ text }) => /[.·_]\s?[.·_]|…/.test(text) && DOT_LEADER.test(text.slice(-80))
const hasPageNumber = ({ text }) => /\d$/.test(text) && TRAILING_PAGE_NUMBER.test(text)

const isNumbered = ({ label, division }) => Boolean(label ?? division)

/** Returns the same key for a contents entry and for the heading that it lists. */
function getTitleKey({ text }) {
  return text
    .toLowerCase()
    .replace(/[\s.…]+(seite\s)?\d*$/, '')
    .replace(/[\s.:–-]/g, '')
    .slice(0, TITLE_KEY_LENGTH)
}

function isInDenseRegion(candidateFlags, index) {
  const flags = candidateFlags.slice(
    Math.max(0, index - NEIGHBOR_RADIUS),
    index + NEIGHBOR_RADIUS + 1,
  )
  const count = flags.filter(Boolean).length
  return count >= MIN_ENTRY_COUNT && count > flags.length * MIN_ENTRY_DENSITY
}

/** Sets `isListingEntry` on `pageLines`. Returns the listing's first line if it fills the page. */
function annotatePage(pageLines, isRepeatedLater) {
  const candidateFlags = pageLines.map(
    (line) =>
      hasDotLeader(line) || (isNumbered(line) && (hasPageNumber(line) || isRepeatedLater(line))),
  )
  const titleLine = pageLines.find(({ text }) => LISTING_TITLE.test(text))
  const entries = pageLines.filter(
    (line, index) =>
      candidateFlags[index] &&
      (hasDotLeader(line) ||
        line.start > titleLine?.start ||
        isInDenseRegion(candidateFlags, index)),
  )
  for (const line of entries) line.isListingEntry = true
  if (entries.length < Math.max(MIN_ENTRY_COUNT, pageLines.length / 2)) return undefined

  // An entry that wraps has its page number only on its last line.
  for (const line of pageLines) {
    line.isListingEntry = line.start >= entries[0].start && line.start <= entries.at(-1).start
  }
  return titleLine ?? entries[0]
}

/** Sets `isListingEntry` on `lines`. Resolves to the set of the first lines of listing pages. */
export async function annotateListings(lines, yieldIfDue) {
  const lastLineByTitleKey = new Map()
  await forEachYielding(lines.filter(isNumbered), yieldIfDue, (line) => {
    line.titleKey = getTitleKey(line)
    lastLineByTitleKey.set(line.titleKey, line)
  })
  const isRepeatedLater = (line) =>
    lastLineByTitleKey.get(line.titleKey) !== line &&
    /\p{L}{3}/u.test(line.titleKey) &&
    !/[.:;,]$/.test(line.text)

  const startLines = new Set()
  for (const pageLines of groupBy(lines, ({ page }) => page).values()) {
    const startLine = annotatePage(pageLines, isRepeatedLater)
    if (startLine) startLines.add(startLine)
    await yieldIfDue()
  }
  return startLines
}
