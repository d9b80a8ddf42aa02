import { buildPdf, buildRulebook } from '../dev/samples/books'
import { readPdfFixture, test } from './support/rulebooks'
import { expect } from './support/test'

const buildHolsterPdf = () => buildPdf(['Cover', 'The holster is worn.', 'No holster for guests.'])

test('picking a hit from the list shows it on its page', async ({ app, books }) => {
  await books.startInViewer(await buildHolsterPdf())
  await books.searchBox.pressSequentially('holster')
  await app.tap(/Page 3.*No holster for guests/)

  await expect(books.counter).toHaveText('2/2')
  await expect(books.card).toContainText('No holster for guests.')
  await expect(books.getCanvas(3)).toBeInViewport({ ratio: 0.9 })
})

test('the hit list opens at the current hit', async ({ app, books }) => {
  await books.startInViewer(await buildPdf(Array(12).fill('Check the holster.')))
  await books.submitSearch('holster')
  await app.tap('Previous hit')
  await app.tap('All hits, 12/12')
  await expect(app.button(/Page 12/)).toBeInViewport()

  await app.tap('Show from the first hit')
  await expect(app.button(/Page 2/)).toBeInViewport()
})

test('submitting a query without hits says so', async ({ app, books }) => {
  await books.startInViewer(await buildHolsterPdf())
  await books.submitSearch('hol.*r')

  await expect(app.heading('No hits')).toBeVisible()
  await expect(app.button('Next hit')).toBeDisabled()
})

test('a hit outside the highlighted range loads a new copy', async ({ app, books }) => {
  await books.startInViewer(await buildPdf(Array(30).fill('Stage\n'.repeat(40))))
  await books.submitSearch('stage')
  await expect.poll(books.listLoads).toHaveLength(2)
  await app.tap('Previous hit')

  await expect(books.counter).toHaveText('1200/1200')
  await expect(books.getCanvas(30)).toBeInViewport()
  expect(await books.listLoads()).toHaveLength(3)
})

test('the page jump accepts only a page that the book has', async ({ page, app, books }) => {
  await books.startInViewer(await buildRulebook())
  await books.goToPage('25')
  await expect(app.text('Enter a page from 1 to 24.')).toBeVisible()

  await app.fill({ 'Page number': '9' })
  await page.keyboard.press('Enter')
  await expect(books.getCanvas(9)).toBeInViewport({ ratio: 0.9 })
})

test('a book reopens at the page that was scrolled to, after a restart', async ({ app, books }) => {
  await books.startInViewer(await buildRulebook())
  await books.getCanvas(11).scrollIntoViewIfNeeded()
  await expect(books.pageLabel).toHaveText('Page 11 of 24')
  await app.tap('Back')
  await books.searchBox.waitFor({ state: 'detached' })

  await app.restart()
  await app.openTab('Rulebooks')
  await books.getRow('Sample rules').click()
  await expect(books.getCanvas(11)).toBeInViewport({ ratio: 0.9 })
})

test('the zoom buttons continue from the zoom that a gesture left', async ({
  page,
  app,
  books,
}) => {
  await books.startInViewer(await buildRulebook(), { lastPage: 5 })
  await app.tap('Zoom in')
  await expect(books.getCanvas(5)).toHaveCSS('width', '540px')

  await page.mouse.dblclick(180, 300)
  await expect(books.getCanvas(5)).toHaveCSS('width', '1080px')

  await app.tap('Zoom out')
  await expect(books.getCanvas(5)).toHaveCSS('width', '720px')
})

test('rotating to landscape keeps the page without a reload', async ({ page, books }) => {
  await books.startInViewer(await buildRulebook(), { lastPage: 5 })
  await books.getCanvas(5).waitFor()
  await page.setViewportSize({ width: 760, height: 360 })

  await expect(books.getCanvas(5)).toHaveCSS('width', '760px')
  await expect(books.getCanvas(5)).toBeInViewport()
  await expect(books.pageLabel).toHaveText('Page 5 of 24')
  expect(await books.listLoads()).toHaveLength(1)
})

