import { forEachYielding } from '../timeSlicing'
import { readTitle, SUBHEADING_LEVEL } from './headings'
import { isDescendant, isSmallNumber } from './labels'
import { isTitleLike } from './textPatterns'

const MAX_HEADING_PART_COUNT = 2
const MAX_PLAIN_TITLE_LENGTH = 60

/** Returns the title of a rule that heads a section, like "10.5 Unsafe Gun Handling", or null. */
function readRuleTitle(lines, index, ruleLines) {
  const [{ label, isEmphasized }, next] = lines.slice(index, index + 2)
  if (label.parts.length > MAX_HEADING_PART_COUNT) return null
  const { title, lineCount } = readTitle(lines, index, label.rest)
  if (!label.rest) return lineCount > 1 ? title : null
  const isPlainTitle =
    next &&
    (next.startsParagraph || ruleLines.has(next)) &&
    label.rest.length <= MAX_PLAIN_TITLE_LENGTH &&
    !label.rest.endsWith(':') &&
    isSmallNumber(label)
  return isTitleLike(label.rest) && (isEmphasized || isPlainTitle) ? title : null
}

/** Whether `line` is an outdented item like "20.", which ends the preceding `rule` 19.6. */
function isNextOuterItem({ label, left, size }, rule) {
  return (
    label?.hasPeriod &&
    label.parts.length === 1 &&
    rule?.label.parts.length > 1 &&
    label.parts[0] === rule.label.parts[0] + 1 &&
    left < rule.left - size
  )
}

/**
 * Splits the book into blocks, each of which ends where the next starts. A block has a `start` and
 * a `headingIndex`. A rule's block also has `number`, `numberStart`, `textStart` and `parentIndex`.
 */
export async function splitIntoBlocks(lines, structure, yieldIfDue) {
  const { ruleLines, headingsByLine, listingStartLines } = structure
  const blocks = [{ start: 0 }]
  const headings = []
  let headingStack = []
  let ruleStack = []

  function pushHeading(line, { title, level, isUnnumbered, label }) {
    headingStack = headingStack.filter(
      (open) => open.level < level && !(open.isUnnumbered && open.size <= line.size),
    )
    const index = headings.length
    headings.push({ title, page: line.page, depth: headingStack.length })
    headingStack.push({ index, size: line.size, level, isUnnumbered, label })
    return index
  }

  function pushRule(line, title) {
    const { label, start, text } = line
    const isClosedByRule = (heading) =>
      heading.label?.prefix === label.prefix &&
      !isDescendant(label, heading.label) &&
      isSmallNumber(label)
    headingStack = headingStack.filter((heading) => !isClosedByRule(heading))
    ruleStack = ruleStack.filter((rule) => isDescendant(label, rule.label))

    const enclosingHeadingIndex = headingStack.at(-1)?.index
    const level = SUBHEADING_LEVEL + label.parts.length
    const ownHeadingIndex = title ? pushHeading(line, { title, label, level }) : undefined
    blocks.push({
      start,
      headingIndex: enclosingHeadingIndex ?? ownHeadingIndex,
      number: label.number,
      numberStart: start + label.offset,
      textStart: start + text.length - label.rest.length,
      parentIndex: ruleStack.at(-1)?.index,
    })
    ruleStack.push({ index: blocks.length - 1, label, left: line.left })
  }

  await forEachYielding(lines, yieldIfDue, (line, index) => {
    if (ruleLines.has(line)) {
      pushRule(line, readRuleTitle(lines, index, ruleLines))
    } else if (headingsByLine.has(line)) {
      blocks.push({ start: line.start, headingIndex: pushHeading(line, headingsByLine.get(line)) })
    } else if (listingStartLines.has(line) && blocks.at(-1).number) {
      blocks.push({ start: line.start })
    } else if (isNextOuterItem(line, ruleStack.at(-1))) {
      blocks.push({ start: line.start, headingIndex: blocks.at(-1).headingIndex })
    }
  })
  return { blocks, headings }
}
