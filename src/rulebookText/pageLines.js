import { parseLabel } from './rules/labels'

const MAX_LABEL_LENGTH = 16
const MAX_LABEL_GAP_EM = 8

function isOverprint(line, previousLine) {
  const distance = Math.abs(line.left - previousLine.left) + Math.abs(line.y - previousLine.y)
  return line.text === previousLine.text && distance < line.size / 4
}

function isLabelOnly({ text }) {
  return text.length <= MAX_LABEL_LENGTH && /\D/.test(text) && parseLabel(text)?.rest === ''
}

function findLineRightOf(labelLine, lines) {
  const { y, right, size } = labelLine
  return lines
    .filter((line) => Math.abs(line.y - y) < size / 2)
    .filter(({ left }) => left >= right && left < right + size * MAX_LABEL_GAP_EM)
    .sort((a, b) => a.left - b.left)[0]
}

/**
 * Returns a page's lines with their `text`, in content stream order with two corrections: a line
 * drawn twice to simulate bold is kept once, and a rule number drawn separately precedes its text.
 */
export function arrangeLines(collectedLines) {
  for (const line of collectedLines) line.text = line.chunks.join('')
  const lines = collectedLines.filter(
    (line, index) => index === 0 || !isOverprint(line, collectedLines[index - 1]),
  )

  for (const labelLine of lines.filter(isLabelOnly)) {
    const textLine = findLineRightOf(labelLine, lines)
    if (!textLine) continue
    lines.splice(lines.indexOf(labelLine), 1)
    lines.splice(lines.indexOf(textLine), 0, labelLine)
  }
  return lines
}
