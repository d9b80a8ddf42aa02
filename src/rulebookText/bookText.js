import { countValuesUpTo } from './arrays'
import { trimToSentence, truncateExcerpt } from './excerpts'
import { createPassageReader } from './passages'
import { parseQueryLabel } from './rules/labels'
import { findReferences } from './rules/references'
import { createRuleTable } from './rules/ruleTable'
import { findMatches, foldText } from './search'

const CONTEXT_LENGTH = 500
const SENTENCE_LIMITS = { maxBefore: 140, maxAfter: 160 }
const SNIPPET_LIMITS = { maxBefore: 28, maxAfter: 100 }

/** Splits `ruleText` at both ends of each reference and of `matchRange`. */
function splitIntoParts(ruleText, references, matchRange) {
  const rangeEnds = [...references, matchRange].flatMap(({ start, end }) => [start, end])
  const offsets = [...new Set([0, ...rangeEnds, ruleText.length])].sort((a, b) => a - b)
  return offsets.slice(0, -1).map((offset, index) => {
    const containsOffset = ({ start, end }) => start <= offset && offset < end
    return {
      text: ruleText.slice(offset, offsets[index + 1]),
      ruleKey: references.find(containsOffset)?.rule.key,
      isMatch: containsOffset(matchRange),
    }
  })
}

/** Returns the queries on an `index`. A hit is `{ page, start, end, isRule }`, a range of its text. */
export function createBookText(index) {
  const { text, pageStarts, outline, hasText } = index
  const foldedText = foldText(text)
  const ruleTable = createRuleTable(index)
  const { readPassage, isInMargin } = createPassageReader(index)
  const getPage = (offset) => countValuesUpTo(pageStarts, offset)

  function findTextHits(query) {
    return findMatches(foldedText, query)
      .map(({ start, end }) => ({ page: getPage(start), start, end, isRule: false }))
      .filter(({ page, end }) => end <= (pageStarts[page] ?? text.length))
  }

  /** Returns a hit for each of `rules`, followed by the other hits for `query`. */
  function findRulesAndMentions(rules, query) {
    const ruleHits = rules.map(({ numberStart, number }) => ({
      page: getPage(numberStart),
      start: numberStart,
      end: numberStart + number.length,
      isRule: true,
    }))
    const isMention = (hit) =>
      ruleHits.every(({ start, end }) => hit.end <= start || hit.start >= end)
    const queryHits = findTextHits(query)
    // The query "sp 1.1" identifies Sp 01.01, but matches neither it nor its mentions as text.
    const hits = queryHits.every(isMention) ? findTextHits(rules[0].number) : queryHits
    return [...ruleHits, ...hits.filter(isMention)]
  }

  function findHits(query) {
    const rules = ruleTable.findAllByNumber(query)
    if (!rules.length) return findTextHits(query)
    return findRulesAndMentions(rules, parseQueryLabel(query).number)
  }

  function findRuleHits(key) {
    const rule = ruleTable.findByKey(key)
    return rule ? findRulesAndMentions([rule], rule.number) : []
  }

  function describeHit(hit) {
    const block = ruleTable.findBlockAt(hit.start)
    const blockStart = hit.start >= block.textStart ? block.textStart : block.start
    const contextStart = Math.max(blockStart, hit.start - CONTEXT_LENGTH)
    const contextEnd = Math.min(Math.max(block.end, hit.end), hit.end + CONTEXT_LENGTH)
    const sentence = trimToSentence(readPassage(contextStart, contextEnd, hit))
    const isInBody = !isInMargin(hit.start)
    return {
      sentence: truncateExcerpt(sentence, SENTENCE_LIMITS),
      snippet: truncateExcerpt(sentence, SNIPPET_LIMITS),
      rule: isInBody && block.key ? { key: block.key, number: block.number } : null,
      section: isInBody ? block.section : null,
    }
  }

  function summarizeRule({ key, number, textStart, end }) {
    return { key, number, text: readPassage(textStart, end).before }
  }

  /** Returns the whole rule for `key`, or null. Its `parts` flag the references and the `hit`. */
  function getRule(key, hit) {
    const rule = ruleTable.findByKey(key)
    if (!rule) return null
    const containsHit =
      hit?.start >= rule.textStart && hit.end <= rule.end && !isInMargin(hit.start)
    const passage = readPassage(rule.textStart, rule.end, containsHit ? hit : undefined)
    const { before, match, after } = passage
    const ruleText = before + match + after
    const matchRange = { start: before.length, end: before.length + match.length }
    const references = findReferences(ruleText, (number) =>
      ruleTable.resolveReference(number, rule),
    ).filter((reference) => reference.rule !== rule)
    const parent = ruleTable.getParent(rule)

    return {
      key,
      number: rule.number,
      section: rule.section,
      page: getPage(rule.start),
      lastPage: getPage(passage.lastLineStart),
      text: ruleText,
      parts: splitIntoParts(ruleText, references, matchRange),
      parent: parent ? summarizeRule(parent) : null,
      children: ruleTable.getChildren(rule).map(summarizeRule),
    }
  }

  const { hasRules } = ruleTable
  return { hasText, hasRules, outline, findHits, findRuleHits, describeHit, getRule }
}
