import { createTranslator } from '../../src/i18n/translator'
import { listRowErrors, readCatalogue, readFixture, readMatchList } from '../support/sources'

const { t } = createTranslator('en')

const ROW_ERRORS_BY_CAUSE = {
  'date has no year': 'startDate dateNeedsYear',
  'id appears twice': 'externalId sourceValueDuplicate',
  'ends before it starts': 'endDate endBeforeStart',
  'longer than 14 days': 'endDate tooManyDays',
  'no such date': 'startDate dateDoesNotExist',
  'day and month are ambiguous': 'startDate dateAmbiguous',
  'no name': 'name sourceValueMissing',
  cancelled: 'status matchCancelled',
  'not a web address': 'url urlInvalid',
}

function loadSamples(directory, readSource) {
  const expectedByFile = JSON.parse(readFixture(`${directory}/expected.json`))
  return Object.entries(expectedByFile).map(([fileName, expected]) => {
    const path = `${directory}/${fileName}`
    return { path, text: readFixture(path), readSource, expected }
  })
}

const samples = [
  ...loadSamples('feeds', readMatchList),
  ...loadSamples('catalogues', readCatalogue),
]
const readableSamples = samples.filter(({ expected }) => !expected.error)
const unreadableSamples = samples.filter(({ expected }) => expected.error)

describe.each(readableSamples)('$path', ({ text, readSource, expected }) => {
  const { skipped: expectedCauses, ...expectedRows } = expected

  test('has the expected valid rows', () => {
    expect(readSource(text)).toMatchObject(expectedRows)
  })

  test('has the expected skipped rows', () => {
    const expectedErrors = expectedCauses.map((cause) => ROW_ERRORS_BY_CAUSE[cause])
    expect(listRowErrors(readSource(text))).toEqual(expectedErrors)
  })

  test('has the same result with a byte order mark and CRLF line endings', () => {
    const windowsText = `\uFEFF${text.trim().replace(/\r?\n/g, '\r\n')}\r\n\r\n`
    expect(readSource(windowsText)).toEqual(readSource(text))
  })
})

test.each(unreadableSamples)('$path is rejected', ({ text, readSource, expected }) => {
  expect(t(`problems.${readSource(text).error.code}`)).toBe(expected.error)
})

test('a hotspot login page is rejected as a catalogue', () => {
  const html = readFixture('feeds/hotspot-login.html')
  expect(readCatalogue(html)).toEqual({ error: { code: 'unreadableSource' } })
})
