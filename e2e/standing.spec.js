import { openStanding, startSeason } from './support/season'
import { expect, test } from './support/test'

const matches = [
  { name: 'Bohemian Open', location: 'Pilsen', status: 'Completed', roPoints: 3 },
  { name: 'Club match', status: 'Completed', roPoints: 1 },
  { name: 'Heide-Cup', status: 'Fix', startDate: '2027-06-05', roPoints: 2 },
]

async function openTargetsDialog(app) {
  await app.openTab('Settings')
  await app.tap('Targets')
}

test.beforeEach(({ app, page }) => startSeason(app, page, matches))

test('the Dashboard shows planned points apart from earned points', async ({ app }) => {
  await expect(app.figure('Points: 4 of 5, +2 planned')).toBeVisible()
})

test('marking a match as abroad updates the national shortfall', async ({ app, page }) => {
  await openStanding(app)
  await page.getByRole('switch', { name: 'Abroad: Bohemian Open' }).click()
  await expect(page.getByRole('region', { name: 'Calendar year' })).toContainText(
    '2 more national points by 31 December',
  )
})

test('the years before the first match are shown as unknown', async ({ app }) => {
  await openStanding(app)
  await expect(app.figure(/^202[456]: unknown$/)).toHaveCount(3)
})

test('an edited target is stored and applied', async ({ app }) => {
  await openTargetsDialog(app)
  await app.fill({ 'Each year: Points': '6,5' })
  await app.tapInDialog('Save')
  await expect(app.text('6.5 a year')).toBeVisible()
  await app.restart()
  await expect(app.figure('Points: 4 of 6.5, +2 planned')).toBeVisible()
})

test('the four-year target follows the yearly target until it is edited', async ({ app }) => {
  await openStanding(app)
  await app.tap('Edit targets')
  await app.fill({ 'Each year: Points': '6' })
  await expect(app.field('In four years: Points')).toHaveValue('24')
  await app.fill({ 'In four years: Points': '22', 'Each year: Points': '7' })
  await expect(app.field('In four years: Points')).toHaveValue('22')
})

test('a national target above the total is rejected', async ({ app }) => {
  await openTargetsDialog(app)
  await app.fill({ 'In four years: National': '21' })
  await app.tapInDialog('Save')
  await expect(app.text('This cannot be more than the points.')).toBeVisible()
})

test('switching the standing off removes it from the Dashboard', async ({ app, page }) => {
  await app.openTab('Settings')
  await page.getByRole('switch', { name: 'Show standing' }).click()
  await app.openTab('Dashboard')
  await app.button('Work record').waitFor()
  await expect(app.button(/^Standing/)).toHaveCount(0)
})
