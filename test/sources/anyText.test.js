import fc from 'fast-check'
import { createTranslator } from '../../src/i18n/translator'
import { checkRow, DEFAULT_SETTINGS, matchSchema } from '../../src/season'
import { buildMatchInput } from '../../src/season/matchImport'
import { readCatalogue, readFixture, readMatchList } from '../support/sources'

const translator = createTranslator('en')

const sampleTexts = ['feeds', 'catalogues'].flatMap((directory) => {
  const fileNames = Object.keys(JSON.parse(readFixture(`${directory}/expected.json`)))
  return fileNames.map((fileName) => readFixture(`${directory}/${fileName}`))
})

const mutatedSample = fc
  .tuple(fc.constantFrom(...sampleTexts), fc.nat(), fc.nat(12), fc.string({ maxLength: 4 }))
  .map(([text, randomOffset, removedLength, insertedText]) => {
    const offset = randomOffset % text.length
    return text.slice(0, offset) + insertedText + text.slice(offset + removedLength)
  })

const dateLikeText = fc.oneof(
  fc.constantFrom('3.5.2027', '20270503', '20270504T080000Z', 'P2D', 'P99999999999D'),
  fc.string({ unit: fc.constantFrom(...'2027 05 3 31 00 . - / : T Z + Mai bis'.split(' '), ' ') }),
)

const jsonRow = fc.dictionary(
  fc.constantFrom('id', 'name', 'date', 'end', 'level', 'ort', 'url', 'version', '__proto__'),
  fc.oneof(fc.jsonValue({ maxDepth: 2 }), dateLikeText),
)
const jsonList = fc.array(jsonRow).map((rows) => JSON.stringify(rows))

const calendarProperty = fc
  .tuple(
    fc.constantFrom('UID', 'SUMMARY', 'DTSTART', 'DTEND', 'DURATION', 'RECURRENCE-ID', 'RRULE'),
    fc.constantFrom(':', ':', ';VALUE=DATE:', ';VALUE=PERIOD:', ';VALUE=RECUR:', ';TZID=Nowhere:'),
    dateLikeText,
  )
  .map((parts) => `${parts.join('')}\n`)
const calendar = fc
  .array(calendarProperty)
  .map((lines) => `BEGIN:VCALENDAR\nBEGIN:VEVENT\n${lines.join('')}END:VEVENT\nEND:VCALENDAR`)

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  mutatedSample,
  jsonList,
  calendar,
)

function expectMessagesExist({ field, error }) {
  const keys = [`sources.fields.${field}`, `problems.${error.code}`]
  expect(keys.filter((key) => !translator.exists(key))).toEqual([])
}

function assertValidRowsOrClearError(readSource, expectValidRows) {
  const property = fc.property(anyText, (text) => {
    const result = readSource(text)
    if (result.error) {
      expect(result.error.code).toBe('unreadableSource')
    } else {
      result.skippedRows.forEach(expectMessagesExist)
      expectValidRows(result)
    }
  })
  fc.assert(property, { numRuns: 2000 })
}

test('any text is read as valid matches or a clear error', () => {
  const timestamp = '2027-01-01T08:00:00.000Z'
  const generatedFields = { id: crypto.randomUUID(), createdAt: timestamp, updatedAt: timestamp }

  assertValidRowsOrClearError(readMatchList, ({ matches }) => {
    for (const sourceMatch of matches) {
      const input = buildMatchInput(sourceMatch, 'club.example', DEFAULT_SETTINGS.pointsByType)
      expect(checkRow(matchSchema, { ...input, ...generatedFields }).problems).toBeUndefined()
    }
  })
})

test('any text is read as catalogue items with https URLs or a clear error', () => {
  assertValidRowsOrClearError(readCatalogue, ({ items }) => {
    for (const { url } of items) expect(url).toMatch(/^https:\/\/\S+$/)
  })
})

test.each([
  ['arrays', '['.repeat(2000) + ']'.repeat(2000)],
  ['objects', `${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`],
])('deeply nested %s are rejected', (_, text) => {
  expect(readMatchList(text).error.code).toBe('unreadableSource')
})
