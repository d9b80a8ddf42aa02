import { groupBy } from '../arrays'
import { formatDigits } from './labels'
import { isInitialLabel, splitAtRestarts, splitIntoRuns } from './sequence'

const MIN_RULES_PER_GAP = 6
const DOMINANT_RUN_RATIO = 3

/** Whether `segment` counts from the first number upwards with few gaps, as a book's part does. */
function isCompleteNumbering(segment) {
  const gapCount = splitIntoRuns(segment).length - 1
  return isInitialLabel(segment[0].label) && segment.length >= gapCount * MIN_RULES_PER_GAP
}

/**
 * Removes quotations and change lists from `sequence`: lines outside a complete numbering whose
 * number also occurs in a much longer run of consecutive numbers.
 */
export function removeDuplicates(sequence) {
  const runLengths = new Map()
  for (const run of splitIntoRuns(sequence)) {
    for (const line of run) runLengths.set(line, run.length)
  }
  const linesByDigits = groupBy(sequence, ({ label }) => formatDigits(label))
  const isDuplicate = (line) =>
    linesByDigits
      .get(formatDigits(line.label))
      .some((other) => runLengths.get(other) >= runLengths.get(line) * DOMINANT_RUN_RATIO)

  return splitAtRestarts(sequence).flatMap((segment) =>
    isCompleteNumbering(segment) ? segment : segment.filter((line) => !isDuplicate(line)),
  )
}
