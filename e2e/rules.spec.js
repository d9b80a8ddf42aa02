import { buildPdf, buildRulebook, buildScan } from '../dev/samples/books'
import { FIRST_BOOK_ID, readPdfFixture, test } from './support/rulebooks'
import { expect } from './support/test'

const MUZZLE_RULE = 'The muzzle points at the berm, also during the check in Rule 2.1.2.'

const CLUB_RULES_PAGES = [
  ['# Club rules', 'Newcomers read Rule 1.1.2 first.'],
  [
    '# CHAPTER 1: Safety',
    '# 1.1\tHandling',
    '1.1.1\tGuns stay in their cases.',
    `1.1.2\t${MUZZLE_RULE}`,
    '1.1.3\tA dropped magazine stays on the ground. Nobody on the stage may pick it up until the',
  ],
  [
    '\tofficer has given the word.',
    '# CHAPTER 2: Equipment',
    '# 2.1\tHolsters',
    '2.1.1\tA holster covers the trigger.',
    '2.1.2\tThe belt is checked once a day.',
    '2.1.3\tGuests may borrow a belt.',
  ],
  [
    '# CHAPTER 3: Scoring',
    '# 3.1\tTargets',
    '3.1.1\tEach target is patched.',
    '3.1.2\tSteel must fall.',
  ],
]

const buildClubRules = () => buildPdf(CLUB_RULES_PAGES.map((lines) => lines.join('\n\n')))

const buildMatch = (name, status = 'Active') => ({ name, status, rulebookId: FIRST_BOOK_ID })

test('from an Active match, two taps and its number put a rule on screen', async ({
  page,
  app,
  books,
}) => {
  await books.startInList([{ pdf: await buildClubRules() }], [buildMatch('Heide-Cup')])
  await app.openMatch('Heide-Cup')
  // The keyboard's search key counts as a tap.
  await page.evaluate(() => {
    globalThis.tapCount = 0
    addEventListener('pointerdown', () => globalThis.tapCount++, true)
    addEventListener('keydown', ({ key }) => key === 'Enter' && globalThis.tapCount++, true)
  })

  await app.tap('Open rulebook')
  await expect(books.searchBox).toBeFocused()
  await page.keyboard.type('1.1.2')
  await page.keyboard.press('Enter')

  await expect(books.card.getByText(MUZZLE_RULE)).toBeInViewport({ ratio: 1 })
  expect(await page.evaluate(() => globalThis.tapCount)).toBe(2)
})

test.describe('in a book with numbered rules', () => {
  test.beforeEach(async ({ books }) => books.startInViewer(await buildClubRules()))

  test('a rule comes before its mentions, even those on an earlier page', async ({
    app,
    books,
  }) => {
    await books.submitSearch('1.1.2')
    await expect(books.card).toContainText(MUZZLE_RULE)
    await expect(books.pageLabel).toHaveText('Page 2 of 4')

    await app.tap('Next hit')
    await expect(books.card).toContainText('Newcomers read Rule 1.1.2 first.')
  })

  test('a hit names its rule and section', async ({ app, books }) => {
    await books.submitSearch('magazine')

    await expect(app.heading('1.1.3', books.card)).toBeVisible()
    await expect(books.card).toContainText('Page 2 · 1.1 Handling')
  })

  test('the card expands to the whole rule, over a page break', async ({ app, books }) => {
    await books.submitSearch('magazine')
    await app.tap('Whole rule')

    await expect(books.card).toContainText('may pick it up until the officer has given the word.')
  })

  test('a rule shows its section heading once', async ({ books }) => {
    await books.submitSearch('2.1.2')

    await expect(books.card.getByText('Holsters')).toHaveCount(1)
  })

  test('one tap leads from a rule to its page', async ({ app, books }) => {
    await books.submitSearch('1.1.2')
    await app.button('Show page', books.card).click()

    await expect(books.card).not.toContainText(MUZZLE_RULE)
    await expect(books.getCanvas(2)).toBeInViewport({ ratio: 0.9 })
  })

  test('a cross-reference leads to its rule and back', async ({ app, books }) => {
    await books.submitSearch('1.1.2')
    await books.card.getByRole('link', { name: '2.1.2' }).click()
    await expect(books.card).toContainText('The belt is checked once a day.')
    await expect(books.pageLabel).toHaveText('Page 3 of 4')

    await app.tap('Back to 1.1.2')
    await expect(books.card).toContainText(MUZZLE_RULE)
    await expect(books.pageLabel).toHaveText('Page 2 of 4')
  })

  test('the outline is built from the headings', async ({ app, books }) => {
    await app.tap('Outline')
    await app.tap(/^Sections of .*Equipment/)
    await app.tap('2.1 Holsters, Page 3')

    await expect(books.pageLabel).toHaveText('Page 3 of 4')
  })

  test('a page jump collapses the card', async ({ books }) => {
    await books.submitSearch('1.1.2')
    await expect(books.pageLabel).toHaveText('Page 2 of 4')
    await books.goToPage('3')

    await expect(books.card).not.toContainText(MUZZLE_RULE)
    await expect(books.pageLabel).toHaveText('Page 3 of 4')
  })

  test('a starred rule opens from under the empty search box, after a restart', async ({
    app,
    books,
  }) => {
    await books.submitSearch('2.1.1')
    await app.tap('Star rule 2.1.1')
    await app.restart()
    await app.openTab('Rulebooks')
    await books.getRow('Sample rules').click()
    await books.searchBox.click()
    await app.tap(/A holster covers the trigger/)

    await expect(app.button('Remove star from rule 2.1.1', books.card)).toBeVisible()
  })

  test('a recent search is repeated from under the empty search box', async ({ app, books }) => {
    await books.submitSearch('steel')
    await books.card.waitFor()
    await app.tap('Clear search')
    await app.tap('steel')

    await expect(books.card).toContainText('Steel must fall.')
  })
})

