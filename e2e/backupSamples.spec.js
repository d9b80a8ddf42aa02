import { readFileSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'
import { buildBackupText } from '../dev/samples/buildBackupText'
import { buildLargeSeason } from '../dev/samples/largeSeason'
import { TABLE_NAMES } from '../src/formats/tables'
import { exportBackup, importBackup } from './support/backups'
import { expect, test } from './support/test'

test.describe('a backup with only the required fields', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.startFresh()
    await importBackup(page, app, readFileSync('test/fixtures/backups/spec-fields-only.json'))
  })

  test('gives 5 points in all, 3 in 2025 and 2 in 2024', async ({ app }) => {
    await app.openTab('Dashboard')
    await expect(app.figure('Points in all years: 5')).toBeVisible()
    for (let year = new Date().getFullYear(); year > 2025; year--) await app.tap('Previous year')
    await expect(app.figure('Points in 2025: 3')).toBeVisible()
    await app.tap('Previous year')
    await expect(app.figure('Points in 2024: 2')).toBeVisible()
  })

  test('gives a balance of 17.50', async ({ page, app }) => {
    await app.openMatch('Nordlicht Open')
    await page.getByRole('button', { name: 'Finances' }).click()
    await expect(app.figure('Balance: €17.50')).toBeVisible()
  })

  test('lists its rulebook as "missing file"', async ({ app }) => {
    await app.openTab('Rulebooks')
    await expect(app.text('missing file')).toBeVisible()
  })
})

test('3,000 well-filled matches import, survive a restart and export again', async ({
  page,
  app,
}) => {
  test.slow()
  const season = buildLargeSeason(3000)
  await app.startFresh()
  await importBackup(page, app, buildBackupText(season))
  await app.restart()
  await app.openTab('Settings')
  const backup = await exportBackup(page, app)

  // Compared by table name, because a diff of 66,000 rows would be unreadable.
  const changedTables = TABLE_NAMES.filter((name) => !isDeepStrictEqual(backup[name], season[name]))
  expect(changedTables).toEqual([])
})
