import { countValuesUpTo, groupBy } from '../arrays'
import { forEachYielding } from '../timeSlicing'
import { scoreCandidate } from './candidateScore'
import { formatDigits, isDescendant, isSmallNumber } from './labels'
import { findBestSequence, splitIntoRuns } from './sequence'
import { isTitleLike } from './textPatterns'

// A numbering scheme is identified by its label prefix, or is one of these two.
const DECIMAL_SCHEME = ''
const INTEGER_SCHEME = 'integer'

const MIN_RUN_LENGTH = 3
const MIN_INTEGER_RULE_COUNT = 5
const MAX_LIST_LENGTH = 40
const MIN_YEAR = 1900

const isPlainInteger = ({ prefix, parts, hasKeyword }) =>
  !prefix && !hasKeyword && parts.length === 1

/** "3" or "3." is the heading of 3.1, 3.2 …, or a rule by itself, or no label at all (null). */
function getScheme(line, nextCandidate) {
  const { label } = line
  if (!isPlainInteger(label)) return label.prefix
  const hasChild = nextCandidate && isDescendant(nextCandidate.label, label)
  if (isSmallNumber(label) && isTitleLike(label.rest) && (line.isLarge || hasChild)) {
    return DECIMAL_SCHEME
  }
  return label.hasPeriod || /^\d{3}\t/.test(line.text) ? INTEGER_SCHEME : null
}

/** List items are also numbered 1., 2., 3. Such numbers are rules only if they span the book. */
function removeListItems(sequence, otherRuleCount, textLength) {
  const isMainScheme =
    sequence.length >= Math.max(MIN_INTEGER_RULE_COUNT, otherRuleCount * 3) &&
    sequence.at(-1).start - sequence[0].start > textLength / 2 &&
    isSmallNumber(sequence.at(-1).label)
  if (isMainScheme) return sequence

  const allowsSingleNumbers = otherRuleCount < MAX_LIST_LENGTH || sequence.length > MAX_LIST_LENGTH
  function isRuleRun(run) {
    const [{ label }] = run
    if (isSmallNumber(label)) return run.length > MAX_LIST_LENGTH
    return run.length > 1 || (allowsSingleNumbers && label.hasPeriod && label.parts[0] < MIN_YEAR)
  }
  return splitIntoRuns(sequence).filter(isRuleRun).flat()
}

/** A few isolated lines in another scheme are quotations, table rows or product names. */
function isRuleSequence(sequence, maxSequenceLength) {
  const hasRun = splitIntoRuns(sequence).some(({ length }) => length >= MIN_RUN_LENGTH)
  const isUnambiguous = sequence.some(({ label }) => label.hasKeyword || label.parts.length > 1)
  if (!isUnambiguous) return hasRun && sequence.length === maxSequenceLength
  return hasRun || sequence.length >= maxSequenceLength / 4
}

/** Of lines with equal numbers, keeps those in the longest runs, or else the best-scoring line. */
function removeDuplicates(sequence) {
  const runLengths = new Map()
  for (const run of splitIntoRuns(sequence)) {
    for (const line of run) runLengths.set(line, Math.min(run.length, MIN_RUN_LENGTH))
  }
  return [...groupBy(sequence, ({ label }) => formatDigits(label)).values()].flatMap((lines) => {
    const maxRunLength = Math.max(...lines.map((line) => runLengths.get(line)))
    if (maxRunLength === 1) return lines.sort((a, b) => b.score - a.score)[0]
    return lines.filter((line) => runLengths.get(line) === maxRunLength)
  })
}

/** Plain integers can restart only at 1, and only after a chapter or part heading. */
function findIntegerSequence(candidates, lines, yieldIfDue) {
  const divisionStarts = lines.filter(({ division }) => division).map(({ start }) => start)
  const countDivisions = ({ start }) => countValuesUpTo(divisionStarts, start)
  return findBestSequence(candidates, yieldIfDue, {
    canRestart: (previous, line) =>
      line.label.parts[0] === 1 &&
      isSmallNumber(previous.label) &&
      countDivisions(previous) < countDivisions(line),
  })
}

/** Resolves to the set of `lines` that start a numbered rule. */
export async function findRules(lines, yieldIfDue) {
  const candidates = []
  await forEachYielding(lines, yieldIfDue, (line, index) => {
    if (!line.label || line.isListingEntry) return
    line.score = scoreCandidate(line, lines[index - 1], lines[index + 1])
    candidates.push(line)
  })
  await forEachYielding(candidates, yieldIfDue, (line, index) => {
    line.scheme = getScheme(line, candidates[index + 1])
  })

  const sequences = []
  let integerSequence = []
  for (const [scheme, members] of groupBy(candidates, (line) => line.scheme)) {
    if (scheme === INTEGER_SCHEME) {
      integerSequence = await findIntegerSequence(members, lines, yieldIfDue)
    } else if (scheme !== null) {
      sequences.push(await findBestSequence(members, yieldIfDue))
    }
  }
  const integerRules = removeListItems(
    integerSequence,
    sequences.flat().length,
    lines.at(-1)?.start,
  )

  await yieldIfDue()
  const maxSequenceLength = Math.max(...[integerRules, ...sequences].map(({ length }) => length))
  const otherRules = sequences
    .filter((sequence) => isRuleSequence(sequence, maxSequenceLength))
    .flatMap(removeDuplicates)
  return new Set([...otherRules, ...integerRules])
}
