import { forEachYielding } from '../timeSlicing'
import { splitIntoBlocks } from './blocks'
import { parseDivision } from './divisions'
import { findRules } from './findRules'
import { findHeadings } from './headings'
import { parseLabel } from './labels'
import { annotateListings } from './listings'
import { findMarginLines } from './margins'
import { annotateParagraphs } from './paragraphs'

const LARGE_FONT_RATIO = 1.12

/** Returns the font size with the most characters, rounded to half a point. */
function findBodyFontSize(lines) {
  const characterCounts = new Map()
  for (const { size, text } of lines) {
    const roundedSize = Math.round(size * 2) / 2
    characterCounts.set(roundedSize, (characterCounts.get(roundedSize) ?? 0) + text.length)
  }
  return [...characterCounts].sort((a, b) => b[1] - a[1])[0]?.[0]
}

const getStarts = (lines) => lines.map(({ start }) => start)

/** Finds a book's rules, headings and paragraphs. Each step annotates the lines for later steps. */
export async function findStructure(allLines, yieldIfDue) {
  const bodyFontSize = findBodyFontSize(allLines)
  const marginLines = await findMarginLines(allLines, bodyFontSize, yieldIfDue)
  const lines = allLines.filter((line) => !marginLines.has(line))

  let divisionCount = 0
  await forEachYielding(lines, yieldIfDue, (line) => {
    line.isLarge = line.size > bodyFontSize * LARGE_FONT_RATIO
    line.isEmphasized = line.isLarge || line.isBold
    line.division = parseDivision(line.text)
    if (line.division) divisionCount++
    line.divisionCount = divisionCount
    line.label = line.division ? null : parseLabel(line.text)
  })
  await annotateParagraphs(lines, yieldIfDue)
  const listingStartLines = await annotateListings(lines, yieldIfDue)
  const ruleLines = await findRules(lines, yieldIfDue)
  const headingsByLine = await findHeadings(lines, ruleLines, yieldIfDue)

  return {
    ...(await splitIntoBlocks(lines, { ruleLines, headingsByLine, listingStartLines }, yieldIfDue)),
    hasBodyText: lines.length > 0,
    marginStarts: getStarts([...marginLines]),
    paragraphStarts: getStarts(lines.filter(({ startsParagraph }) => startsParagraph)),
  }
}
