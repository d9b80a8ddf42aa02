import { getQuantile, groupBy } from '../arrays'
import { parseLabel } from './labels'

const PAGE_NUMBER = /^[-–\s]*((page|seite)\s)?(\d+|[ivx]+)(\s?(of|von|\/)\s?\d+)?[-–\s]*$/i
const FOOTNOTE_START = /^(\d{1,2}|\*+)\)?\s?\p{L}/u

const MAX_MARGIN_ROW_COUNT = 4
const SAME_ROW_POINTS = 2
const MIN_GAP_LINE_HEIGHTS = 1.3
const WIDE_GAP_EM = 3
const NEIGHBOR_RADIUS = 4
// Left and right pages may alternate between two headers.
const MAX_PAGE_DISTANCE = 2
const MIN_REPEATED_FRACTION = 0.6

// Font sizes relative to the body text.
const FOOTNOTE_FONT_RATIO = 0.8
const SMALL_FONT_RATIO = 0.92
const HEADING_FONT_RATIO = 1.1

/**
 * Of `lines` sorted from a page edge inwards, returns those before the last gap of `minGap`.
 * Text of body size after a wide gap is always body text.
 */
function takeSeparatedLines(lines, minGap, bodyFontSize) {
  if (lines.length <= 2) return lines.slice(0, 1)
  let lineCount = 0
  let rowCount = 0
  for (let index = 1; index < lines.length && rowCount < MAX_MARGIN_ROW_COUNT; index++) {
    const gap = Math.abs(lines[index].y - lines[index - 1].y)
    const isWideGap = gap >= WIDE_GAP_EM * bodyFontSize
    if (gap > SAME_ROW_POINTS) rowCount++
    if (gap >= minGap || isWideGap) lineCount = index
    if (isWideGap && lines[index].size >= bodyFontSize * SMALL_FONT_RATIO) break
  }
  return lines.slice(0, lineCount)
}

function createCandidates(edgeLines, { isFooter }) {
  const [outermostLine] = edgeLines
  return edgeLines.map((line) => ({
    line,
    outermostLine,
    isFooter,
    isOutermost: Math.abs(line.y - outermostLine.y) <= SAME_ROW_POINTS,
    letters: line.text.replace(/[\d\s.]+/g, ''),
  }))
}

function findPageCandidates(pageLines, bodyFontSize) {
  const topDown = [...pageLines].sort((a, b) => b.y - a.y)
  const bottomUp = [...topDown].reverse()
  const gaps = topDown
    .slice(1)
    .map(({ y }, index) => topDown[index].y - y)
    .filter((gap) => gap > SAME_ROW_POINTS)
  const lineHeight = getQuantile(gaps, 0.25) ?? 0
  const minGap = lineHeight * MIN_GAP_LINE_HEIGHTS
  return [
    ...createCandidates(takeSeparatedLines(topDown, minGap, bodyFontSize), { isFooter: false }),
    ...createCandidates(takeSeparatedLines(bottomUp, minGap, bodyFontSize), { isFooter: true }),
  ]
}

/** "Page 2" and "Page 3" are one running text. "Chapter 2" and "Chapter 3" are not. */
function hasSignificantDigits({ line, isFooter }, bodyFontSize) {
  const label = parseLabel(line.text)
  if (label?.hasKeyword) return true
  if (isFooter) return false
  const hasHeadingSize = line.size > bodyFontSize * HEADING_FONT_RATIO
  return hasHeadingSize || /^\S+\s\d+$/.test(line.text) || label?.parts.length > 1
}

/** Whether a nearby page has the same text as `row[index]` at the same height. */
function isRepeatedNearby(row, index, bodyFontSize) {
  const { line, letters } = row[index]
  const comparesDigits = hasSignificantDigits(row[index], bodyFontSize)
  return row
    .slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS + 1)
    .filter((other) => other.line.page !== line.page)
    .filter((other) => Math.abs(other.line.page - line.page) <= MAX_PAGE_DISTANCE)
    .some((other) => (comparesDigits ? other.line.text === line.text : other.letters === letters))
}

const getTextKey = ({ letters, line }) => letters + Math.round(line.size)

/** Resolves to the set of `lines` that are running headers, footers, page numbers or footnotes. */
export async function findMarginLines(lines, bodyFontSize, yieldIfDue) {
  const linesByPage = groupBy(lines, ({ page }) => page)
  const candidates = []
  for (const pageLines of linesByPage.values()) {
    candidates.push(...findPageCandidates(pageLines, bodyFontSize))
    await yieldIfDue()
  }

  function isRunningText({ line, isOutermost }, index, row) {
    const isSmall = line.size < bodyFontSize * SMALL_FONT_RATIO
    if (isOutermost && isSmall && row.length > linesByPage.size / 2) return true
    return isRepeatedNearby(row, index, bodyFontSize)
  }

  const linesByY = groupBy(lines, ({ y }) => Math.round(y))
  const marginLines = new Set()
  const runningTextKeys = new Set()
  for (const [y, row] of groupBy(candidates, ({ line }) => Math.round(line.y))) {
    await yieldIfDue()
    const running = row.filter(isRunningText)
    if (running.length < Math.max(2, linesByY.get(y).length * MIN_REPEATED_FRACTION)) continue
    for (const { line } of row) marginLines.add(line)
    for (const candidate of running) runningTextKeys.add(getTextKey(candidate))
  }

  for (const candidate of candidates) {
    const { line, letters, isFooter, isOutermost } = candidate
    // A page of another size has the same header at another height.
    const isKnownText = letters.length > 3 && runningTextKeys.has(getTextKey(candidate))
    const isFootnote =
      isFooter && line.size < bodyFontSize * FOOTNOTE_FONT_RATIO && FOOTNOTE_START.test(line.text)
    if (isFootnote || (isOutermost && (isKnownText || PAGE_NUMBER.test(line.text)))) {
      marginLines.add(line)
    }
  }

  // Equal text below the different titles of two pages is body text.
  for (const { line, outermostLine, isOutermost, isFooter } of candidates) {
    if (!isFooter && !isOutermost && !marginLines.has(outermostLine)) marginLines.delete(line)
  }
  return marginLines
}
