import { buildPdf, buildRulebook } from '../dev/samples/books'
import { buildTables } from '../dev/samples/buildTables'
import { FIRST_BOOK_ID, readPdfFixture, test } from './support/rulebooks'
import { expect } from './support/test'

const LINKED_MATCH = { name: 'Heide-Cup', status: 'Active', rulebookId: FIRST_BOOK_ID }

const buildOnePagePdf = () => buildPdf(['Watch the muzzle.'])

test('an added PDF is listed once, with its details, size and origin', async ({ app, books }) => {
  await books.startInList([])
  await books.chooseFile('Choose a PDF', 'Sportordnung.PDF', readPdfFixture('german-spellings'))
  await app.fill({ Discipline: 'Kurzwaffe', Version: 'Januar' })
  await app.button('Save').dblclick()

  await expect(app.button('Sportordnung, Kurzwaffe, Januar, 24 KB, Own PDF')).toHaveCount(1)
})

test('a refused file is reported with its cause, and another can be chosen', async ({
  app,
  books,
}) => {
  await books.startInList([])

  await books.chooseFile('Add PDF', 'login.pdf', '<html>Sign in</html>')
  await expect(app.dialog()).toContainText('This file is not a PDF.')

  await books.chooseFile('Choose again', 'truncated.pdf', readPdfFixture('header-only'))
  await expect(app.dialog()).toContainText('This PDF is too damaged to open.')
})

test('cancelling the details dialog deletes the staged file', async ({ app, books }) => {
  await books.startInList([])
  await books.chooseFile('Add PDF', 'rules.pdf', await buildOnePagePdf())
  await app.field('Title').waitFor()
  expect(await books.listFiles()).toHaveLength(1)

  await app.tapInDialog('Cancel')
  expect(await books.listFiles()).toEqual([])
})

test('a long press leads to renaming a rulebook', async ({ app, books }) => {
  await books.startInList([{ pdf: await buildOnePagePdf() }])
  await books.getRow('Sample rules').click({ delay: 1000 })
  await app.tapInDialog('Rename')
  await app.fill({ Title: 'Club rules' })
  await app.tapInDialog('Save')

  await expect(books.getRow('Club rules')).toBeVisible()
})

test('deleting a rulebook first warns about its linked matches', async ({ app, books }) => {
  await books.startInList([{ pdf: await buildOnePagePdf() }], [LINKED_MATCH])
  await app.tap('Actions for Sample rules')
  await app.tapInDialog('Delete')
  await expect(app.dialog()).toContainText('One match loses its link to it.')

  await app.tapInDialog('Delete')
  await expect(app.heading('Have the rules at hand')).toBeVisible()
})

test('a match opens the rulebook that was linked in its form', async ({ page, app, books }) => {
  const rulebooks = [
    { title: 'Other rules' },
    { title: 'Club rules', pdf: await buildOnePagePdf() },
  ]
  await books.startInList(rulebooks, [{ name: 'Heide-Cup' }])
  await app.openMatch('Heide-Cup')
  await app.tap('Edit')
  await app.tap(/^Rulebook/)
  await page.getByRole('radio', { name: 'Club rules' }).click()
  await app.tap('Save')
  await app.tap('Open rulebook')

  await expect(app.heading('Club rules')).toBeVisible()
  await expect(books.getCanvas(1)).toBeVisible()
})

test('"missing file" disappears when an entry gets the same PDF again', async ({ app, books }) => {
  const pdf = await buildOnePagePdf()
  await books.startInList([{ sizeBytes: pdf.length }])
  await expect(app.text('missing file')).toBeVisible()

  await app.tap('Actions for Sample rules')
  await books.chooseFile('Choose its PDF', 'rules.pdf', pdf)
  await expect(app.text('missing file')).toBeHidden()
})

test('the Viewer asks for a missing file and then opens at the last page', async ({
  app,
  books,
}) => {
  await books.startInList([{ lastPage: 7 }], [LINKED_MATCH])
  await app.openMatch('Heide-Cup')
  await app.tap('Open rulebook')
  await books.chooseFile('Choose its PDF', 'rules.pdf', await buildRulebook())

  await expect(books.pageLabel).toHaveText('Page 7 of 24')
})

test.describe('a stored PDF that no entry refers to', () => {
  test.beforeEach(async ({ page, app, books }) => {
    await books.startInList([{ pdf: await buildOnePagePdf() }])
    await page.evaluate(
      async (tables) => (await globalThis.preview).loadTables(tables),
      buildTables(),
    )
    await app.openTab('Rulebooks')
  })

  test('can be added to the list again', async ({ app, books }) => {
    await app.tap('Add to list')
    await app.tapInDialog('Save')
    await books.getRow('Recovered PDF').click()
    await books.submitSearch('muzzle')

    await expect(books.counter).toHaveText('1/1')
  })

  test('can be deleted', async ({ app, books }) => {
    await app.tap('Delete PDF')
    await app.tapInDialog('Delete')

    await expect(app.button('Add to list')).toBeHidden()
    expect(await books.listFiles()).toEqual([])
  })
})
