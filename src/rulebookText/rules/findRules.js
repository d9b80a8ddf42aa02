import { groupBy } from '../arrays'
import { forEachYielding } from '../timeSlicing'
import { scoreCandidate } from './candidateScore'
import { removeDuplicates } from './duplicates'
import { isDescendant, isSmallNumber } from './labels'
import { findBestSequence, isInitialLabel, splitIntoRuns } from './sequence'
import { isTitleLike } from './textPatterns'

// A numbering scheme is identified by its label prefix, or is one of these two.
const DECIMAL_SCHEME = ''
const INTEGER_SCHEME = 'integer'

const MIN_RUN_LENGTH = 3
const MIN_INTEGER_RULE_COUNT = 5
const MAX_LIST_LENGTH = 40
const MIN_SCHEME_FRACTION = 0.25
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
  return label.hasPeriod || /^\d{3}[a-z]?$/.test(label.number) ? INTEGER_SCHEME : null
}

/** List items are also numbered 1., 2., 3. Such numbers are rules only if they span the book. */
function removeListItems(sequence, otherRuleCount, textLength) {
  const isMainScheme =
    sequence.length >= Math.max(MIN_INTEGER_RULE_COUNT, otherRuleCount * 3) &&
    sequence.at(-1).start - sequence[0].start > textLength / 2 &&
    isSmallNumber(sequence[0].label)
  if (isMainScheme) return sequence

  const allowsSingleNumbers = otherRuleCount < MAX_LIST_LENGTH || sequence.length > MAX_LIST_LENGTH
  function isRuleRun(run) {
    const [{ label }] = run
    if (isSmallNumber(label)) return run.length > MAX_LIST_LENGTH
    if (!label.hasPeriod) return run.length >= MIN_RUN_LENGTH
    return run.length > 1 || (allowsSingleNumbers && label.parts[0] < MIN_YEAR)
  }
  return splitIntoRuns(sequence).filter(isRuleRun).flat()
}

/** A few isolated lines in another scheme are quotations, table rows or product names. */
function isRuleSequence(sequence, maxSequenceLength) {
  const hasRun = splitIntoRuns(sequence).some(({ length }) => length >= MIN_RUN_LENGTH)
  const isUnambiguous = sequence.some(({ label }) => label.hasKeyword || label.parts.length > 1)
  const isFrequent = sequence.length >= maxSequenceLength * MIN_SCHEME_FRACTION
  return isUnambiguous ? hasRun || isFrequent : hasRun && isFrequent
}

/** Removes headings like "3" from `sequence` if most rules like 3.1 have no such heading. */
function removeRareIntegerHeadings(sequence) {
  let heading
  let coveredCount = 0
  for (const { label } of sequence) {
    if (isPlainInteger(label)) heading = label
    if (heading && (label === heading || isDescendant(label, heading))) coveredCount++
  }
  if (coveredCount >= sequence.length * MIN_SCHEME_FRACTION) return sequence
  return sequence.filter(({ label }) => !isPlainInteger(label))
}

/** A list never continues with 101, and only a chapter or part heading restarts the count. */
function canIntegerFollow(previous, line) {
  const [previousNumber, number] = [previous.label.parts[0], line.label.parts[0]]
  if (number > previousNumber) return isSmallNumber(line.label) || previousNumber > MAX_LIST_LENGTH
  return (
    isInitialLabel(line.label) &&
    isSmallNumber(previous.label) === isSmallNumber(line.label) &&
    previous.divisionCount < line.divisionCount
  )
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
      integerSequence = await findBestSequence(members, yieldIfDue, canIntegerFollow)
    } else if (scheme !== null) {
      sequences.push(removeRareIntegerHeadings(await findBestSequence(members, yieldIfDue)))
    }
  }
  const integerRules = removeListItems(
    integerSequence,
    sequences.flat().length,
    lines.at(-1)?.start,
  )

  await yieldIfDue()
  const maxSequenceLength = Math.max(...[integerRules, ...sequences].map(({ length }) => length))
  const ruleSequences = sequences.filter((sequence) => isRuleSequence(sequence, maxSequenceLength))
  await yieldIfDue()
  return new Set([integerRules, ...ruleSequences].flatMap(removeDuplicates))
}
