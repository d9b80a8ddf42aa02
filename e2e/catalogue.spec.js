import { SAMPLE_BOOKS } from '../dev/samples/books'
import { respondWith, respondWithJson, respondWithPartialPdf } from '../dev/server/handlers'
import { downloadRulebooks, loadCatalogue, setAirplaneMode, test } from './support/online'
import { expect } from './support/test'

const [englishBook, germanBook] = SAMPLE_BOOKS

const getRulebookRows = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title},`) })

/** The name of the parent directory of each PDF on the device. */
async function listPdfDirectories(page) {
  const uris = await page.evaluate(async () =>
    (await globalThis.preview).device.fileSystem.disk.files(),
  )
  return uris.filter((uri) => uri.endsWith('.pdf')).map((uri) => uri.split('/').at(-2))
}

test('items are listed by discipline', async ({ app, page, startApp }) => {
  await startApp()
  await loadCatalogue(app)
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Handgun',
    'Kurzwaffe',
    'Other',
  ])
})

test('without a URL the screen leads to its setting', async ({ app, startApp }) => {
  await startApp({ settings: { rulebookCatalogUrl: null } })
  await loadCatalogue(app)
  await app.tap('Enter address in Settings')
  await expect(app.dialog()).toHaveAccessibleName('Rulebook catalogue address')
})

test('offline, no request is sent', async ({ app, page, server, startApp }) => {
  await startApp()
  await setAirplaneMode(page, true)
  await loadCatalogue(app)
  await expect(page.getByRole('alert')).toContainText('You are offline')
  expect(server.requests).toEqual([])
})

test('custom field names make a catalogue readable', async ({ app, page, server, startApp }) => {
  server.setRoute('/catalogue', respondWithJson([{ Heft: 'Flinte', Ablage: 'flinte.pdf' }]))
  await startApp()
  await loadCatalogue(app)
  await expect(page.getByRole('alert')).toContainText(
    'No row has the fields title, url. Found: Heft, Ablage.',
  )

  await app.tap('Set field names')
  await app.fill({ Title: 'Heft', 'File address': 'Ablage' })
  await app.tapInDialog('Save')
  await loadCatalogue(app)
  await expect(app.checkbox('Flinte')).toBeVisible()
})

test('a downloaded rulebook can be searched in the Viewer', async ({ app, page, startApp }) => {
  await startApp()
  await downloadRulebooks(app, englishBook.title)
  await getRulebookRows(page, englishBook.title).click()
  await page.getByRole('searchbox', { name: 'Search this rulebook' }).fill('1.1.1')
  await expect(app.text(/^1\/\d+$/)).toBeVisible()
})

test('a downloaded rulebook is marked as already here', async ({ app, startApp }) => {
  await startApp()
  await downloadRulebooks(app, englishBook.title)
  await loadCatalogue(app)
  await expect(app.checkbox(englishBook.title)).toContainText('already here')
  await expect(app.checkbox(englishBook.title)).toBeDisabled()
})

test('a new version is added beside the old one', async ({ app, page, server, startApp }) => {
  await startApp()
  await downloadRulebooks(app, englishBook.title)
  server.setResponseMode('changed')
  await downloadRulebooks(app, englishBook.title)
  const rows = getRulebookRows(page, englishBook.title)
  await expect(rows.filter({ hasText: '2028' })).toHaveCount(1)
  await expect(rows.filter({ hasText: '2027' })).toHaveCount(1)
})

test('a download restores the missing file of an existing rulebook', async ({
  app,
  page,
  startApp,
}) => {
  const { title, discipline, version } = englishBook
  await startApp({ rulebooks: [{ title, discipline, version }] })
  await downloadRulebooks(app, title)
  await expect(getRulebookRows(page, title)).toHaveCount(1)
  await expect(app.text('missing file')).toHaveCount(0)
})

test('a PDF linked from a web page is stored under Other', async ({
  app,
  page,
  server,
  startApp,
}) => {
  server.setRoute(
    '/catalogue',
    respondWith(`<a href="files/${germanBook.fileName}">Sportordnung</a>`),
  )
  await startApp()
  await downloadRulebooks(app, 'Sportordnung')
  await expect(getRulebookRows(page, 'Sportordnung')).toContainText('Other')
})

test('relative URLs resolve against the target of a redirect', async ({
  app,
  server,
  startApp,
}) => {
  const location = server.setRoute(
    '/files/',
    respondWithJson([{ title: 'Sportordnung', url: germanBook.fileName }]),
  )
  server.setRoute('/catalogue', (response) => response.writeHead(302, { location }).end())
  await startApp()
  await downloadRulebooks(app, 'Sportordnung')
  await expect(app.text('1 rulebook added.')).toBeVisible()
})

test('Cancel discards the partial download', async ({ app, page, server, startApp }) => {
  server.setRoute(`/files/${englishBook.fileName}`, respondWithPartialPdf())
  await startApp()
  await downloadRulebooks(app, englishBook.title, germanBook.title)
  await expect(app.text('1 of 2 · 400 KB / 1 MB')).toBeVisible()
  await app.tap('Cancel')
  await expect(app.text('Download cancelled.')).toBeVisible()
  await expect.poll(() => listPdfDirectories(page)).toEqual([])
})

test.describe('failed downloads', () => {
  test.use({ expectedErrors: /net::ERR_/ })

  test('are discarded with their cause, and the others continue', async ({
    app,
    page,
    server,
    startApp,
  }) => {
    server.setRoute(
      `/files/${englishBook.fileName}`,
      respondWithPartialPdf({ contentLength: 101 * 2 ** 20 }),
    )
    await startApp()
    await downloadRulebooks(app, 'Select all')
    await expect(app.text('1 rulebook added. 3 downloads failed.')).toBeVisible()
    await expect(page.getByRole('alert')).toContainText([
      'This file is larger than 100 MB',
      'This file is not a PDF',
      'The download broke off and was discarded',
    ])
    expect(await listPdfDirectories(page)).toEqual(['rulebooks'])
  })
})
