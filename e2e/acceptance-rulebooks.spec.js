import { buildPdfWithRedWord, countHighlights } from './support/highlights'
import { test } from './support/rulebooks'
import { expect } from './support/test'

test('10. Own PDF', async ({ app, books }) => {
  async function expectHit({ counter, page, hitsOnPage }) {
    await expect(books.counter).toHaveText(counter)
    await expect(books.pageLabel).toHaveText(`Page ${page} of 6`)
    await expect(books.getCanvas(page)).toBeInViewport({ ratio: 0.9 })
    // A screenshot fails if the highlighted copy replaces the original at that moment.
    await expect(async () => {
      expect(await countHighlights(books.getCanvas(page))).toEqual({
        wordCount: hitsOnPage,
        highlightCount: hitsOnPage,
        alignedCount: hitsOnPage,
      })
    }).toPass({ timeout: 20_000 })
  }

  const pdf = await buildPdfWithRedWord('muzzle', [
    'Club rules',
    'Watch the muzzle at all times\nand on every stage.\nMuzzle down when you move.',
    'Nothing to find here.',
    'Unload first.\nA covered muzzle is no excuse.',
    'Last of all, the muzzle',
    'The end',
  ])
  await app.startFresh()
  await app.openTab('Rulebooks')
  await books.addPdf('Club rules', pdf)
  await books.getRow('Club rules').click()

  await books.submitSearch('muzzle')
  await expectHit({ counter: '1/4', page: 2, hitsOnPage: 2 })
  await expect(books.card).toContainText('Watch the muzzle at all times')

  for (const { button, ...expectedHit } of [
    { button: 'Next hit', counter: '2/4', page: 2, hitsOnPage: 2 },
    { button: 'Next hit', counter: '3/4', page: 4, hitsOnPage: 1 },
    { button: 'Next hit', counter: '4/4', page: 5, hitsOnPage: 1 },
    { button: 'Next hit', counter: '1/4', page: 2, hitsOnPage: 2 },
    { button: 'Previous hit', counter: '4/4', page: 5, hitsOnPage: 1 },
    { button: 'Previous hit', counter: '3/4', page: 4, hitsOnPage: 1 },
  ]) {
    await app.tap(button)
    await expectHit(expectedHit)
  }
  await expect(books.card).toContainText('A covered muzzle is no excuse.')
})