test('the outline lists the bookmarks of the file', async ({ app, books }) => {
  const bookmarks = [
    { title: 'Safety', page: 2 },
    { title: 'Scoring', page: 3 },
  ]
  await books.startInViewer(await buildPdf(['One', 'Two', 'Three', 'Four'], { bookmarks }))
  await app.tap('Outline')
  await app.tap('Scoring, Page 3')

  await expect(books.getCanvas(3)).toBeInViewport({ ratio: 0.9 })
})

test('indexing runs while the pages show, and resumes after Cancel', async ({ app, books }) => {
  await books.startInViewer(await buildRulebook({ pageCount: 300 }))
  await expect(app.text(/of 300 pages read/)).toBeVisible()
  await expect(books.getCanvas(1)).toBeVisible()
  await app.tap('Cancel')

  await books.submitSearch('6.1.1')
  await app.tap('Prepare search')
  await expect(app.heading('6.1.1', books.card)).toBeVisible({ timeout: 90_000 })
})

test('a scan shows its pages and says that it cannot be searched', async ({ app, books }) => {
  const footer = () => 'Scanned by the club'
  await books.startInViewer(await buildPdf(Array(6).fill(''), { imageSize: 160, footer }))
  await app.tap('Close')
  await expect(books.getCanvas(1)).toBeVisible()

  await books.submitSearch('club')
  await expect(app.text('This PDF is a scan without text.')).toBeVisible()
  await expect(app.button('Next hit')).toBeDisabled()
})

test.describe('a PDF with a password', () => {
  async function submitPassword(page, password) {
    await page.getByLabel('Password', { exact: true }).fill(password)
    await page.keyboard.press('Enter')
  }

  async function readKeyValueStorage() {
    const storage = (await globalThis.preview).device.keyValueStorage
    await storage.whenIdle()
    const keys = await storage.getAllKeys()
    return (await Promise.all(keys.map((key) => storage.getItem(key)))).join()
  }

  test.beforeEach(({ books }) => books.startInViewer(readPdfFixture('user-password')))

  test('rejects a wrong password', async ({ page, app }) => {
    await submitPassword(page, 'guess')

    await expect(app.text('This password is wrong.')).toBeVisible()
  })

  test('asks again at the next opening', async ({ page, app, books }) => {
    await submitPassword(page, 'usr')
    await expect(books.getCanvas(1)).toBeVisible()
    await app.tap('Back')
    await books.getRow('Sample rules').click()

    await expect(app.heading('This PDF is locked')).toBeVisible()
  })

  test('leaves neither its password nor its text in storage', async ({ page, app, books }) => {
    const expectedFiles = await books.listFiles()
    await submitPassword(page, 'usr')
    await books.submitSearch('Chronograph')
    await expect(books.counter).toHaveText('1/9')
    await expect.poll(books.listLoads).toHaveLength(2)
    await app.tap('Back')

    await expect.poll(books.listFiles).toEqual(expectedFiles)
    const storedText = await page.evaluate(readKeyValueStorage)
    expect(storedText).toContain('Sample rules')
    expect(storedText).not.toMatch(/Chronograph|usr/)
  })
})

test.describe('a link in a PDF', () => {
  async function tapLink(books, url) {
    await books.startInViewer(await buildPdf(['Contact'], { links: [{ page: 1, url }] }))
    await books.getCanvas(1).click({ position: { x: 100, y: 40 } })
  }

  const listOpenedUrls = (page) =>
    page.evaluate(async () => (await globalThis.preview).device.linking.opened)

  test('opens only after confirmation', async ({ page, app, books }) => {
    const url = 'https://federation.example/rules'
    await tapLink(books, url)
    await expect(app.dialog()).toContainText(url)
    expect(await listOpenedUrls(page)).toEqual([])

    await app.tapInDialog('Open')
    expect(await listOpenedUrls(page)).toEqual([url])
  })

  test('is refused unless its scheme is http or https', async ({ app, books }) => {
    await tapLink(books, 'tel:0123')

    await expect(app.heading('Only web links are opened')).toBeVisible()
    await expect(app.button('Open')).toBeHidden()
  })
})
