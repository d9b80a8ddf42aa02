import { countValuesUpTo, groupBy } from '../arrays'
import { formatDigits, parseQueryLabel } from './labels'

/** Looks up the blocks of an index by text offset, by key and by rule number. */
export function createRuleTable({ blocks: storedBlocks, headings, text }) {
  const countsByNumber = new Map()

  /** A key is the rule's number, with "#2", "#3" … where a book repeats it. */
  function createKey(number) {
    const count = (countsByNumber.get(number) ?? 0) + 1
    countsByNumber.set(number, count)
    return count === 1 ? number : `${number}#${count}`
  }

  const blocks = storedBlocks.map((block, index) => ({
    ...block,
    key: block.number && createKey(block.number),
    end: storedBlocks[index + 1]?.start ?? text.length,
    section: headings[block.headingIndex]?.title ?? null,
  }))
  const blockStarts = blocks.map(({ start }) => start)
  const rules = blocks.filter(({ key }) => key)
  let rulesByDigits

  /** "2.04" also finds SC 2.04. Of rules with equal numbers, the nearest to `citingRule` wins. */
  function findByNumber(query, citingRule) {
    const label = parseQueryLabel(query)
    if (!label) return undefined
    rulesByDigits ??= groupBy(rules, ({ number }) => formatDigits(parseQueryLabel(number)))
    const sameDigits = rulesByDigits.get(formatDigits(label)) ?? []
    const samePrefix = sameDigits.filter(
      ({ number }) => parseQueryLabel(number).prefix === label.prefix,
    )
    const candidates = samePrefix.length || label.prefix ? samePrefix : sameDigits
    const getDistance = ({ start }) => Math.abs(start - (citingRule?.start ?? 0))
    return [...candidates].sort((a, b) => getDistance(a) - getDistance(b))[0]
  }

  return {
    hasRules: rules.length > 0,
    findBlockAt: (offset) => blocks[countValuesUpTo(blockStarts, offset) - 1],
    findByKey: (key) => rules.find((rule) => rule.key === key),
    findByNumber,
    getParent: (rule) => blocks[rule.parentIndex],
    getChildren: (rule) => rules.filter(({ parentIndex }) => blocks[parentIndex] === rule),
  }
}
