import { countValuesUpTo, groupBy } from '../arrays'
import { formatDigits, parseQueryLabel } from './labels'

/**
 * Sets each rule's `key`, which is its number with "#2", "#3" … where the book repeats it, and its
 * `scope`, which increments where the numbering restarts.
 */
function assignKeysAndScopes(rules) {
  const lastUseByNumber = new Map()
  let scope = 0
  for (const rule of rules) {
    const lastUse = lastUseByNumber.get(rule.number)
    const count = (lastUse?.count ?? 0) + 1
    if (lastUse?.scope === scope) scope++
    rule.key = count === 1 ? rule.number : `${rule.number}#${count}`
    rule.scope = scope
    lastUseByNumber.set(rule.number, { count, scope })
  }
}

/** Looks up the blocks of an index by text offset, by key and by rule number. */
export function createRuleTable({ blocks: storedBlocks, headings, text }) {
  const blocks = storedBlocks.map((block, index) => ({
    ...block,
    end: storedBlocks[index + 1]?.start ?? text.length,
    section: headings[block.headingIndex]?.title ?? null,
  }))
  const blockStarts = blocks.map(({ start }) => start)
  const rules = blocks.filter(({ number }) => number)
  assignKeysAndScopes(rules)
  let rulesByDigits

  /** Returns all rules that `query` is the number of. "2.04" also finds SC 2.04. */
  function findAllByNumber(query) {
    const label = parseQueryLabel(query)
    if (!label) return []
    rulesByDigits ??= groupBy(rules, ({ number }) => formatDigits(parseQueryLabel(number)))
    const sameDigits = rulesByDigits.get(formatDigits(label)) ?? []
    const samePrefix = sameDigits.filter(
      ({ number }) => parseQueryLabel(number).prefix === label.prefix,
    )
    return samePrefix.length || label.prefix ? samePrefix : sameDigits
  }

  function resolveReference(number, citingRule) {
    const candidates = findAllByNumber(number)
    return candidates.find(({ scope }) => scope === citingRule.scope) ?? candidates[0]
  }

  return {
    hasRules: rules.length > 0,
    findBlockAt: (offset) => blocks[countValuesUpTo(blockStarts, offset) - 1],
    findByKey: (key) => rules.find((rule) => rule.key === key),
    findAllByNumber,
    resolveReference,
    getParent: (rule) => blocks[rule.parentIndex],
    getChildren: (rule) => rules.filter(({ parentIndex }) => blocks[parentIndex] === rule),
  }
}
