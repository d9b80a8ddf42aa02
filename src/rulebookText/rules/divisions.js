// A division is a part, chapter, section or appendix that is introduced by its keyword.

import { groupBy } from '../arrays'
import { endsInReferenceWord, isTitleLike, startsInLowerCase } from './textPatterns'

// A heading closes all open headings of the same or a greater level.
const LEVELS = {
  appendix: 0,
  annex: 0,
  anhang: 0,
  anlage: 0,
  part: 0,
  teil: 0,
  chapter: 1,
  kapitel: 1,
  section: 2,
  abschnitt: 2,
}
const AMBIGUOUS_KEYWORDS = ['part', 'teil', 'section', 'abschnitt']
const CONTINUATION_WORD = /\b(cont(inued)?|forts(etzung)?)\b/i

const KEYWORD = `(${Object.keys(LEVELS).join('|')})`
const ORDINAL = '(\\d+\\.|[ivx]+\\.|(?:ers|zwei|drit|vier|fünf|sechs|sieb|ach|neun|zehn)te[rs])'
const IDENTIFIER =
  '(\\d+[a-z]?|[ivx]+|[a-z](?:[.-]?\\d+[a-z]?)?|one|two|three|four|five|six|seven|eight|nine|ten)'
const DIVISION = new RegExp(
  `^(?:${KEYWORD}\\s${IDENTIFIER}|${ORDINAL}\\s${KEYWORD})(?:[.:]?(?:\\s[–—:-])?\\s|[.:]?$|[:–—])`,
  'i',
)

/** Parses the division at the start of `lineText`. Its `rest` is the text after it. */
export function parseDivision(lineText) {
  const match = DIVISION.exec(lineText)
  if (!match || startsInLowerCase(lineText)) return null
  const keyword = (match[1] ?? match[4]).toLowerCase()
  return {
    keyword,
    identifier: match[2] ?? match[3],
    level: LEVELS[keyword],
    rest: lineText.slice(match[0].length),
  }
}

function isFirstInGroup({ parts }) {
  return parts.length === 1 || parts.at(-1) <= 1
}

function isDivisionHeading(lines, index, ruleLines) {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]]
  const { rest, keyword } = line.division
  if (line.isLarge) return true
  if (rest && !isTitleLike(rest)) return false

  const hasBreakBefore =
    line.isSeparated ||
    previous.page !== line.page ||
    line.followsSentence ||
    (line.startsParagraph && !endsInReferenceWord(previous.text))
  const hasBreakAfter = !next || next.startsParagraph || ruleLines.has(next) || line.isBold
  if (!hasBreakBefore || !hasBreakAfter) return false
  if (!AMBIGUOUS_KEYWORDS.includes(keyword)) return true

  // "Teil 2: 10 Schuss" describes a course of fire, unless a new group of rules follows.
  return lines
    .slice(index + 1, index + 4)
    .some((later) => later.division || (ruleLines.has(later) && isFirstInGroup(later.label)))
}

/** A division of several pages may repeat its heading on each, shortened or with "continued". */
function isRepeatedHeading({ division: { identifier, rest } }, previous) {
  if (identifier !== previous?.division.identifier) return false
  const titles = [rest, previous.division.rest].map((title) => title.toLowerCase())
  const [shorter, longer] = titles.sort((a, b) => a.length - b.length)
  return longer.startsWith(shorter) || CONTINUATION_WORD.test(rest)
}

/** Returns the set of `lines` that are division headings, as opposed to references to them. */
export function findDivisionLines(lines, ruleLines) {
  const candidates = lines.filter(
    (line, index) =>
      line.division && !line.isListingEntry && isDivisionHeading(lines, index, ruleLines),
  )
  const groups = [...groupBy(candidates, ({ division }) => division.keyword).values()]
  return new Set(
    groups.flatMap((group) => {
      const emphasizedLines = group.filter(({ isEmphasized }) => isEmphasized)
      const headings = emphasizedLines.length >= group.length / 2 ? emphasizedLines : group
      return headings.filter((line, index) => !isRepeatedHeading(line, headings[index - 1]))
    }),
  )
}
