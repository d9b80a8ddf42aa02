import { listRowErrors, readMatchList } from '../support/sources'

const rowA = { id: 'a', name: 'Heide-Cup', date: '2027-05-03' }
const rowB = { id: 'b', name: 'Nordlicht Open', date: '2027-06-11' }

const readJson = (json) => readMatchList(JSON.stringify(json))
const readMatch = (fields) => readJson([{ ...rowA, ...fields }]).matches[0]
const readIds = (json) => readJson(json).matches.map(({ externalId }) => externalId)

describe('the list', () => {
  test.each([
    ['nested in several objects', { data: { season: { matches: [rowA, rowB] } } }],
    ['beside other lists', { errors: [], clubs: [{ id: 1, name: 'SV' }], rows: [rowA, rowB] }],
    ['beside news', { news: [{ title: 'Hello', date: '2027-01-01' }], Termine: [rowA, rowB] }],
    ['beside metadata', { meta: { name: 'SV', date: '2027-01-01' }, rows: [rowA, rowB] }],
    [
      'in a wrapper with a name and date',
      { season: { name: 'SV', start: '2027-01-01', matches: [rowA, rowB] } },
    ],
    ['split by month', { Mai: [rowA], Juni: [rowB] }],
    ['keyed and wrapped', { count: 2, matches: { x: rowA, y: rowB } }],
    ['among empty rows', [null, rowA, {}, '', { id: '', name: ' ', date: null }, [], rowB]],
  ])('is found %s', (_, json) => {
    expect(readJson(json)).toMatchObject({
      matches: [{ externalId: 'a' }, { externalId: 'b' }],
      skippedRows: [],
    })
  })

  test.each([[{}], [{ count: 0, rows: [] }], [{ meta: { page: 1 }, matches: [], error: null }]])(
    'is empty in %j',
    (json) => expect(readJson(json)).toEqual({ matches: [], skippedRows: [] }),
  )

  test.each([
    [null],
    ['text'],
    [7],
    [[1, 2]],
    [{ error: 'busy', data: [] }],
    [{ message: 'Gone' }],
  ])('is unreadable in %j', (json) => expect(readJson(json).error.code).toBe('unreadableSource'))

  test('may be a single match', () => {
    expect(readIds({ ...rowA, tags: [] })).toEqual(['a'])
  })
})

describe('fields', () => {
  test('are matched regardless of case and separators', () => {
    const row = {
      'Match-ID': 7,
      ' VERANSTALTUNG ': 'Heide-Cup',
      Schießstand: 'Eichwald',
      'Datum von': '3.5.2027',
      datum_bis: '4.5.2027',
    }
    expect(readJson([row]).matches).toMatchObject([
      {
        externalId: '7',
        name: 'Heide-Cup',
        location: 'Eichwald',
        startDate: '2027-05-03',
        endDate: '2027-05-04',
      },
    ])
  })

  test('are listed in the error when no row has a required one', () => {
    expect(readJson([{ id: 1, name: 'Heide-Cup', wann: '3.5.2027' }]).error).toEqual({
      code: 'unreadableSource',
      missingFields: ['startDate'],
      foundFields: ['id', 'name', 'wann'],
    })
  })

  test('may hold an object with the text', () => {
    expect(readMatch({ venue: { id: 4, name: 'Eichwald' } }).location).toBe('Eichwald')
  })

  test('lose line breaks and control characters', () => {
    expect(readMatch({ name: 'Heide-Cup\r\n2027\u0000' }).name).toBe('Heide-Cup 2027')
  })

  test('may hold an array of texts', () => {
    expect(readMatch({ Disziplin: ['HG', 'PCC'] }).discipline).toBe('HG, PCC')
  })
})

test.each([
  [3, 'Level3'],
  ['iv', 'Level4'],
  ['LEVEL_5', 'Level5'],
  ['Lvl. II', 'Level2'],
  ['L-III', 'Level3'],
  ['IPSC Level 1 Match', 'Level1'],
  ['Stufe 2', 'Level2'],
  ['Level 12', 'Other'],
  ['Level VI', 'Other'],
  ['3-Gun', 'Other'],
  [null, 'Other'],
])('the level %j is %s', (level, expectedType) => {
  expect(readMatch({ level }).matchType).toBe(expectedType)
})

test('an end that is only a time of day is no end date', () => {
  expect(readMatch({ beginn: '08:00', ende: '17:00 Uhr' })).toMatchObject({
    startDate: '2027-05-03',
    endDate: '2027-05-03',
    hasEndDate: false,
  })
})

test.each([
  ['18/06/2027', '2027-05-03'],
  ['06/18/2027', '2027-03-05'],
])('in a list with %s, 03/05/2027 is %s', (otherDate, expectedDate) => {
  const { matches } = readJson([
    { ...rowA, date: '03/05/2027' },
    { ...rowB, date: otherDate },
  ])
  expect(matches[0].startDate).toBe(expectedDate)
})

describe('a row without an id', () => {
  const row = { name: 'Heide-Cup', date: '3.5.2027' }
  const url = 'https://club.example/a'

  test('is identified by its URL', () => {
    expect(readIds([{ ...row, url }])).toEqual([url])
  })

  test('is identified by name and start date if it has no URL', () => {
    expect(readIds([row])).toEqual(['Heide-Cup 2027-05-03'])
  })

  test('is not identified by a URL that another row shares', () => {
    expect(
      readIds([
        { ...row, url },
        { ...rowB, url },
      ]),
    ).toEqual(['Heide-Cup 2027-05-03', 'b'])
  })
})

test.each([
  ['name sourceValueTooLong', { name: 'x'.repeat(121) }],
  ['name sourceNotUtf8', { name: 'Fr\uFFFDhjahrspokal' }],
  ['status matchCancelled', { status: 'Abgesagt' }],
  ['endDate sourceDateUnreadable', { end: 'Herbst 2027' }],
])('a row is skipped with %s', (expectedError, fields) => {
  expect(listRowErrors(readJson([{ ...rowA, ...fields }]))).toEqual([expectedError])
})

test('a skipped row reports its name, and a position that counts empty rows', () => {
  const { skippedRows } = readJson([{}, rowB, { ...rowA, date: '30.07' }])
  expect(skippedRows).toMatchObject([{ position: 3, label: 'Heide-Cup' }])
})

test('a discipline that is too long is dropped, and the match is kept', () => {
  expect(readMatch({ discipline: 'x'.repeat(81) }).discipline).toBeNull()
})
