import { groupBy } from '../arrays'
import { forEachYielding } from '../timeSlicing'
import { findDivisionLines } from './divisions'
import { isTitleLike } from './textPatterns'

/** Greater than the level of every division. */
export const SUBHEADING_LEVEL = 3

const FONT_SIZE_TOLERANCE = 0.5
const MAX_FONT_SIZE_LEVELS = 2

function hasSameFont(line, other) {
  return line.isBold === other.isBold && Math.abs(line.size - other.size) < FONT_SIZE_TOLERANCE
}

function continuesOnNextLine(lines, index, rest) {
  const [line, next, afterNext] = lines.slice(index, index + 3)
  if (next?.page !== line.page || next.label || next.division) return false
  if (rest) {
    const isSameParagraph = line.isEmphasized && hasSameFont(line, next) && !next.isSeparated
    return isSameParagraph && (line.isLarge || isTitleLike(next.text))
  }
  return isTitleLike(next.text) && (next.isEmphasized || !afterNext || afterNext.startsParagraph)
}

/** Reads the title that starts at `index`. `rest` is the text after its number. */
export function readTitle(lines, index, rest) {
  // A number alone on its line is followed by up to two title lines, too.
  const maxLineCount = rest ? 2 : 3
  let lineCount = 1
  let lastText = rest
  while (lineCount < maxLineCount && continuesOnNextLine(lines, index + lineCount - 1, lastText)) {
    lastText = lines[index + lineCount].text
    lineCount++
  }
  const texts = lines.slice(index, index + lineCount).map(({ text }) => text)
  return { title: texts.join(' ').replace(/\s+/g, ' ').replace(/:$/, ''), lineCount }
}

function isUnnumberedTitle(line, previous, ruleLines) {
  const followsRuleTitle = ruleLines.has(previous) && isTitleLike(previous.text)
  return (
    !line.isListingEntry && !followsRuleTitle && isTitleLike(line.text) && !/\t|:$/.test(line.text)
  )
}

/** In a book without numbering, the largest font sizes that recur on several pages are headings. */
function findHeadingsByFontSize(lines) {
  const candidates = []
  lines.forEach((line, index) => {
    const startsBlock = line.isSeparated || lines[index - 1].page !== line.page
    if (!line.isLarge || !startsBlock || line.isListingEntry || !isTitleLike(line.text)) return
    const { title } = readTitle(lines, index, line.text)
    candidates.push({ line, title, size: Math.round(line.size) })
  })
  const headingSizes = [...groupBy(candidates, ({ size }) => size)]
    .filter(([, group]) => group[0].line.page !== group.at(-1).line.page)
    .map(([size]) => size)
    .sort((a, b) => b - a)
    .slice(0, MAX_FONT_SIZE_LEVELS)
  return new Map(
    candidates
      .filter(({ size }) => headingSizes.includes(size))
      .map(({ line, title, size }) => [line, { title, level: headingSizes.indexOf(size) }]),
  )
}

/** Resolves to a map from the line of each heading that is not a rule to `{ title, level }`. */
export async function findHeadings(lines, ruleLines, yieldIfDue) {
  await yieldIfDue()
  const divisionLines = findDivisionLines(lines, ruleLines)
  if (!ruleLines.size && !divisionLines.size) return findHeadingsByFontSize(lines)

  const chapterSizes = [...divisionLines]
    .filter((line) => line.isEmphasized)
    .map(({ size }) => size)
  const minChapterSize = chapterSizes.length ? Math.min(...chapterSizes) - FONT_SIZE_TOLERANCE : 0
  const headings = new Map()
  let hasSeenRule = false
  let titleEndIndex = 0

  /** Returns undefined if the emphasized line at `index` is not a heading. */
  function getUnnumberedLevel(index) {
    const [previous, line, next] = [lines[index - 1], lines[index], lines[titleEndIndex]]
    if (!isUnnumberedTitle(line, previous, ruleLines)) return undefined
    const precedesRule = ruleLines.has(next) && next.page === line.page
    if (precedesRule && (hasSeenRule || !next.isEmphasized)) return SUBHEADING_LEVEL
    const hasChapterSize = line.isLarge && line.size >= minChapterSize
    return hasSeenRule && hasChapterSize && previous.page !== line.page ? 0 : undefined
  }

  await forEachYielding(lines, yieldIfDue, (line, index) => {
    if (index < titleEndIndex) return
    const isRule = ruleLines.has(line)
    const isDivision = divisionLines.has(line)
    if (!isRule && !isDivision && !(line.isEmphasized && line.startsParagraph)) return
    const rest = isRule ? line.label.rest : (line.division?.rest ?? line.text)
    const { title, lineCount } = readTitle(lines, index, rest)
    titleEndIndex = index + lineCount

    if (isRule) {
      hasSeenRule = true
    } else if (isDivision) {
      headings.set(line, { title, level: line.division.level })
    } else if (!line.division) {
      const level = getUnnumberedLevel(index)
      if (level !== undefined) headings.set(line, { title, level, isUnnumbered: true })
    }
  })
  return headings
}
