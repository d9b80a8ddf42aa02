import fc from 'fast-check'
import { buildPdf, buildRulebook } from '../../dev/samples/books'
import { getHighlightWindow } from '../../src/rulebookText'
import { createBookReader } from '../../src/services/bookReader'
import { highlightQuery, openBook } from '../support/books'
import { openPdfiumPage } from '../support/pdfium'

const MAX_ERROR_POINTS = 3

async function openBookWithHits() {
  const opened = await openBook(buildPdf(['Keep the finger out.', 'Lift one finger.']))
  const listCopies = () => opened.disk.files().filter((uri) => uri.includes('/cache/'))
  return { ...opened, hits: opened.text.findHits('finger'), listCopies }
}

test('a hit that wraps is highlighted on both lines', async () => {
  const opened = await openBook(buildPdf(['Always obey the Range\nOfficer on duty.']))
  const page = await openPdfiumPage(await highlightQuery(opened, 'range officer'), 1)
  expect(page.measureHighlightError(/Range\s+Officer/)).toBeLessThanOrEqual(MAX_ERROR_POINTS)
})

test('the last page of a long book is highlighted from its stored index', async () => {
  const { device, disk } = await openBook(buildRulebook({ pageCount: 40 }))
  const book = await createBookReader(device).openBook('book')
  const bytes = await highlightQuery({ book, disk, text: await book.loadText() }, 'every rule')
  const page = await openPdfiumPage(bytes, 40)
  expect(page.measureHighlightError(/Every rule/)).toBeLessThanOrEqual(MAX_ERROR_POINTS)
})

test('highlighting leaves the original unchanged', async () => {
  const { book, hits, files } = await openBookWithHits()
  const originalBytes = await files.pdf.bytes()
  await book.highlightHits(hits, 0)
  expect(await files.pdf.bytes()).toEqual(originalBytes)
})

test('a superseded request resolves to null', async () => {
  const { book, hits } = await openBookWithHits()
  const results = await Promise.all([book.highlightHits(hits, 0), book.highlightHits(hits, 1)])
  expect(results).toMatchObject([null, { hasFailed: false }])
})

test('only the two newest copies are kept', async () => {
  const { book, hits, listCopies } = await openBookWithHits()
  await book.highlightHits(hits, 0)
  const second = await book.highlightHits(hits, 0)
  const third = await book.highlightHits(hits, 0)
  expect(listCopies()).toEqual([second.uri, third.uri])
})

test('closing the session deletes its copies', async () => {
  const { book, hits, listCopies } = await openBookWithHits()
  await book.highlightHits(hits, 0)
  book.close()
  expect(listCopies()).toEqual([])
})

test('the first session after a restart deletes leftover copies', async () => {
  const { device, book, hits, listCopies } = await openBookWithHits()
  await book.highlightHits(hits, 0)
  await createBookReader(device).openBook('book')
  expect(listCopies()).toEqual([])
})

test('a full disk yields the original and no partial copy', async () => {
  const { book, hits, disk, listCopies } = await openBookWithHits()
  disk.full = true
  expect(await book.highlightHits(hits, 0)).toMatchObject({ uri: book.uri, hasFailed: true })
  expect(listCopies()).toEqual([])
})

test('the highlight window holds the current hit and up to 500 existing hits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), fc.nat(), (hitCount, seed) => {
      const currentIndex = seed % hitCount
      const { firstIndex, lastIndex } = getHighlightWindow(hitCount, currentIndex)
      const indexes = [0, firstIndex, currentIndex, lastIndex, hitCount - 1]
      expect(indexes).toEqual([...indexes].sort((a, b) => a - b))
      expect(lastIndex - firstIndex + 1).toBe(Math.min(hitCount, 500))
    }),
  )
})
