// A query is compiled to a regular expression over the folded text. Folding preserves offsets.

import { normalizeUnicode } from './unicode'

const SEPARATOR = '[\\s-]'
const LINE_END_HYPHEN = '(?:-\\n)?'

const TRANSLITERATIONS = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' }
const SPELLINGS = {
  ss: ['ss', 'ß'],
  ae: ['ae', 'ä', 'äe'],
  oe: ['oe', 'ö', 'öe'],
  ue: ['ue', 'ü', 'üe'],
  a: ['a', 'ä'],
  o: ['o', 'ö'],
  u: ['u', 'ü'],
}

const TOKEN = /(\d+(?:[.,]\d+)*)|(\p{L}+)|[^\s-]/gu
const GRAPHEME = /s+|[aou]e|./gu
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\ufeff]/g
const MAX_QUERY_LENGTH = 300

function foldCharacter(character) {
  if (/[‐-―−]/.test(character)) return '-'
  if (/[„“”«»″]/.test(character)) return '"'
  if (/[‚‘’‹›′´]/.test(character)) return "'"
  const [lowerCase] = character.toLowerCase()
  return lowerCase in TRANSLITERATIONS ? lowerCase : lowerCase.normalize('NFD')[0]
}

const foldCache = new Map()

/** Lower-cases `text`, unifies dashes and quotes, and removes accents except in ä, ö and ü. */
export function foldText(text) {
  return text
    .replace(/[\u0080-\uffff]/g, (character) => {
      if (!foldCache.has(character)) foldCache.set(character, foldCharacter(character))
      return foldCache.get(character)
    })
    .toLowerCase()
}

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')

function buildGraphemePattern(grapheme, endsQuery) {
  // The incomplete query "Schies" already matches "Schießen".
  if (grapheme === 's' && endsQuery) return '[sß]'
  if (grapheme.startsWith('sss')) {
    const minLength = Math.ceil(grapheme.length / 2)
    return `[sß](?:${LINE_END_HYPHEN}[sß]){${minLength - 1},${grapheme.length - 1}}`
  }
  const spellings = SPELLINGS[grapheme]
  if (!spellings) return grapheme
  return `(?:${spellings.map((letters) => [...letters].join(LINE_END_HYPHEN)).join('|')})`
}

function buildWordPattern(word, isLastToken) {
  const graphemes = word.replace(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter]).match(GRAPHEME)
  return graphemes
    .map((grapheme, index) =>
      buildGraphemePattern(grapheme, isLastToken && index === graphemes.length - 1),
    )
    .join(LINE_END_HYPHEN)
}

/** Matches `number` unless it is a part of a longer one. "10.5.1" still matches in "10.5.1.2". */
function buildNumberPattern(number, isFirstToken) {
  const literal = escapePattern(number)
  // Hermes scans several times faster when the lookbehind follows the literal.
  const lookbehind = isFirstToken ? `(?<!\\d\\.?${literal})` : ''
  return `${literal}${lookbehind}(?!\\d)`
}

function buildQueryPattern(query) {
  const tokens = [...query.matchAll(TOKEN)]
  if (!tokens.length) return escapePattern(query)

  const patterns = tokens.map(([token, number, word], index) => {
    const [, previousNumber, previousWord] = tokens[index - 1] ?? []
    const needsSeparator = (word && previousWord) || (number && previousNumber)
    const separator = index === 0 ? '' : SEPARATOR + (needsSeparator ? '+' : '*')
    if (word) return separator + buildWordPattern(word, index === tokens.length - 1)
    if (number) return separator + buildNumberPattern(number, index === 0)
    return separator + escapePattern(token)
  })
  return patterns.join('')
}

/** Returns the `{ start, end }` of each match of `query` in `foldedText`. */
export function findMatches(foldedText, query) {
  const foldedQuery = foldText(normalizeUnicode(query).replace(INVISIBLE_CHARACTER, '')).trim()
  if (!foldedQuery) return []
  const pattern = new RegExp(buildQueryPattern(foldedQuery.slice(0, MAX_QUERY_LENGTH)), 'g')
  return Array.from(foldedText.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }))
}
