import fc from 'fast-check'
import { serializeCsv } from '../../src/formats/reports/csv'
import { renderReportHtml } from '../../src/formats/reports/html'
import { buildWorkRecordReport, buildWorkRecordSheet } from '../../src/formats/reports/workRecord'
import { selectCountedMatchesOfYear } from '../../src/redux'
import { selectYearPoints } from '../../src/redux/seasonSelectors'
import { BRITISH, GERMAN } from '../support/localization'
import { matchSketch } from '../support/plannerArbitraries'
import {
  findElementTexts,
  parseCsv,
  parseReportFields,
  parseReportRows,
} from '../support/reportParsing'
import { createSeasonStore } from '../support/seasonStore'

const OFFICER = { officerName: 'Erika Mustermann', licenceNumber: '00815' }
const MATCHES = [
  {
    name: 'Bohemian Open',
    status: 'Completed',
    startDate: '2027-04-10',
    roles: ['Shooter', 'RO'],
    location: 'Pilsen',
    abroad: true,
    matchType: 'Level3',
    discipline: 'Handgun',
    officerFunction: 'CRO',
    roPoints: 3,
  },
  { name: 'Heide-Cup', status: 'Completed', startDate: '2027-03-06', roPoints: 1.5 },
  { name: 'Shooter only', status: 'Completed', roles: ['Shooter'] },
  { name: 'Not completed', status: 'Active' },
  { name: 'Previous year', status: 'Completed', startDate: '2026-12-31', roles: ['RO', 'RO'] },
]

function buildInput({ matches = MATCHES, year = 2027, officer = OFFICER } = {}) {
  const countedMatches = createSeasonStore(matches).select(selectCountedMatchesOfYear, year)
  return { year, officer, matches: countedMatches }
}

function renderHtml(input, localization = BRITISH) {
  return renderReportHtml(buildWorkRecordReport(input, localization))
}

function renderCsv(input) {
  return serializeCsv(buildWorkRecordSheet(input, BRITISH.t).rows, BRITISH.formats.region)
}

test('the PDF lists the counted matches of the year by date, each with a signature cell', () => {
  expect(parseReportRows(renderHtml(buildInput()))).toEqual([
    ['06/03/2027', 'Heide-Cup', 'Level 2', '', 'National', '1.5', ''],
    [
      '10/04/2027\u00a0–\n11/04/2027',
      'Bohemian Open\nPilsen',
      'Level 3\nHandgun',
      'CRO',
      'Abroad',
      '3',
      '',
    ],
  ])
})

test('the German PDF has German labels and numbers', () => {
  expect(parseReportFields(renderHtml(buildInput(), GERMAN))).toEqual({
    Name: 'Erika Mustermann',
    Lizenznummer: '00815',
    'Punkte gesamt': '4,5',
    'Nationale Punkte': '1,5',
  })
})

test('the PDF leaves an unset name and licence number blank', () => {
  const html = renderHtml(buildInput({ officer: { officerName: null, licenceNumber: null } }))
  expect(parseReportFields(html)).toMatchObject({ Name: '', 'Licence number': '' })
})

test('the PDF escapes markup in every user-entered field', () => {
  const markup = '<b>Süd</b>'
  const html = renderHtml(
    buildInput({
      matches: [{ status: 'Completed', name: markup, location: markup, discipline: markup }],
      officer: { officerName: markup, licenceNumber: markup },
    }),
  )
  expect(findElementTexts(html, 'body')[0].match(/<b>Süd<\/b>/g)).toHaveLength(5)
})

test('the CSV has the matches, a blank row, the totals and the officer', () => {
  expect(renderCsv(buildInput()).trim().split('\r\n')).toEqual([
    'Start date,End date,Match,Location,Level,Discipline,Function,National / abroad,Points',
    '2027-03-06,2027-03-06,Heide-Cup,,Level 2,,,National,1.5',
    '2027-04-10,2027-04-11,Bohemian Open,Pilsen,Level 3,Handgun,CRO,Abroad,3',
    ',,,,,,,,',
    'Total points,,,,,,,,4.5',
    'National points,,,,,,,,1.5',
    'Name: Erika Mustermann,,,,,,,,',
    'Licence number: 00815,,,,,,,,',
  ])
})

function readPdfTotal(input) {
  return Number(parseReportFields(renderHtml(input))['Total points'])
}

function sumPdfRows(input) {
  return parseReportRows(renderHtml(input)).reduce((sum, cells) => sum + Number(cells.at(-2)), 0)
}

function readCsvTotal(input) {
  const totalRow = parseCsv(renderCsv(input), ',').find(([label]) => label === 'Total points')
  return Number(totalRow.at(-1))
}

test.each([
  ['the PDF total', readPdfTotal],
  ['the sum of the PDF rows', sumPdfRows],
  ['the CSV total', readCsvTotal],
])('%s always equals the Dashboard total', (_, getWorkRecordTotal) => {
  fc.assert(
    fc.property(fc.array(matchSketch), fc.constantFrom(2026, 2027), (matches, year) => {
      const dashboardTotal = createSeasonStore(matches).select(selectYearPoints, year)
      expect(getWorkRecordTotal(buildInput({ matches, year }))).toBe(dashboardTotal)
    }),
  )
})
