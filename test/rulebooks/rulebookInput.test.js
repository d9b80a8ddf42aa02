import fc from 'fast-check'
import { buildTables } from '../../dev/samples/buildTables'
import { checkRow, rulebookSchema } from '../../src/season'
import { addRecentSearch, deriveTitle, parsePageNumber } from '../../src/season/rulebookInput'

test.each([
  ['Handgun 2027.pdf', 'Handgun 2027'],
  ['RULES.v2.PDF', 'RULES.v2'],
  ['Bu\u0308chse.pdf', 'Büchse'],
  ['download', 'download'],
])('the file %s gets the title %s', (fileName, expectedTitle) => {
  expect(deriveTitle(fileName)).toBe(expectedTitle)
})

test.each(['12', ' 12 ', '012', '12.'])('"%s" is parsed as page 12', (input) => {
  expect(parsePageNumber(input, 12)).toEqual({ value: 12 })
})

test.each(['', '0', '13', '-1', '1.5', '1e1', 'iv'])('"%s" is rejected for 12 pages', (input) => {
  expect(parsePageNumber(input, 12)).toEqual({ problem: { code: 'noSuchPage', pageCount: 12 } })
})

test('a repeated search moves to the front, whatever its case and spacing', () => {
  expect(addRecentSearch(['10.5.1', 'no shoot'], ' No  Shoot ')).toEqual(['No Shoot', '10.5.1'])
})

test('a ninth search drops the oldest', () => {
  expect([...'123456789'].reduce(addRecentSearch, [])).toEqual([...'98765432'])
})

test('any queries give recent searches that pass the rulebook schema', () => {
  const [rulebook] = buildTables({ rulebooks: [{}] }).rulebooks
  const queryArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
    fc.constantFrom('', ' ', '\n'),
  )
  fc.assert(
    fc.property(fc.array(queryArbitrary, { maxLength: 4 }), (queries) => {
      const recentSearches = queries.reduce(addRecentSearch, [])
      expect(checkRow(rulebookSchema, { ...rulebook, recentSearches }).problems).toBeUndefined()
    }),
  )
})
