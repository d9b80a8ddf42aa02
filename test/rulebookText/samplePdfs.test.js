import { highlightQuery, openBook, readPdfFixture, storeBooks } from '../support/books'
import { openPdfiumPage } from '../support/pdfium'

// A highlight covers the line's full height, which exceeds the glyphs by up to this many points.
const MAX_ERROR_POINTS = 4
const PAGES = [1, 2, 3, 4, 5, 6, 7, 8, 9]

describe.each([
  { name: 'rotated-and-cropped' },
  { name: 'owner-password-aes256' },
  { name: 'object-streams' },
  { name: 'bytes-before-header' },
  { name: 'broken-xref' },
  { name: 'user-password', password: 'usr' },
])('$name', ({ name, password }) => {
  let opened, highlightedBytes

  beforeAll(async () => {
    opened = await openBook(readPdfFixture(name), { password })
    highlightedBytes = await highlightQuery(opened, 'Chronograph')
  })

  test('has "Chronograph" once on each page', () => {
    expect(opened.text.findHits('Chronograph').map(({ page }) => page)).toEqual(PAGES)
  })

  test.each(PAGES)('has the highlight on the word on page %i', async (pageNumber) => {
    const page = await openPdfiumPage(highlightedBytes, pageNumber, password)
    expect(page.measureHighlightError(/Chronograph/)).toBeLessThanOrEqual(MAX_ERROR_POINTS)
  })
})

test.each([
  [undefined, 'passwordNeeded'],
  ['wrong', 'passwordWrong'],
])('user-password with the password %s is refused with %s', async (password, errorCode) => {
  await expect(openBook(readPdfFixture('user-password'), { password })).rejects.toThrow(errorCode)
})

describe.each(['text-in-xobject', 'with-links'])('%s', (name) => {
  test('has one hit', async () => {
    const { text } = await openBook(readPdfFixture(name))
    expect(text.findHits('Chronograph')).toHaveLength(1)
  })

  test('has the highlight on the word', async () => {
    const bytes = await highlightQuery(await openBook(readPdfFixture(name)), 'Chronograph')
    const page = await openPdfiumPage(bytes, 1)
    expect(page.measureHighlightError(/Chronograph/)).toBeLessThanOrEqual(MAX_ERROR_POINTS)
  })
})

test('with-links keeps its link in the highlighted copy', async () => {
  const bytes = await highlightQuery(await openBook(readPdfFixture('with-links')), 'Chronograph')
  const page = await openPdfiumPage(bytes, 1)
  expect(page.countLinks()).toBe(1)
})

describe('german-spellings', () => {
  let text

  beforeAll(async () => {
    text = (await openBook(readPdfFixture('german-spellings'))).text
  })

  test.each([
    ['Muendung', 1],
    ['Mundung', 1],
    ['Schiessstand', 1],
    ['Schütze', 1],
    ['Großkaliber', 1],
    ['Disqualifikation', 1],
    ['IPSC-Match', 1],
    ['Range Officer', 1],
    ['Sicherheitszone', 1],
    ['Ausrüstung', 1],
    ['Pflicht', 1],
    ['des Abzugsbügels', 1],
    ['9mm', 1],
    ['No-Shoot', 3],
    ['10.5.1', 2],
  ])('the hit count of "%s" is %i', (query, expectedCount) => {
    expect(text.findHits(query)).toHaveLength(expectedCount)
  })
})

test('header-only is refused as damaged', async () => {
  const { reader, filesById } = await storeBooks({ book: readPdfFixture('header-only') })
  await expect(reader.validatePdf(filesById.book.pdf)).rejects.toThrow('pdfDamaged')
})
