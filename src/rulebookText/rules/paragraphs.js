import { getQuantile } from '../arrays'
import { forEachYielding } from '../timeSlicing'
import { endsInReferenceWord, endsSentence, isTitleLike, startsInLowerCase } from './textPatterns'

const LIST_ITEM = /^([•▪●■–-]|\(?(\d{1,2}|[a-z])\))\s|^(\d{1,2}|[a-z])\.\t/
const NEIGHBOR_RADIUS = 12
const RAGGED_MARGIN_EM = 6
const FONT_CHANGE_RATIO = 0.1

// Baseline distances in em.
const MIN_LINE_SPACING = 0.8
const MAX_LINE_SPACING = 2.2
const DEFAULT_LINE_SPACING = 1.2
const PARAGRAPH_SPACING_RATIO = 1.25

const getSpacing = (line, previous) => (previous.y - line.y) / Math.max(line.size, previous.size)

function findBodySpacing(lines) {
  const spacings = lines
    .slice(1)
    .map((line, index) => getSpacing(line, lines[index]))
    .filter((spacing) => spacing > MIN_LINE_SPACING && spacing < MAX_LINE_SPACING)
  return getQuantile(spacings, 0.25) ?? DEFAULT_LINE_SPACING
}

/** Whether the first word of the next line would have fitted on the line at `index`. */
function isShortLine(lines, index) {
  const line = lines[index]
  const next = lines[index + 1]
  let columnRight = line.right
  for (const other of lines.slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS)) {
    if (other.left < line.right && other.right > columnRight) columnRight = other.right
  }
  const wordWidth = ((next.right - next.left) * next.text.search(/\s|$/)) / next.text.length
  return line.right + wordWidth + RAGGED_MARGIN_EM * line.size < columnRight
}

function continuesSentence(line, previous) {
  if (startsInLowerCase(line.text) || previous.text.endsWith('-')) return true
  if (!line.label || !endsInReferenceWord(previous.text)) return false
  // A title like "General Rules" also ends in a reference word.
  return !(previous.isBold || previous.division || isTitleLike(previous.label?.rest ?? ''))
}

/**
 * Sets three flags on each line: `followsSentence`; `isSeparated`, after a vertical gap or a change
 * of font size; and `startsParagraph`, for which a list marker or a short previous line suffices.
 */
export async function annotateParagraphs(lines, yieldIfDue) {
  const paragraphSpacing = findBodySpacing(lines) * PARAGRAPH_SPACING_RATIO

  await forEachYielding(lines, yieldIfDue, (line, index) => {
    const previous = lines[index - 1]
    line.isSeparated =
      !previous ||
      Math.abs(line.size - previous.size) > FONT_CHANGE_RATIO * line.size ||
      (line.page === previous.page && getSpacing(line, previous) > paragraphSpacing)
    line.followsSentence = Boolean(previous) && endsSentence(previous.text)
    line.startsParagraph =
      line.isSeparated ||
      LIST_ITEM.test(line.text) ||
      (/^\d{1,2}\.\s/.test(line.text) && line.followsSentence) ||
      (!continuesSentence(line, previous) && isShortLine(lines, index - 1))
  })
}
