import { groupByDiscipline, markStoredItems } from '../../src/season/catalogueItems'

const url = 'https://federation.example/a.pdf'
const otherUrl = 'https://federation.example/b.pdf'
const item = { title: 'Regelwerk', discipline: 'Büchse', version: '2027', url }

const buildDownloadFields = (version) => ({ version, downloadedFrom: { url, version } })

function markItem(rulebookFields, itemFields, storedFileIds = ['id']) {
  const rulebook = { ...item, id: 'id', ...rulebookFields }
  return markStoredItems([{ ...item, ...itemFields }], [rulebook], storedFileIds)[0]
}

test.each([
  ['the user renamed its rulebook', { ...buildDownloadFields('2027'), title: 'Mine' }, {}],
  ['the same version has a new URL', buildDownloadFields('2027'), { url: otherUrl }],
  ['the user added it with Add PDF', { title: 'REGELWERK', discipline: 'Buechse' }, {}],
])('an item is stored when %s', (_, rulebookFields, itemFields) => {
  expect(markItem(rulebookFields, itemFields).isStored).toBe(true)
})

test.each([
  ['it has a new version', buildDownloadFields('2026'), {}],
  ['it has a new URL and no version', buildDownloadFields(null), { version: null, url: otherUrl }],
  ['it has another discipline', { discipline: 'Flinte' }, {}],
])('an item is new when %s', (_, rulebookFields, itemFields) => {
  expect(markItem(rulebookFields, itemFields)).toMatchObject({
    isStored: false,
    missingFileRulebookId: null,
  })
})

test('an item refers to its rulebook when the file is missing', () => {
  expect(markItem(buildDownloadFields('2027'), {}, [])).toMatchObject({
    isStored: false,
    missingFileRulebookId: 'id',
  })
})

describe('grouping by discipline', () => {
  const listGroupNames = (disciplines) =>
    groupByDiscipline(disciplines.map((discipline) => ({ discipline }))).map(
      (group) => group.discipline,
    )

  test('sorts alphabetically, with the missing discipline last', () => {
    expect(listGroupNames([null, 'Flinte', 'Büchse'])).toEqual(['Büchse', 'Flinte', null])
  })

  test('ignores letter case', () => {
    expect(listGroupNames(['Flinte', 'flinte'])).toEqual(['Flinte'])
  })
})
