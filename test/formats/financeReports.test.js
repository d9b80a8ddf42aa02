import { buildTables } from '../../dev/samples/buildTables'
import { serializeCsv } from '../../src/formats/reports/csv'
import { buildExpenseClaimReport, buildYearFinancesSheet } from '../../src/formats/reports/finances'
import { renderReportHtml } from '../../src/formats/reports/html'
import { BRITISH, GERMAN } from '../support/localization'
import { findElementTexts, parseReportFields, parseReportRows } from '../support/reportParsing'

const OFFICER = { officerName: 'Erika Mustermann', licenceNumber: null }
const MATCH = {
  name: 'Heide-Cup',
  location: 'Südheide',
  finances: [
    { amount: 37.2, mileage: { distance: 124, rate: 0.3 } },
    { kind: 'Income', category: 'Allowance', amount: 50 },
    { category: 'Lodging', amount: 64.5, text: 'Gasthof Linde', date: '2027-05-02' },
  ],
}

function renderClaimHtml(matchFields) {
  const { matches, financeEntries } = buildTables({ matches: [matchFields] })
  const input = { match: matches[0], entries: financeEntries, officer: OFFICER }
  return renderReportHtml(buildExpenseClaimReport(input, BRITISH))
}

describe('the expense claim', () => {
  test('lists the entries by date, with expenses and income in separate columns', () => {
    expect(parseReportRows(renderClaimHtml(MATCH))).toEqual([
      ['02/05/2027', 'Lodging', 'Gasthof Linde', '€64.50', ''],
      ['03/05/2027', 'Travel', '124 km × 0.30 EUR', '€37.20', ''],
      ['03/05/2027', 'Allowance', '', '', '€50.00'],
    ])
  })

  test('totals the entries', () => {
    expect(parseReportFields(renderClaimHtml(MATCH))).toMatchObject({
      Expenses: '€101.70',
      Income: '€50.00',
      Balance: '-€51.70',
    })
  })

  test('has the fields that a mileage claim requires', () => {
    expect(parseReportFields(renderClaimHtml(MATCH))).toMatchObject({
      Name: 'Erika Mustermann',
      Purpose: 'Heide-Cup',
      'Travelled from': '',
      Destination: 'Südheide',
    })
  })

  test('ends with a signature line', () => {
    expect(findElementTexts(renderClaimHtml(MATCH), 'div').at(-1)).toBe('Signature')
  })

  test('escapes markup in the title, purpose, destination and entry text', () => {
    const markup = '</title><b>Süd</b>'
    const html = renderClaimHtml({
      name: markup,
      location: markup,
      finances: [{ amount: 1, text: markup }],
    })
    expect(findElementTexts(html, 'html')[0].match(/<\/title><b>Süd<\/b>/g)).toHaveLength(4)
  })
})

test("the CSV of the year's entries lists them by date, with expenses as negative numbers", () => {
  const { matches, financeEntries } = buildTables({ matches: [MATCH] })
  const input = { year: 2027, entries: financeEntries, getMatch: () => matches[0] }
  const csv = serializeCsv(buildYearFinancesSheet(input, GERMAN.t).rows, GERMAN.formats.region)

  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    '2027-05-02;Heide-Cup;Südheide;Ausgabe;Übernachtung;Gasthof Linde;;;-64,50;EUR',
    '2027-05-03;Heide-Cup;Südheide;Ausgabe;Fahrtkosten;;124;0,3;-37,20;EUR',
    '2027-05-03;Heide-Cup;Südheide;Einnahme;Aufwandsentschädigung;;;;50,00;EUR',
  ])
})
