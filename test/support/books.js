import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { buildPdf } from '../../dev/samples/books'
import { createStandInDevice } from '../../dev/standIns'
import { createBookReader } from '../../src/services/bookReader'
import { getBookFiles } from '../../src/services/bookReader/indexFiles'

export function readPdfFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/pdfs', `${name}.pdf`)))
}

/** Stores each PDF of `bytesById` on a new stand-in device, and creates a book reader for it. */
export async function storeBooks(bytesById) {
  const device = await createStandInDevice()
  const filesById = {}
  for (const [id, bytes] of Object.entries(bytesById)) {
    filesById[id] = await getBookFiles(device, id)
    filesById[id].pdf.write(await bytes)
  }
  return { device, disk: device.fileSystem.disk, filesById, reader: createBookReader(device) }
}

/** Stores `bytes` under the id "book", opens it and indexes it. */
export async function openBook(bytes, options) {
  const stored = await storeBooks({ book: bytes })
  const book = await stored.reader.openBook('book', options)
  return { ...stored, files: stored.filesById.book, book, text: await book.loadText() }
}

/** Builds a PDF from `pageTexts` and resolves to its indexed text. */
export async function indexPages(pageTexts, options) {
  return (await openBook(buildPdf(pageTexts, options))).text
}

/** Resolves to the bytes of the copy that highlights `query` in a result of `openBook`. */
export async function highlightQuery({ book, text, disk }, query) {
  const { uri } = await book.highlightHits(text.findHits(query), 0)
  return disk.read(uri)
}
