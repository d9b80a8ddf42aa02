import { mergeTests } from '@playwright/test'
import { buildTables } from '../dev/samples/buildTables'
import {
  callCalendarControl,
  EXPECTED_EVENTS,
  exportMatch,
  listEventSummaries,
  openMatchToExport,
} from './support/calendar'
import { buildPdfWithRedWord, countHighlights } from './support/highlights'
import {
  fetchMatches,
  importMatches,
  openOnlineImport,
  setAirplaneMode,
  test as onlineTest,
} from './support/online'
import { addFinanceEntry, enterMatch } from './support/planner'
import { test as rulebookTest } from './support/rulebooks'
import { expect } from './support/test'

const test = mergeTests(onlineTest, rulebookTest)

const year = new Date().getFullYear()
const cup = {
  name: 'Heide-Cup',
  type: 'Level 2',
  start: `3.5.${year}`,
  end: `4.5.${year}`,
  status: 'Fix',
}

test('1. Manual match', async ({ app, page }) => {
  await app.startFresh()
  await enterMatch(app, cup)
  await app.restart()
  await app.openTab('Matches')
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Fix'])
  await app.matchRow('Heide-Cup').click()
  await expect(page.getByRole('radio', { name: 'None', checked: true })).toHaveCount(2)
})

test('2. Points counted', async ({ app, page }) => {
  await app.startFresh()
  await enterMatch(app, { ...cup, points: '3' })
  await app.radio('RO').first().click()
  await app.radio('Active').click()
  await app.radio('Completed').click()
  await app.restart()
  await expect(app.figure(`Points in ${year}: 3`)).toBeVisible()
  await expect(page.getByRole('img', { name: /\. Level 2: 3$/ })).toContainText('3Level 2')
})

test('3. Shooter only', async ({ app }) => {
  await app.startFresh()
  await enterMatch(app, { ...cup, status: 'Completed' })
  for (const shooter of await app.radio('Shooter').all()) await shooter.click()
  await expect(app.text('This match earns no points')).toBeVisible()
  await app.restart()
  await expect(app.matchRow('Heide-Cup')).toHaveAccessibleName(/Shooter, Shooter$/)
  await expect(app.figure('Points in all years: 0')).toBeVisible()
})

test('4. Across years', async ({ app }) => {
  await app.startFresh()
  for (const [start, points] of [
    ['4.5.2024', '2'],
    ['3.5.2025', '3'],
  ]) {
    await enterMatch(app, { name: 'Heide-Cup', start, points, status: 'Completed' })
    await app.tap('RO on all days')
    await app.tap('Back')
  }
  await app.restart()
  await expect(app.figure('Points in all years: 5')).toBeVisible()
  for (let shown = year; shown > 2024; shown--) await app.tap('Previous year')
  await expect(app.figure('Points in 2024: 2')).toBeVisible()
})

test('5. Date order', async ({ app, page }) => {
  await app.startFresh()
  await app.tap('Add match')
  await app.fill({ Name: 'Heide-Cup', 'Start date': '4.5.2027', 'End date': '3.5.2027' })
  await app.tap('Save')
  await expect(page.getByRole('alert')).toHaveText('The end date is before the start date.')
  await expect(app.field('End date')).toHaveAttribute('aria-invalid', 'true')
  await expect(app.heading('New match')).toBeVisible()
})

test('6. Active status', async ({ app }) => {
  await app.startFresh()
  await enterMatch(app, { ...cup, status: 'Pending' })
  await expect(app.radio('Active')).toBeDisabled()
  await expect(app.text('Confirm (Fix) first')).toBeVisible()
})

test('7. Finances', async ({ app }) => {
  await app.startWith(buildTables({ matches: [{ name: 'Heide-Cup', status: 'Active' }] }))
  await app.openMatch('Heide-Cup')
  await addFinanceEntry(app, 'Income', { Amount: '50.00' })
  await addFinanceEntry(app, 'Expense', { Amount: '32.50' })
  await app.restart()
  await app.openMatch('Heide-Cup')
  await expect(app.figure('Balance: €17.50')).toBeVisible()
})

test('8. Offline import', async ({ app, page, server, startApp }) => {
  await startApp({ matches: [{ name: 'Heide-Cup' }] })
  await setAirplaneMode(page, true)
  await openOnlineImport(app)
  await expect(page.getByRole('alert')).toContainText('You are offline')
  await expect(app.button('Retry')).toBeVisible()

  await app.tap('Back')
  await expect(app.checkbox('Fix 1')).toBeVisible()
  await expect(app.checkbox('Marker 0')).toBeVisible()
  expect(server.requests).toEqual([])
})

test('9. Import duplicates', async ({ app, startApp }) => {
  await startApp()
  await importMatches(app, 'Maibaum-Pokal')
  await app.restart()
  await fetchMatches(app)
  await expect(app.checkbox('Maibaum-Pokal')).toContainText('already added')

  await app.checkbox('Select all').click()
  await app.tap('Import')
  await expect(app.checkbox('Marker 6')).toBeVisible()
  await expect(app.matchRow('Maibaum-Pokal')).toHaveCount(1)
})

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

test('11. Calendar export', async ({ app, page }) => {
  await openMatchToExport(app)
  await exportMatch(app, /Shooting/)
  await expect(app.text('Shooting: 2 events added')).toBeVisible()
  await app.restart()
  await app.openMatch('Heide-Cup')
  await exportMatch(app, /Shooting/)
  await expect(app.text('“Shooting” is already up to date.')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual(EXPECTED_EVENTS)
})

test('12. Calendar denied', async ({ app, page }) => {
  await openMatchToExport(app)
  await callCalendarControl(page, 'setPermission', 'denied')
  await app.tap('Export to calendar')
  await expect(app.dialog()).toContainText('no permission to use your calendar')
  await app.tap('Open system settings')
  const opened = await page.evaluate(async () => (await globalThis.preview).device.linking.opened)
  expect(opened).toEqual(['settings'])
  await app.tapInDialog('Close')
  await expect(app.text('Not exported yet')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual([])
})
