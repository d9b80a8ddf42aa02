import { chromium } from '@playwright/test'
import { join } from 'node:path'
import { serveFolder } from '../bench/support/serveFolder'
import { SAMPLE_BOOKS } from '../dev/samples/books'
import { buildSampleSeason } from '../dev/samples/sampleSeason'
import { driveApp } from '../e2e/support/app'
import { launchOptions, phone } from '../e2e/support/browser'
import { waitForDomIdle } from '../e2e/support/domIdle'
import { driveBooks } from '../e2e/support/rulebooks'

const OUTPUT_DIRECTORY = join(__dirname, '../docs/screenshots')
const SAMPLE_DATE = '2027-09-18'

async function captureScreens(page) {
  const app = driveApp(page)
  const books = driveBooks(page, app)

  async function saveScreenshot(name) {
    await page.mouse.move(0, 0)
    await waitForDomIdle(page, { idleMs: 1000 })
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) })
  }

  await page.clock.install({ time: `${SAMPLE_DATE}T10:00:00Z` })
  await app.startWith(buildSampleSeason(SAMPLE_DATE))
  await saveScreenshot('dashboard')

  await app.openTab('Matches')
  await saveScreenshot('matches')

  await app.button(/, Active, /).click()
  await page.emulateMedia({ colorScheme: 'dark' })
  await saveScreenshot('match')
  await page.emulateMedia({ colorScheme: 'light' })
  await app.tap('Back')

  const [sampleBook] = SAMPLE_BOOKS
  await app.openTab('Rulebooks')
  await books.addPdf(sampleBook.title, await sampleBook.build())
  await books.getRow(sampleBook.title).click()
  await books.submitSearch('2.1.2')
  await books.card.waitFor()
  await saveScreenshot('viewer')
}

async function main() {
  const server = await serveFolder(join(__dirname, '../dev/dist'))
  const browser = await chromium.launch(launchOptions)
  try {
    await captureScreens(
      await browser.newPage({ ...phone, deviceScaleFactor: 1.5, baseURL: server.address }),
    )
  } finally {
    await browser.close()
    server.close()
  }
}

main()
