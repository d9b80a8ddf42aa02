import fc from 'fast-check'
import { findMatches, foldText } from '../../src/rulebookText/search'

function findMatchedTexts(text, query) {
  return findMatches(foldText(text), query).map(({ start, end }) => text.slice(start, end))
}

const createStringArbitrary = (characters, minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength })

const anyWord = createStringArbitrary('aäeoösßuünrtAÄSÜ', 2, 12)
const anyUnicode = fc.string({ unit: 'binary' })
const anyRuleNumber = fc
  .array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 4 })
  .map((parts) => parts.join('.'))

const transliterate = (word) =>
  word
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => ({ ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' })[letter])

test.each([
  ['FINGER', 'finger'],
  ['Muendung', 'Mündung'],
  ['Mündung', 'Muendung'],
  ['Mundung', 'Mündung'],
  ['Mu\u0308ndung', 'Mündung'],
  ['Schiessstand', 'Schießstand'],
  ['Schießstand', 'SCHIESSSTAND'],
  ['Schies', 'Schieß'],
  ['cafe', 'Café'],
  ['\ufb01nger', 'finger'],
  ['fin\u00adger', 'finger'],
  ['competitor', 'compe-\ntitor'],
  ['range officer', 'Range\nOfficer'],
  ['no shoot', 'no-shoot'],
  ['no-shoot', 'no shoot'],
  ['no-shoot', 'no–shoot'],
  ['no-shoot', 'no-\nshoot'],
  ['9mm', '9 mm'],
  ['9 mm', '9mm'],
  ['§7', '§ 7'],
  ["officer's", 'officer’s'],
  ['„Stopp“', '"Stopp"'],
  ['  finger ', 'finger'],
])('%j matches %j', (query, text) => {
  expect(findMatchedTexts(`x ${text} x`, query)).toEqual([text])
})

test.each([
  ['10.5.1', '10.5.10'],
  ['5.1', '10.5.1'],
  ['9mm', '19 mm'],
  ['1 5', '15'],
  ['Mündung', 'Mundung'],
  ['a part', 'apart'],
  ['f.nger', 'finger'],
  ['.*', 'finger'],
  ['[a-z]', 'finger'],
  ['', 'finger'],
  [' ', 'a finger'],
])('%j does not match %j', (query, text) => {
  expect(findMatchedTexts(text, query)).toEqual([])
})

test('folding preserves the length of any text', () => {
  fc.assert(fc.property(anyUnicode, (text) => foldText(text).length === text.length))
})

test('folding maps each UTF-16 code unit to one code unit', () => {
  const codeUnits = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code))
  expect(codeUnits.filter((unit) => foldText(unit).length !== 1)).toEqual([])
})

test('any query yields ascending, non-empty ranges that do not overlap', () => {
  fc.assert(
    fc.property(anyUnicode, anyUnicode, (text, query) => {
      const matches = findMatches(foldText(text + query + text + query), query)
      return matches.every(
        ({ start, end }, index) => start < end && start >= (matches[index - 1]?.end ?? 0),
      )
    }),
  )
})

test('any printable ASCII query matches itself', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (query) => {
      fc.pre(query.trim() !== '')
      return findMatchedTexts(query, query).length > 0
    }),
    { numRuns: 1000 },
  )
})

test('regular expression syntax matches only itself', () => {
  const createSyntaxArbitrary = (maxLength) =>
    createStringArbitrary('\\^$.*+?()[]{}|', 1, maxLength)
  fc.assert(
    fc.property(createSyntaxArbitrary(60), createSyntaxArbitrary(2), (text, query) => {
      expect(findMatchedTexts(text, query)).toHaveLength(text.split(query).length - 1)
    }),
    { numRuns: 500 },
  )
})

test.each([
  ['itself', (word) => word],
  ['its upper case', (word) => word.toUpperCase()],
  ['its transliteration', transliterate],
])('any word and %s match each other', (_, convertWord) => {
  fc.assert(
    fc.property(anyWord, (word) => {
      const variant = convertWord(word)
      expect(findMatchedTexts(word, variant)).toEqual([word])
      expect(findMatchedTexts(variant, word)).toEqual([variant])
    }),
    { numRuns: 1000 },
  )
})

test('any word matches across a line-end hyphen at any offset', () => {
  fc.assert(
    fc.property(anyWord, fc.nat(), (word, seed) => {
      const offset = 1 + (seed % (word.length - 1))
      const hyphenated = `${word.slice(0, offset)}-\n${word.slice(offset)}`
      expect(findMatchedTexts(hyphenated, word)).toEqual([hyphenated])
    }),
    { numRuns: 500 },
  )
})

test('a rule number never matches a number with a further digit', () => {
  fc.assert(
    fc.property(anyRuleNumber, fc.nat(9), (number, digit) => {
      expect(findMatchedTexts(`${number}${digit} ${digit}${number}`, number)).toEqual([])
    }),
  )
})
