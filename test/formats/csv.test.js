import fc from 'fast-check'
import { createAmountCell, serializeCsv } from '../../src/formats/reports/csv'
import { parseCsv } from '../support/reportParsing'

const GERMANY = { code: 'DE', decimalMark: ',' }

const roundTripCell = (cell) => parseCsv(serializeCsv([['first', cell]], GERMANY), ';')[0][1]

test('the file starts with a UTF-8 byte order mark', () => {
  const bytes = Buffer.from(serializeCsv([['Süd']], GERMANY))
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
})

test.each([
  ['DE', ',', 'v1.2;2,5;-1234,50;'],
  ['GB', '.', 'v1.2,2.5,-1234.50,'],
  ['CH', '.', 'v1.2;2.5;-1234.50;'],
  ['EG', '٫', 'v1.2,2.5,-1234.50,'],
  [null, '.', 'v1.2,2.5,-1234.50,'],
])('region %s with decimal mark "%s" writes %s', (code, decimalMark, expectedLine) => {
  const csv = serializeCsv([['v1.2', 2.5, createAmountCell(-1234.5), null]], { code, decimalMark })
  expect(csv).toBe(`\ufeff${expectedLine}\r\n`)
})

test.each(['=1+1; <b>"Süd"</b>', '+49 170', '-5', '@club', '\t=1+1', '=A1\nsecond line'])(
  'the text %j gets a leading apostrophe',
  (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`)
  },
)

test('the number 0 is written, not left empty', () => {
  expect(roundTripCell(0)).toBe('0')
})

describe('arbitrary text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aü1=+-@;," \t\r\n') })

  test('is preserved apart from a leading apostrophe', () => {
    fc.assert(fc.property(text, (value) => roundTripCell(value).replace(/^'/, '') === value))
  })

  test('never starts with a formula character', () => {
    fc.assert(fc.property(text, (value) => !/^\s*[=+\-@]/.test(roundTripCell(value))))
  })
})
