import { buildLargeSeason } from '../dev/samples/largeSeason'
import { expect, test } from './support/test'

test('search and status chips narrow a long list, of which only a part is drawn', async ({
  app,
  page,
}) => {
  await app.startWith(buildLargeSeason(300))
  await app.openTab('Matches')
  await expect(app.checkbox('Completed 240')).toBeVisible()
  expect(await app.button(/Shooter, RO/).count()).toBeLessThan(100)

  await page.getByRole('searchbox', { name: 'Search matches' }).fill('FRUEHJAHR küsten')
  await app.checkbox('Completed 7').click()
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Completed'])
  await expect(app.button(/^Frühjahrspokal/)).toHaveCount(7)

  await page.getByRole('searchbox').fill('Atlantis')
  await app.tap('Show all matches')
  await expect(app.checkbox('Completed 240')).not.toBeChecked()
})

test('a new search result starts at the top of the list', async ({ app, page }) => {
  await app.startWith(buildLargeSeason(300))
  await app.openTab('Matches')
  await app.heading('Fix').hover()
  await page.mouse.wheel(0, 800)
  await expect(app.heading('Fix')).not.toBeInViewport()

  await page.getByRole('searchbox').fill('Frühjahr')
  await expect(app.heading('Active')).toBeHidden()
  await expect(app.heading('Fix')).toBeInViewport()
})

test('the preview renders further rows without an idle callback', async ({ app, page }) => {
  await page.addInitScript(() => (globalThis.requestIdleCallback = () => 1))
  await app.startWith(buildLargeSeason(300))
  await app.openTab('Matches')
  await expect.poll(() => app.button(/Shooter, RO/).count()).toBeGreaterThan(14)
})

test('in a wide window the dev panel loads a sample season', async ({ app, page }) => {
  await app.startFresh()
  await expect(app.button('Load sample season')).toBeHidden()
  await page.setViewportSize({ width: 1280, height: 900 })
  await app.tap('Load sample season')
  await expect(app.figure(/^Points in all years: [1-9]/)).toBeVisible()
})
