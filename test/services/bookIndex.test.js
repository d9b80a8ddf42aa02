import { buildPdf, buildScan } from '../../dev/samples/books'
import { createBookReader } from '../../src/services/bookReader'
import { openBook, readPdfFixture, storeBooks } from '../support/books'

const PAGES = ['Keep the finger out.', 'Lift one finger.', 'Then holster.']

/** Loads the text of "book", and records which pages had to be indexed for it. */
async function loadWithProgress(reader, { password, signal, onPage } = {}) {
  const indexedPages = []
  const book = await reader.openBook('book', { password })
  const text = await book.loadText({
    signal,
    onProgress(page) {
      indexedPages.push(page)
      onPage?.(page)
    },
  })
  return { text, indexedPages }
}

test('indexing reports each page', async () => {
  const { reader } = await storeBooks({ book: buildPdf(PAGES) })
  expect((await loadWithProgress(reader)).indexedPages).toEqual([1, 2, 3])
})

test('pages after the font cache was cleared are indexed too', async () => {
  const { text } = await openBook(buildPdf(Array(160).fill(PAGES[0])))
  expect(text.findHits('finger')).toHaveLength(160)
})

test('a stored index is reused after a restart', async () => {
  const { device } = await openBook(buildPdf(PAGES))
  const { text, indexedPages } = await loadWithProgress(createBookReader(device))
  expect(indexedPages).toEqual([])
  expect(text.findHits('finger')).toHaveLength(2)
})

test.each([
  ['the text file is missing', ({ text }) => text.delete()],
  ['the text file is truncated', async ({ text }) => text.write((await text.text()).slice(0, -9))],
  ['the positions file is missing', ({ positions }) => positions.delete()],
  ['the positions file is truncated', ({ positions }) => positions.write(new Uint8Array(8))],
  [
    'its version is outdated',
    async ({ text }) =>
      text.write(JSON.stringify({ ...JSON.parse(await text.text()), version: 0 })),
  ],
  ['the PDF has changed', async ({ pdf }) => pdf.write(await buildPdf(['One', 'Two', 'Three']))],
])('the index is rebuilt if %s', async (_, invalidateIndex) => {
  const { device, files } = await openBook(buildPdf(PAGES))
  await invalidateIndex(files)
  expect((await loadWithProgress(createBookReader(device))).indexedPages).toEqual([1, 2, 3])
})

test('aborted indexing resumes at the next page', async () => {
  const { reader } = await storeBooks({ book: buildPdf(PAGES) })
  const controller = new AbortController()
  await loadWithProgress(reader, { signal: controller.signal, onPage: () => controller.abort() })
  expect((await loadWithProgress(reader)).indexedPages).toEqual([2, 3])
})

test('aborting one request does not abort a concurrent one', async () => {
  const { reader } = await storeBooks({ book: buildPdf(PAGES) })
  const controller = new AbortController()
  const [aborted, concurrent] = await Promise.all([
    loadWithProgress(reader, { signal: controller.signal, onPage: () => controller.abort() }),
    loadWithProgress(reader),
  ])
  expect(aborted.text).toBeNull()
  expect(concurrent.text.findHits('finger')).toHaveLength(2)
})

test('a book is searchable when the disk is full', async () => {
  const { reader, disk } = await storeBooks({ book: buildPdf(PAGES) })
  disk.full = true
  expect((await loadWithProgress(reader)).text.findHits('finger')).toHaveLength(2)
})

test('deleteIndex leaves only the PDF', async () => {
  const { reader, disk, files } = await openBook(buildPdf(PAGES))
  await reader.deleteIndex('book')
  expect(disk.files()).toEqual([files.pdf.uri])
})

test('unloadAllBooks stops indexing before a file is written', async () => {
  const { reader, disk, filesById } = await storeBooks({ book: buildPdf(PAGES) })
  await loadWithProgress(reader, { onPage: reader.unloadAllBooks })
  expect(disk.files()).toEqual([filesById.book.pdf.uri])
})

test('unloadAllBooks cancels a request that has not opened its book yet', async () => {
  const { reader, disk, filesById } = await storeBooks({ book: buildPdf(PAGES) })
  const indexing = reader.prepareIndex('book')
  reader.unloadAllBooks()
  await indexing
  expect(disk.files()).toEqual([filesById.book.pdf.uri])
})

test('unloadAllBooks releases the text held in memory', async () => {
  const { reader, files } = await openBook(buildPdf(PAGES))
  reader.unloadAllBooks()
  files.pdf.write(await buildPdf(['Another book.']))
  expect((await loadWithProgress(reader)).text.findHits('finger')).toEqual([])
})

describe('a book with a password', () => {
  const openProtectedBook = () => openBook(readPdfFixture('user-password'), { password: 'usr' })

  test('writes no index to disk', async () => {
    const { disk, files } = await openProtectedBook()
    expect(disk.files()).toEqual([files.pdf.uri])
  })

  test('requires the password again for the next session', async () => {
    const { reader } = await openProtectedBook()
    await expect(reader.openBook('book')).rejects.toThrow('passwordNeeded')
  })

  test('passes validation', async () => {
    const { reader, filesById } = await storeBooks({ book: readPdfFixture('user-password') })
    await expect(reader.validatePdf(filesById.book.pdf)).resolves.toBeUndefined()
  })
})

test('a damaged PDF over 20 MB is refused without a repair', async () => {
  const bytes = new Uint8Array(21e6).fill(' '.charCodeAt(0))
  const brokenPdf = readPdfFixture('broken-xref')
  bytes.set(brokenPdf)
  const { reader, filesById } = await storeBooks({ book: bytes })
  await expect(reader.validatePdf(filesById.book.pdf)).rejects.toThrow('pdfTooLargeToRepair')
})

test.each([
  ['a scan', () => buildScan(), false],
  [
    'a scan with a watermark',
    () => buildPdf(['', '', ''], { imageSize: 8, footer: () => 'Scanned copy' }),
    false,
  ],
  ['a book with one line a page', () => buildPdf(PAGES), true],
  [
    'a book of identical pages',
    () => buildPdf(Array(3).fill('Sign here.\n\n\n\nAnd here.\n\n\n\nDate.')),
    true,
  ],
])('hasText tells whether %s is searchable', async (_, buildBytes, expected) => {
  expect((await openBook(buildBytes())).text.hasText).toBe(expected)
})

test('loadTexts reports why each unsearchable book was skipped', async () => {
  const { reader } = await storeBooks({
    valid: buildPdf(PAGES),
    locked: readPdfFixture('user-password'),
    scanned: buildScan(),
    damaged: readPdfFixture('header-only'),
  })
  const results = await reader.loadTexts(['missing', 'locked', 'scanned', 'damaged', 'valid'])
  expect(results.map(({ id, error }) => [id, error?.problem.code])).toEqual([
    ['missing', 'pdfMissing'],
    ['locked', 'passwordNeeded'],
    ['scanned', 'pdfWithoutText'],
    ['damaged', 'pdfDamaged'],
    ['valid', undefined],
  ])
})

test('loadTexts resolves to null when aborted', async () => {
  const { reader } = await storeBooks({ book: buildPdf(PAGES) })
  const controller = new AbortController()
  const options = { signal: controller.signal, onProgress: () => controller.abort() }
  expect(await reader.loadTexts(['book'], options)).toBeNull()
})
