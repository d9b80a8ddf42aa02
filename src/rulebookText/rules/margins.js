import { getQuantile, groupBy } from '../arrays'
import { parseLabel } from './labels'

const PAGE_NUMBER = /^[-–\s]*((page|seite)\s)?(\d+|[ivx]+)(\s?(of|von|\/)\s?\d+)?[-–\s]*$/i
const FOOTNOTE_START = /^(\d{1,2}|\*+)\)?\s?\p{L}/u

const MAX_MARGIN_ROW_COUNT = 4
const SAME_ROW_POINTS = 2
const NEIGHBOR_RADIUS = 4
// Left and right pages may alternate between two headers.
const MAX_PAGE_DISTANCE = 2
const MIN_REPEATED_FRACTION = 0.6

// Font sizes relative to the body text.
const FOOTNOTE_FONT_RATIO = 0.8
const SMALL_FONT_RATIO = 0.92
const HEADING_FONT_RATIO = 1.1

/** Of `lines` sorted from a page edge inwards, returns those before the last gap of `minGap`. */
function takeSeparatedLines(lines, minGap) {
  if (lines.length <= 2) return lines.slice(0, 1)
  let lineCount = 0
  let rowCount = 0
  for (let index = 1; index < lines.length && rowCount < MAX_MARGIN_ROW_COUNT; index++) {
    const gap = Math.abs(lines[index].y - lines[index - 1].y)
    if (gap > SAME_ROW_POINTS) rowCount++
    if (gap >= minGap) lineCount = index
  }
  return lines.slice(0, lineCount)
}

function createCandidates(edgeLines, { isFooter }) {
  return edgeLines.map((line) => ({
    line,
    isFooter,
    isOutermost: Math.abs(line.y - edgeLines[0].y) <= SAME_ROW_POINTS,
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
  const minGap = Math.min(3 * bodyFontSize, 1.3 * lineHeight)
  return [
    ...createCandidates(takeSeparatedLines(topDown, minGap), { isFooter: false }),
    ...createCandidates(takeSeparatedLines(bottomUp, minGap), { isFooter: true }),
  ]
}

/** Whether a nearby page has the same text as `row[index]` at the same height. */
function isRepeatedNearby(row, index, bodyFontSize) {
  const { line, letters, isFooter } = row[index]
  // Pages that start with "Chapter 2" and "Chapter 3", or "§ 2" and "§ 3", share no header.
  const areDigitsSignificant =
    !isFooter &&
    (line.size > bodyFontSize * HEADING_FONT_RATIO ||
      /^\S+\s\d+$/.test(line.text) ||
      parseLabel(line.text)?.parts.length > 1)
  return row
    .slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS + 1)
    .filter((other) => other.line.page !== line.page)
    .filter((other) => Math.abs(other.line.page - line.page) <= MAX_PAGE_DISTANCE)
    .some((other) =>
      areDigitsSignificant ? other.line.text === line.text : other.letters === letters,
    )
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
  return marginLines
}
