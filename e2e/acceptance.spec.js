import { buildTables } from '../dev/samples/buildTables'
import { addFinanceEntry, enterMatch } from './support/planner'
import { expect, test } from './support/test'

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
