import {
  CITES_LAW,
  endsInReferenceWord,
  STARTS_WITH_MONTH,
  STARTS_WITH_SUBSECTION,
  STARTS_WITH_UNIT,
  startsInLowerCase,
} from './textPatterns'

// On the same scale as the transition scores in sequence.js.
const SCORES = {
  afterGap: 1.5,
  afterSentence: 1,
  afterShortLine: 0.5,
  insideSentence: -1.5,
  afterReferenceWord: -4,
  beforeLowerCase: -2,
  beforeNoLetters: -3,
  beforeUnitOrLaw: -4,
  beforeMonth: -10,
  beforeTab: 0.75,
  emphasized: 0.75,
}

function scorePreviousLine(line, previous) {
  if (line.isSeparated) return SCORES.afterGap
  if (line.followsSentence) return SCORES.afterSentence
  if (!endsInReferenceWord(previous.text)) {
    return line.startsParagraph ? SCORES.afterShortLine : SCORES.insideSentence
  }
  return line.startsParagraph ? 0 : SCORES.afterReferenceWord
}

function scoreFollowingText({ prefix, hasPeriod }, text) {
  if (!/\p{L}/u.test(text)) return SCORES.beforeNoLetters
  if (STARTS_WITH_UNIT.test(text) || STARTS_WITH_SUBSECTION.test(text)) {
    return SCORES.beforeUnitOrLaw
  }
  if (prefix === '§' && CITES_LAW.test(text)) return SCORES.beforeUnitOrLaw
  if (hasPeriod && STARTS_WITH_MONTH.test(text)) return SCORES.beforeMonth
  return startsInLowerCase(text) || /^[),;&/]|^\(\D{4}/.test(text) ? SCORES.beforeLowerCase : 0
}

/** Scores the evidence that the labelled `line` starts a rule. A positive score means likely. */
export function scoreCandidate(line, previous, next) {
  const { label, text } = line
  const hasTab = text[text.length - label.rest.length - 1] === '\t'
  const followingText = label.rest || (next && !next.label ? next.text : '')
  return (
    scorePreviousLine(line, previous) +
    scoreFollowingText(label, followingText) +
    (hasTab ? SCORES.beforeTab : 0) +
    (line.startsBold || line.isLarge ? SCORES.emphasized : 0)
  )
}
