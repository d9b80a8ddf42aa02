import { openBook, readPdfFixture, storeBooks } from '../support/books'

test.each([
  ['rotated-and-cropped'],
  ['owner-password-aes256'],
  ['object-streams'],
  ['bytes-before-header'],
  ['broken-xref'],
])('%s.pdf has "Chronograph" once on each of its 9 pages', async (name) => {
  const { text } = await openBook(readPdfFixture(name))
  expect(text.findHits('Chronograph').map(({ page }) => page)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9])
})

test('header-only.pdf is refused as damaged', async () => {
  const { reader, filesById } = await storeBooks({ book: readPdfFixture('header-only') })
  await expect(reader.validatePdf(filesById.book.pdf)).rejects.toThrow('pdfDamaged')
})
