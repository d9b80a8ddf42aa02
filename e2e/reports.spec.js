import { captureDownload } from './support/fileTransfer'
import { capturePrintedPage, printToPdfPages } from './support/reports'
import { SPECIAL_CHARACTER_NAME, startSeason } from './support/season'
import { expect, test } from './support/test'

const CSV_ESCAPED_NAME = `"'=1+1; <b>""Süd""</b>"`
const completedMatch = { name: SPECIAL_CHARACTER_NAME, status: 'Completed', roPoints: 2.5 }
const activeMatch = { name: SPECIAL_CHARACTER_NAME, status: 'Active', finances: [{ amount: 32.5 }] }

test.describe('the work record', () => {
  test.beforeEach(async ({ app, page }) => {
    await startSeason(app, page, [completedMatch])
    await app.tap('Work record')
  })

  test('prints the match name as text', async ({ app, page }) => {
    const printedPage = await capturePrintedPage(app, page, 'Share as PDF')
    await expect(printedPage.getByRole('cell').nth(1)).toHaveText(SPECIAL_CHARACTER_NAME)
  })

  test('prints the name and licence number entered on its screen', async ({ app, page }) => {
    await app.tap('Name and licence number')
    await app.fill({ Name: 'Erika Mustermann', 'Licence number': '00815' })
    await app.tapInDialog('Save')
    const printedPage = await capturePrintedPage(app, page, 'Share as PDF')
    await expect(printedPage.getByRole('definition')).toContainText(['Erika Mustermann', '00815'])
  })

  test('shares a CSV in which the match name stays text', async ({ app, page }) => {
    expect(await captureDownload(page, app, 'Share as CSV')).toEqual({
      fileName: 'Work-record-2027.csv',
      text: expect.stringContaining(`2027-05-03,${CSV_ESCAPED_NAME},,Level 2,,,National,2.5\r\n`),
    })
  })

  test('reports a print failure and allows another attempt', async ({ app, page }) => {
    await page.evaluate(async () => {
      const { device } = await globalThis.preview
      device.print.printToFileAsync = () => Promise.reject(new Error('ENOSPC'))
    })
    await app.tap('Share as PDF')
    await expect(app.text('The file could not be made or shared.')).toBeVisible()
    await expect(app.button('Share as PDF')).toBeEnabled()
  })

  test('has nothing to share in a year without counted matches', async ({ app }) => {
    await app.tap('Previous year')
    await expect(app.heading('No counted matches in 2026')).toBeVisible()
    await expect(app.button('Share as PDF')).toHaveCount(0)
  })
})

test('a work record of 60 matches prints on several A4 pages', async ({ app, page }) => {
  await startSeason(app, page, Array(60).fill(completedMatch))
  await app.tap('Work record')
  const printedPage = await capturePrintedPage(app, page, 'Share as PDF')

  const pageSizes = (await printToPdfPages(printedPage)).map(({ size }) => size)
  expect(pageSizes.length).toBeGreaterThan(1)
  expect(new Set(pageSizes)).toEqual(new Set(['595 x 842']))
})

test('a page break does not separate the totals and the signature line', async ({ app, page }) => {
  // With 60 entries the table ends just above the bottom margin of page 2.
  await startSeason(app, page, [{ ...activeMatch, finances: Array(60).fill({ amount: 1 }) }])
  await app.tap(/^Active match/)
  const printedPage = await capturePrintedPage(app, page, 'Expense claim')

  const lastPage = (await printToPdfPages(printedPage)).at(-1)
  expect(lastPage.text).toMatch(/Expenses\s*€60\.00.*Signature/)
})

test('the expense claim prints the match name as text', async ({ app, page }) => {
  await startSeason(app, page, [activeMatch])
  await app.tap(/^Active match/)
  const printedPage = await capturePrintedPage(app, page, 'Expense claim')
  await expect(printedPage.getByRole('definition')).toContainText([
    SPECIAL_CHARACTER_NAME,
    '-€32.50',
  ])
})

test('a new Travel entry uses the mileage rate from Settings', async ({ app, page }) => {
  await startSeason(app, page, [activeMatch])
  await app.openTab('Settings')
  await app.tap('Mileage rate')
  await app.fill({ 'Rate per km': '0,38' })
  await app.tapInDialog('Save')
  await app.openMatch(SPECIAL_CHARACTER_NAME)
  await app.tap('Add entry')
  await app.fill({ Kilometres: '100' })
  await expect(app.field('Amount')).toHaveValue('38.00')
})

test.describe('with the device region Germany and the app in English', () => {
  test.use({ locale: 'de-DE' })

  test("the CSV of the year's entries has semicolons and decimal commas", async ({ app, page }) => {
    await startSeason(app, page, [activeMatch], { settings: { language: 'en' } })
    const { text } = await captureDownload(page, app, 'Entries as CSV')
    expect(text).toContain(`2027-05-03;${CSV_ESCAPED_NAME};;Expense;Travel;;;;-32,50;EUR\r\n`)
  })
})