test('a long rule expands at the paragraph of the hit', async ({ app, books }) => {
  const steps = Array(20).fill('\tThe officer gives the next command.')
  const lines = [
    '1.1.1\tGuns stay in their cases.',
    '1.1.2\tGuests sign in.',
    '1.1.3\tA run has these steps.',
    ...steps,
    '\tThe squad patches the targets.',
  ]
  await books.startInViewer(await buildPdf([lines.join('\n\n')]))
  await books.submitSearch('squad')
  await app.tap('Whole rule')

  await expect(books.card).toContainText('A run has these steps.')
  await expect(books.card.getByText('squad', { exact: true })).toBeInViewport()
})

test('"Add to notes" cites book, version and number in the chosen match', async ({
  page,
  app,
  books,
}) => {
  const matches = [buildMatch('Side match'), buildMatch('Heide-Cup')]
  await books.startInList([{ pdf: await buildClubRules(), version: '2027' }], matches)
  await books.getRow('Sample rules').click()
  await books.submitSearch('1.1.3')
  await app.tap('Add to notes')
  await app.tapInDialog('Heide-Cup')
  await expect(app.field('Note')).toBeFocused()
  await page.keyboard.type('Stage 4')
  await app.tapInDialog('Save')
  await app.tap('Back')
  await app.openMatch('Heide-Cup')

  await expect(app.text('Sample rules, 2027, rule 1.1.3: Stage 4')).toBeVisible()
})

test('an unsaved note survives a rotation', async ({ page, app, books }) => {
  await books.startInList([{ pdf: await buildClubRules() }], [buildMatch('Heide-Cup')])
  await books.getRow('Sample rules').click()
  await books.submitSearch('1.1.3')
  await app.tap('Add to notes')
  await app.fill({ Note: 'Stage 4' })
  await page.setViewportSize({ width: 760, height: 360 })

  // The landscape layout has its toolbar at the top.
  await expect.poll(async () => (await books.pageLabel.boundingBox())?.y).toBeLessThan(120)
  await expect(app.field('Note')).toHaveValue('Stage 4')
})

test('"Add to notes" is absent without an Active match', async ({ app, books }) => {
  await books.startInList([{ pdf: await buildClubRules() }], [buildMatch('Heide-Cup', 'Fix')])
  await books.getRow('Sample rules').click()
  await books.submitSearch('1.1.3')

  await expect(app.button('Star rule 1.1.3')).toBeVisible()
  await expect(app.button('Add to notes')).toBeHidden()
})

test.describe('"Search all rulebooks"', () => {
  test.beforeEach(async ({ page, app, books }) => {
    await books.startInList([
      { title: 'Club', pdf: await buildClubRules() },
      { title: 'Federation', pdf: await buildRulebook({ pageCount: 9 }) },
      { title: 'Imported' },
      { title: 'Protected', pdf: readPdfFixture('user-password') },
      { title: 'Typewritten', pdf: await buildScan() },
    ])
    await app.tap('Search all rulebooks')
    await page.getByRole('searchbox', { name: 'Search all rulebooks' }).fill('belt')
  })

  test('groups the hits by book', async ({ page }) => {
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Club', 'Federation'])
  })

  test('names the books that it could not search', async ({ app }) => {
    await expect(app.text('Not searched')).toHaveText(
      'Not searched: Imported (missing file), Protected (locked), Typewritten (scan without text)',
    )
  })

  test('opens the Viewer at the tapped hit', async ({ app, books }) => {
    await app.tap(/Guests may borrow a belt/)

    await expect(books.counter).toHaveText('2/2')
    await expect(books.pageLabel).toHaveText('Page 3 of 4')
  })
})
