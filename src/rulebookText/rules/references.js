import { NUMBER } from './labels'
import {
  CITES_LAW,
  ENDS_IN_REFERENCE_WORD,
  ENDS_IN_RULE_NOUN,
  STARTS_WITH_UNIT,
} from './textPatterns'

const MENTION = new RegExp(
  `(§\\s?|\\b[A-Z][A-Za-z]{0,6}[.-]?\\s?)?(${NUMBER})(?![\\wäöü]|[.,]\\d)`,
  'g',
)
const LIST_SEPARATOR = /^\s*([,/&–-]|,?\s?(and|or|and\/or|to|through|und|oder|bis|sowie|bzw\.))\s*$/
const CONTEXT_LENGTH = 60

/** "10.5.1" is always a reference. "1.5" and "412" need a word like "see", and "12" one like "Rule". */
function isReferenceContext(digits, textBefore, textAfter) {
  const levelCount = digits.split('.').length
  if (levelCount > 2) return true
  if (levelCount === 2 && textBefore.endsWith('(') && textAfter.startsWith(')')) return true
  return (digits.length < 3 ? ENDS_IN_RULE_NOUN : ENDS_IN_REFERENCE_WORD).test(textBefore)
}

/** Returns `{ start, end, rule }` for each number in `text` that `findRule` resolves. */
export function findReferences(text, findRule) {
  const references = []
  for (const match of text.matchAll(MENTION)) {
    const [mention, prefix = '', digits] = match
    const prefixedRule = prefix ? findRule(mention) : undefined
    const hasRulePrefix = Boolean(prefixedRule) && /^\D/.test(prefixedRule.number)
    if (prefix.startsWith('§') && !hasRulePrefix) continue
    const rule = hasRulePrefix ? prefixedRule : findRule(digits)
    if (!rule) continue

    const end = match.index + mention.length
    const start = hasRulePrefix ? match.index : end - digits.length
    const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
    const textAfter = text.slice(end, end + CONTEXT_LENGTH)
    if (/(\w|\d[.,])$/.test(textBefore) || STARTS_WITH_UNIT.test(textAfter)) continue
    if (rule.number.startsWith('§') && CITES_LAW.test(textAfter)) continue

    const continuesList =
      references.length > 0 && LIST_SEPARATOR.test(text.slice(references.at(-1).end, start))
    if (hasRulePrefix || continuesList || isReferenceContext(digits, textBefore, textAfter)) {
      references.push({ start, end, rule })
    }
  }
  return references
}
