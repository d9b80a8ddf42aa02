// A listing is a table of contents or a subject index.

import { groupBy } from '../arrays'
import { forEachYielding } from '../timeSlicing'
import { formatDigits } from './labels'

// Dots followed by a page number or, in a subject index, by rule numbers.
const DOT_LEADER =
  /(?:[.·_]\s?){4}\s*(?:\p{L}{1,8}[\s.-]?){0,2}§?\s?\d[^\s]*(?:\s\S{1,12}){0,8}$|…\s*\d+$/u
const TRAILING_PAGE_NUMBER = /\p{L}.*\s(?:[A-Za-z]{1,3}-)?\d{1,3}$/u
const LISTING_TITLE =
  /^((table of )?contents|(subject |alphabetical )?index|inhalt(sverzeichnis|sübersicht)?|(stichwort|schlagwort|sach)(verzeichnis|register)):?$/i
const PROSE_END = /[a-zäöüß]{3}[)"“”]?\.$/
const CLAUSE_END = /[.:;,]$/

const DOT_LEADER_SEARCH_LENGTH = 80
const TITLE_KEY_LENGTH = 24
const NEIGHBOR_RADIUS = 3
const MIN_ENTRY_COUNT = 3
const MIN_ENTRY_DENSITY = 0.6

const getTitle = ({ label, division }) => (label ?? division).rest

// In both functions, the simple pattern rejects most lines before the expensive one runs.
const hasDotLeader = ({ text }) =>
  /[.·_]\s?[.·_]|…/.test(text) && DOT_LEADER.test(text.slice(-DOT_LEADER_SEARCH_LENGTH))
const hasPageNumber = (line) => /\d$/.test(line.text) && TRAILING_PAGE_NUMBER.test(getTitle(line))

const isNumbered = (line) => Boolean(line?.label ?? line?.division)

function getNumberKey({ label, division }) {
  return label ? label.prefix + formatDigits(label) : division.keyword + division.identifier
}

/** Returns the same key for a contents entry and for the heading that it lists. */
function getTitleKey({ text }) {
  return text
    .toLowerCase()
    .replace(/[\s.…]+(seite\s)?\d*$/, '')
    .replace(/[\s.:–-]/g, '')
    .slice(0, TITLE_KEY_LENGTH)
}

/** Links each numbered line to the lines that repeat its number or its title. */
async function annotateRepetitions(numberedLines, yieldIfDue) {
  const lastLineByNumber = new Map()
  const lastLineByTitle = new Map()
  await forEachYielding(numberedLines, yieldIfDue, (line) => {
    const numberKey = getNumberKey(line)
    const sameNumberLine = lastLineByNumber.get(numberKey)
    line.firstOccurrence = sameNumberLine?.firstOccurrence ?? line
    if (sameNumberLine) sameNumberLine.nextOccurrence = line
    lastLineByNumber.set(numberKey, line)

    const titleKey = getTitleKey(line)
    if (lastLineByTitle.has(titleKey)) lastLineByTitle.get(titleKey).isTitleRepeated = true
    if (/\p{L}{3}/u.test(getTitle(line))) lastLineByTitle.set(titleKey, line)
  })
}

function isEntryCandidate(line, index, pageLines) {
  if (hasDotLeader(line)) return true
  if (!isNumbered(line) || CLAUSE_END.test(line.text)) return false
  if (hasPageNumber(line)) return true
  if (![pageLines[index - 1], pageLines[index + 1]].some(isNumbered)) return false
  // A chapter may start with an overview of its own sections.
  const isRepeatedInDivision =
    line.label?.parts.length > 1 &&
    line.nextOccurrence?.startsParagraph &&
    line.nextOccurrence.divisionCount === line.divisionCount
  return line.isTitleRepeated || isRepeatedInDivision
}

function isInDenseRegion(candidateFlags, index) {
  const windowStart = Math.max(0, index - NEIGHBOR_RADIUS)
  const flags = candidateFlags.slice(windowStart, index + NEIGHBOR_RADIUS + 1)
  const count = flags.filter(Boolean).length
  return count >= MIN_ENTRY_COUNT && count > flags.length * MIN_ENTRY_DENSITY
}

/** Finds entries by their layout. Returns the first one if the listing fills the page. */
function annotatePage(pageLines) {
  const candidateFlags = pageLines.map(isEntryCandidate)
  const denseFlags = candidateFlags.map(
    (isCandidate, index) => isCandidate && isInDenseRegion(candidateFlags, index),
  )
  // The window around the first entry is half empty, so that entry relies on the second.
  const entries = pageLines.filter(
    (line, index) =>
      candidateFlags[index] && (denseFlags[index] || denseFlags[index + 1] || hasDotLeader(line)),
  )
  for (const line of entries) line.isListingEntry = true
  if (entries.length < Math.max(MIN_ENTRY_COUNT, pageLines.length / 2)) return undefined

  // An entry that wraps has its page number only on its last line.
  for (const line of pageLines) {
    line.isListingEntry = line.start >= entries[0].start && line.start <= entries.at(-1).start
  }
  return entries[0]
}

function listsLaterLine({ nextOccurrence }, nextLine) {
  if (!nextOccurrence) return false
  return isNumbered(nextLine) || nextOccurrence.startsParagraph || nextOccurrence.followsSentence
}

/**
 * Finds the entries after a title like "Contents": lines whose number also occurs outside the
 * listing. It ends at the first sentence, or where its first entry recurs. Returns the entry count.
 */
function annotateTitledListing(lines, titleIndex) {
  const followsBody = titleIndex > lines.length / 2
  const listsEarlierLine = (line) => line.firstOccurrence.start < lines[titleIndex].start
  let firstEntry
  let entryCount = 0
  for (let index = titleIndex + 1; index < lines.length; index++) {
    const line = lines[index]
    if (PROSE_END.test(line.text) || LISTING_TITLE.test(line.text)) break
    if (isNumbered(line)) {
      if (!followsBody && line === firstEntry?.nextOccurrence) break
      const isEntry =
        line.isListingEntry ||
        hasPageNumber(line) ||
        (followsBody && listsEarlierLine(line)) ||
        listsLaterLine(line, lines[index + 1])
      if (!isEntry && line.division) break
      line.isListingEntry = isEntry
      firstEntry ??= line
    }
    if (line.isListingEntry || /\d,?$/.test(line.text)) entryCount++
  }
  return entryCount
}

/** Sets `isListingEntry` on `lines`. Resolves to the set of the lines that start a listing. */
export async function annotateListings(lines, yieldIfDue) {
  await annotateRepetitions(lines.filter(isNumbered), yieldIfDue)

  const startLines = new Set()
  for (const pageLines of groupBy(lines, ({ page }) => page).values()) {
    const startLine = annotatePage(pageLines)
    if (startLine) startLines.add(startLine)
    await yieldIfDue()
  }

  await forEachYielding(lines, yieldIfDue, (line, index) => {
    if (!LISTING_TITLE.test(line.text)) return
    const isHeading = line.isEmphasized || line.isSeparated || lines[index - 1].page !== line.page
    if (isHeading && annotateTitledListing(lines, index) >= MIN_ENTRY_COUNT) startLines.add(line)
  })
  return startLines
}
