import { readFileSync } from 'node:fs'
import { buildTables, sampleId } from '../../dev/samples/buildTables'
import { uploadFile } from './fileTransfer'
import { test as baseTest } from './test'

export const FIRST_BOOK_ID = sampleId(1)

export const readPdfFixture = (name) => readFileSync(`test/fixtures/pdfs/${name}.pdf`)

/** Runs in the browser. */
async function writePdf({ id, bytes }) {
  const { Directory, File, Paths } = (await globalThis.preview).device.fileSystem
  const directory = new Directory(Paths.document, 'rulebooks')
  directory.create({ idempotent: true })
  new File(directory, `${id}.pdf`).write(bytes)
}

/** Locators and steps for the Rulebooks tab and the Viewer. */
export function driveBooks(page, app) {
  const books = {
    searchBox: page.getByRole('searchbox', { name: 'Search this rulebook' }),
    counter: page.getByRole('button', { name: 'All hits' }).getByText(/\d/),
    card: page.getByRole('region', { name: 'Current hit' }),
    pageLabel: app.button('Go to page'),
    getRow: (title) => page.getByRole('button', { name: `${title},` }),
    getCanvas: (pageNumber) => page.locator(`canvas[data-page="${pageNumber}"]`),

    listLoads: () => page.evaluate(async () => (await globalThis.preview).device.Pdf.loads),

    /** The URIs of all files but the safety copies, which the app writes at its own time. */
    listFiles: () =>
      page.evaluate(async () => {
        const { disk } = (await globalThis.preview).device.fileSystem
        return disk.files().filter((uri) => !uri.includes('/safety-copies/'))
      }),

    async chooseFile(buttonName, fileName, content) {
      const file = { name: fileName, mimeType: 'application/pdf', content }
      await uploadFile(page, app, buttonName, file)
    },

    async addPdf(title, bytes) {
      await books.chooseFile('Add PDF', `${title}.pdf`, bytes)
      await app.tapInDialog('Save')
      await books.getRow(title).waitFor()
    },

    /** Starts on the Rulebooks tab. `rulebooks` are partial rows, with the file's bytes in `pdf`. */
    async startInList(rulebooks, matches) {
      const rows = rulebooks.map((fields, index) => ({ id: sampleId(index + 1), ...fields }))
      await app.startWith(buildTables({ rulebooks: rows, matches }))
      for (const { id, pdf } of rows) {
        if (pdf) await page.evaluate(writePdf, { id, bytes: new Uint8Array(pdf) })
      }
      await app.openTab(/Rulebooks|Regelwerke/)
    },

    async startInViewer(pdf, fields) {
      await books.startInList([{ pdf, ...fields }])
      await books.getRow('Sample rules').click()
    },

    async submitSearch(query) {
      await books.searchBox.fill(query)
      await books.searchBox.press('Enter')
    },

    async goToPage(input) {
      await app.tap('Go to page')
      await app.fill({ 'Page number': input })
      await app.tapInDialog('Go')
    },
  }
  return books
}

export const test = baseTest.extend({
  books: ({ page, app }, provide) => provide(driveBooks(page, app)),
})
