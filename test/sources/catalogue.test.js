import { CATALOGUE_URL, listRowErrors, readCatalogue } from '../support/sources'

const readJson = (json, customKeys) => readCatalogue(JSON.stringify(json), customKeys)

describe('custom keys', () => {
  const rows = [{ Heft: 'Kurzwaffe', name: 'kw', Sparte: 'IPSC', rev: 3, Ablage_Ort: 'kw.pdf' }]

  test('replace the built-in aliases', () => {
    const customKeys = { title: 'heft', discipline: 'Sparte', version: 'REV', url: 'ablageOrt' }
    expect(readJson(rows, customKeys).items).toEqual([
      { title: 'Kurzwaffe', discipline: 'IPSC', version: '3', url: `${CATALOGUE_URL}kw.pdf` },
    ])
  })

  test('are named in the error when no row has them', () => {
    expect(readJson(rows, { title: 'Hfet', url: null }).error).toEqual({
      code: 'unreadableSource',
      missingFields: ['Hfet', 'url'],
      foundFields: ['Heft', 'name', 'Sparte', 'rev', 'Ablage_Ort'],
    })
  })
})

test.each([
  ['http://cdn.example/a.pdf', 'url urlNotSecure'],
  ['javascript:void(0)', 'url urlInvalid'],
  ['', 'url sourceValueMissing'],
])('an item with the URL %j is skipped: %s', (url, expectedError) => {
  expect(listRowErrors(readJson([{ title: 'Rules', url }]))).toEqual([expectedError])
})

test('a second item with the same resolved URL is skipped', () => {
  const rows = ['//cdn.example/a.pdf', 'https://cdn.example/a.pdf'].map((url) => ({
    title: 'Rules',
    url,
  }))
  expect(listRowErrors(readJson(rows))).toEqual(['url sourceValueDuplicate'])
})

describe('a web page', () => {
  test.each([
    ['<a href="a.pdf">Regelwerk<br>Flinte</a>', 'a.pdf'],
    ['<A HREF=a.pdf#page=2>Regelwerk&nbsp;Flinte', 'a.pdf'],
    ['<a href="a.pdf"><svg><style>.a{fill:red}</style></svg>Regelwerk Flinte</a>', 'a.pdf'],
    ['<a href="a.pdf" title="Regelwerk Flinte">Download</a>', 'a.pdf'],
    ['<a href="Regelwerk_Flinte.pdf">PDF herunterladen (1,2 MB)</a>', 'Regelwerk_Flinte.pdf'],
    ['<a href="Regelwerk_Flinte.pdf">Regeln f\uFFFDr Flinte</a>', 'Regelwerk_Flinte.pdf'],
    ['<a href="get?file=x%2FRegelwerk%20Flinte.pdf"></a>', 'get?file=x%2FRegelwerk%20Flinte.pdf'],
    ['<a href="files/17" type="application/pdf">Regelwerk Flinte</a>', 'files/17'],
    ['<base href="2027/"><a href="a.pdf">Regelwerk Flinte</a>', '2027/a.pdf'],
  ])('offers the link %s', (html, expectedPath) => {
    expect(readCatalogue(html).items).toMatchObject([
      { title: 'Regelwerk Flinte', url: CATALOGUE_URL + expectedPath },
    ])
  })

  test.each([
    '<!-- <a href="old.pdf">Old</a> -->',
    `<script>"<a href='x.pdf'>X</a>"</script>`,
    '<a href="rules.pdf.html">Page</a>',
  ])('has no PDF link in %s', (html) => {
    expect(readCatalogue(html)).toEqual({ error: { code: 'unreadableSource' } })
  })

  test('keeps links that cross a chunk boundary', () => {
    const numbers = Array.from({ length: 1000 }, (_, index) => index)
    const html = numbers
      .map((number) => `<a href="${number}.pdf">B&uuml;chse ${number}</a>`)
      .join('')
    expect(readCatalogue(html).items).toMatchObject(
      numbers.map((number) => ({
        title: `Büchse ${number}`,
        url: `${CATALOGUE_URL}${number}.pdf`,
      })),
    )
  })

  test('has the file name appended to duplicate link texts', () => {
    const html = '<a href="Flinte.pdf">Deutsch</a><a href="B%C3%BCchse.pdf">Deutsch</a>'
    const titles = readCatalogue(html).items.map(({ title }) => title)
    expect(titles).toEqual(['Deutsch (Flinte)', 'Deutsch (Büchse)'])
  })
})
