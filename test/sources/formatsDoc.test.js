import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { readBackup } from '../../src/formats/backupReader'
import {
  CATALOGUE_ALIASES,
  MATCH_ALIASES,
  normalizeKey,
} from '../../src/formats/sources/fieldAliases'
import { CATALOGUE_URL, readCatalogue, readMatchList, runParser } from '../support/sources'

const markdown = readFileSync(join(__dirname, '../../docs/formats.md'), 'utf8')

function getSection(heading) {
  return markdown.split(/^#+ /m).find((section) => section.split(/\r?\n/)[0] === heading)
}

function getExample(heading) {
  return /```\w+([^`]+)```/.exec(getSection(heading))[1]
}

/** The cells of each body row of the section's table. */
function getTableRows(heading) {
  const lines = getSection(heading).match(/^\| `.+\|/gm)
  return lines.map((line) => line.split(/\s*\|\s*/).slice(1, -1))
}

const getCodeSpans = (text) => Array.from(text.matchAll(/`(.+?)`/g), ([, code]) => code)

const expectedMatch = {
  externalId: 'maipokal-2027',
  matchType: 'Level2',
  location: 'Schießanlage Eichwald',
  startDate: '2027-05-08',
  endDate: '2027-05-09',
}

test.each(['Match list', 'iCalendar'])(
  'the "%s" example is a Level 2 match on 8 and 9 May',
  (heading) => {
    expect(readMatchList(getExample(heading))).toMatchObject({
      matches: [expectedMatch],
      skippedRows: [],
    })
  },
)

const dateExamples = getTableRows('Dates').flatMap(([examples, startDate, endDate]) =>
  getCodeSpans(examples).map((text) => [text, startDate, endDate]),
)

test.each(dateExamples)('the date example %s is %s to %s', (text, startDate, endDate) => {
  const { matches } = readMatchList(JSON.stringify([{ name: 'Maipokal', startDate: text }]))
  expect(matches).toMatchObject([{ startDate, endDate }])
})

describe.each([
  ['Match list', MATCH_ALIASES],
  ['Rulebook catalogue', CATALOGUE_ALIASES],
])('in the "%s" table', (heading, aliasesByField) => {
  test.each(getTableRows(heading))('the other names of %s are its aliases', (...cells) => {
    const documentedKeys = getCodeSpans(`${cells[0]} ${cells.at(-1)}`).map(normalizeKey)
    expect(Object.values(aliasesByField)).toContainEqual(expect.arrayContaining(documentedKeys))
  })
})

test('the catalogue example is one item with a resolved URL', () => {
  expect(readCatalogue(getExample('Rulebook catalogue')).items).toEqual([
    {
      title: 'Regelwerk Kurzwaffe',
      discipline: 'Kurzwaffe',
      version: '2027',
      url: `${CATALOGUE_URL}files/kurzwaffe-2027.pdf`,
    },
  ])
})

test('the web page example takes its titles from link text and file name', () => {
  const { items } = readCatalogue(getExample('A web page as the catalogue'))
  expect(items.map(({ title }) => title)).toEqual(['Regelwerk Kurzwaffe', 'Regelwerk Flinte'])
})

test('the backup example is one completed match whose omitted day has no role', () => {
  const { tables } = runParser(readBackup(getExample('Backup'), () => crypto.randomUUID()))
  expect(tables).toMatchObject({
    matches: [{ status: 'Completed', roPoints: 2 }],
    matchDays: [
      { date: '2027-05-03', role: 'RO' },
      { date: '2027-05-04', role: 'None' },
    ],
  })
})
