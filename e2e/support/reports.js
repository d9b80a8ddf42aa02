import { readFile } from 'node:fs/promises'

/** Taps `buttonName` and returns the `fileName` and `text` of the CSV file that it shares. */
export async function captureCsv(app, page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap(buttonName)])
  const text = await readFile(await download.path(), 'utf8')
  return { fileName: download.suggestedFilename(), text }
}

/** Taps `buttonName` and returns a new page with the document that it sends to be printed. */
export async function capturePrintedPage(app, page, buttonName) {
  await app.tap(buttonName)
  const html = await page.locator('#print-frame').getAttribute('srcdoc')
  const printedPage = await page.context().newPage()
  await printedPage.setContent(html)
  return printedPage
}
