import { indexPages } from '../support/books'

const BODY = 'The officer signs the sheet.\nThe competitor signs it too.'
const CHAPTERS = [`# Chapter 1 Safety\n\n${BODY}`, `# Chapter 2 Scoring\n\n\n${BODY}`]

async function readOutline(pageTexts, options) {
  const { outline } = await indexPages(pageTexts, options)
  return outline.map(({ title, page, depth }) => [title, page, depth])
}

test.each([
  'CHAPTER 1: Safety',
  'Part II – Rifle',
  'Section 3 Targets',
  'APPENDIX A1: Levels',
  'Annex B Forms',
  'Kapitel 1 Allgemeines',
  'Teil A Kurzwaffen',
  'Zweiter Abschnitt Wertung',
  'Anlage 3 Vordrucke',
  'Anhang B Scheiben',
])('"%s" is a heading', async (title) => {
  expect(await readOutline([`# ${title}\n\n${BODY}`])).toEqual([[title, 1, 0]])
})

test('a reference to a chapter at the start of a line is not a heading', async () => {
  expect(
    await readOutline(['The targets are listed in\nAppendix B and are made of steel.']),
  ).toEqual([])
})

test.each([
  '# Kapitel 7 Pflichten der\n# neuen Helfer',
  '# Kapitel 7\n# Pflichten der\n# neuen Helfer',
])('the wrapped heading %j is one entry', async (heading) => {
  expect(await readOutline([`${heading}\n\n${BODY}`])).toEqual([
    ['Kapitel 7 Pflichten der neuen Helfer', 1, 0],
  ])
})

test('a heading that is repeated as "continued" is listed once', async () => {
  const pages = [`# Appendix A Forms\n\n${BODY}`, `# Appendix A (continued)\n\n\n${BODY}`]
  expect(await readOutline(pages)).toEqual([['Appendix A Forms', 1, 0]])
})

test('sections are nested in their chapter', async () => {
  expect(await readOutline([`# Chapter 1 Safety\n\n# 1.1\tHandling\n\n1.1.1\t${BODY}`])).toEqual([
    ['Chapter 1 Safety', 1, 0],
    ['1.1 Handling', 1, 1],
  ])
})

test('a book without numbering gets an outline from its large headings', async () => {
  expect(await readOutline([`# Safety\n\n${BODY}`, `# Scoring\n\n\n${BODY}`])).toEqual([
    ['Safety', 1, 0],
    ['Scoring', 2, 0],
  ])
})

test('bookmarks that have a page take precedence over headings', async () => {
  const bookmarks = [
    { title: 'First', page: 1 },
    { title: 'Nowhere' },
    { title: 'Second', page: 2 },
  ]
  expect(await readOutline(CHAPTERS, { bookmarks })).toEqual([
    ['First', 1, 0],
    ['Second', 2, 0],
  ])
})

test('headings replace generated bookmarks', async () => {
  const bookmarks = [
    { title: '_GoBack', page: 1 },
    { title: 'scan2.pdf', page: 2 },
  ]
  expect(await readOutline(CHAPTERS, { bookmarks })).toEqual([
    ['Chapter 1 Safety', 1, 0],
    ['Chapter 2 Scoring', 2, 0],
  ])
})
