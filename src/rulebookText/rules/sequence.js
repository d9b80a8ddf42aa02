import { forEachYielding } from '../timeSlicing'

// Transition scores between two consecutive labels.
const SUCCESSOR = 2
const FORWARD_JUMP = -0.5
const RESTART = -4

const MAX_PREDECESSOR_COUNT = 30

const areInitialParts = (parts) => parts.every((part) => part <= 1)

/** Whether a numbering can start with `label`, as with 1, 1.1, 0.1 and 101. */
export function isInitialLabel({ parts }) {
  return areInitialParts([parts[0] % 100, ...parts.slice(1)])
}

function scoreTransition(previous, label) {
  const level = label.parts.findIndex((part, index) => part !== previous.parts[index])
  if (level === -1) {
    const hasSameDepth = label.parts.length === previous.parts.length
    return hasSameDepth && label.suffix > previous.suffix ? SUCCESSOR : RESTART
  }
  if (level === previous.parts.length) {
    return areInitialParts(label.parts.slice(level)) ? SUCCESSOR : FORWARD_JUMP
  }
  const increment = label.parts[level] - previous.parts[level]
  if (increment < 0) return RESTART
  return increment === 1 && areInitialParts(label.parts.slice(level + 1)) ? SUCCESSOR : FORWARD_JUMP
}

/**
 * Finds the subsequence of `candidates` with the highest sum of line and transition scores, by
 * dynamic programming. A restart costs more than one line can score, so a single number that is
 * out of order is excluded. `canFollow` can forbid a jump or restart between two lines.
 */
export async function findBestSequence(candidates, yieldIfDue, canFollow = () => true) {
  const paths = []
  let bestPath = null

  await forEachYielding(candidates, yieldIfDue, (line) => {
    const path = { line, score: line.score, previous: null }
    const recentPaths = paths.slice(-MAX_PREDECESSOR_COUNT)
    for (const previous of bestPath ? [bestPath, ...recentPaths] : recentPaths) {
      const transition = scoreTransition(previous.line.label, line.label)
      if (transition !== SUCCESSOR && !canFollow(previous.line, line)) continue
      const score = previous.score + transition + line.score
      if (score > path.score) Object.assign(path, { score, previous })
    }
    paths.push(path)
    if (path.score > (bestPath?.score ?? 0)) bestPath = path
  })

  const sequence = []
  for (let path = bestPath; path; path = path.previous) sequence.push(path.line)
  return sequence.reverse()
}

function splitSequence(sequence, isBoundary) {
  const groups = []
  sequence.forEach((line, index) => {
    const previous = sequence[index - 1]
    if (!previous || isBoundary(scoreTransition(previous.label, line.label))) groups.push([line])
    else groups.at(-1).push(line)
  })
  return groups
}

/** Splits `sequence` into runs of consecutive numbers. */
export function splitIntoRuns(sequence) {
  return splitSequence(sequence, (transition) => transition !== SUCCESSOR)
}

/** Splits `sequence` into segments of ascending numbers. */
export function splitAtRestarts(sequence) {
  return splitSequence(sequence, (transition) => transition === RESTART)
}
