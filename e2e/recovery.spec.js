import { buildBackupText } from '../dev/samples/buildBackupText'
import { buildTables } from '../dev/samples/buildTables'
import {
  breakDateFormatting,
  chooseBackupFile,
  exportBackup,
  importBackup,
  restartWithCorruptRow,
  setWritesFailing,
} from './support/backups'
import { expect, test } from './support/test'

const tables = buildTables({ matches: [{ name: 'Heide-Cup', status: 'Completed', roPoints: 4 }] })
const TOTAL_POINTS_LABEL = 'Points in all years: 4'

test.beforeEach(({ app }) => app.startWith(tables))

test.describe('the recovery screen', () => {
  test('loads the data on Retry after a read error', async ({ page, app }) => {
    await page.evaluate(async () => {
      const { device, restart } = await globalThis.preview
      await restart(() => (device.keyValueStorage.faults.read = 'fail'))
    })
    await app.tap('Retry')
    await expect(app.text('Your data still cannot be opened.')).toBeVisible()

    await page.evaluate(async () => {
      const { device } = await globalThis.preview
      device.keyValueStorage.faults.read = null
    })
    await app.tap('Retry')
    await expect(app.figure(TOTAL_POINTS_LABEL)).toBeVisible()
  })

  test('restores a safety copy when the database is unexpectedly empty', async ({ page, app }) => {
    // The import makes the safety copy.
    await importBackup(page, app, buildBackupText(buildTables()))
    await page.evaluate(async () => {
      const { device, restart } = await globalThis.preview
      await restart(device.keyValueStorage.loseAllRows)
    })
    await app.tap(/1 match · 0 rulebooks/)
    await app.tapInDialog('Replace data')
    await expect(app.figure(TOTAL_POINTS_LABEL)).toBeVisible()
  })

  test('imports a backup over corrupt data', async ({ page, app }) => {
    await restartWithCorruptRow(page)
    await chooseBackupFile(page, app, buildBackupText(tables))
    await app.tapInDialog('Replace data')
    await expect(app.figure(TOTAL_POINTS_LABEL)).toBeVisible()
  })

  test('starts empty after a confirmation', async ({ page, app }) => {
    await restartWithCorruptRow(page)
    await app.tap('Start empty')
    await app.tapInDialog('Start empty')
    await expect(app.text('No completed matches yet')).toBeVisible()
  })

  test('offers no way to overwrite data from a newer app', async ({ page, app }) => {
    await page.evaluate(async () => {
      const { device, restart } = await globalThis.preview
      await restart(() => device.keyValueStorage.setItem('rangeclear/head', '{"version":99}'))
    })
    await expect(app.text('Update the app to open it.')).toBeVisible()
    await expect(page.getByRole('button')).toHaveText(['Retry'])
  })
})

test.describe('the unsaved banner', () => {
  const BANNER_TEXT = 'Your latest changes are not saved yet.'

  test.beforeEach(async ({ page, app }) => {
    await app.openMatch('Heide-Cup')
    await setWritesFailing(page, true)
    await app.radio('Shooter').click()
    await expect(app.text(BANNER_TEXT).last()).toBeVisible()
  })

  test('disappears once a retry has saved the change', async ({ page, app }) => {
    await setWritesFailing(page, false)
    await expect(app.text(BANNER_TEXT)).toHaveCount(0)
    await app.restart()
    await expect(app.figure('Points in all years: 0')).toBeVisible()
  })

  test('exports a backup with the unsaved change', async ({ page, app }) => {
    expect(await exportBackup(page, app)).toMatchObject({ matchDays: [{ role: 'Shooter' }] })
  })
})

test.describe('the crash boundary', () => {
  test.use({ expectedErrors: /Simulated rendering error/ })

  test('shows a crashed screen again on Retry', async ({ page, app }) => {
    const restoreDateFormatting = await breakDateFormatting(page)
    await app.openTab('Matches')
    await expect(app.text('This screen could not be shown')).toBeVisible()
    await restoreDateFormatting()
    await app.tap('Retry')
    await expect(app.matchRow('Heide-Cup')).toBeVisible()
  })

  test('exports a backup from a crashed screen', async ({ page, app }) => {
    await breakDateFormatting(page)
    await app.openTab('Matches')
    expect(await exportBackup(page, app)).toMatchObject({ matches: tables.matches })
  })

  test('recovers from a crashed dialog', async ({ page, app }) => {
    // The import makes a safety copy, whose date the dialog formats.
    await importBackup(page, app, buildBackupText(tables))
    const restoreDateFormatting = await breakDateFormatting(page)
    await app.tap('Safety copies')
    await expect(app.text('This screen could not be shown')).toBeVisible()
    await restoreDateFormatting()
    await app.tap('Retry')
    await expect(app.figure(TOTAL_POINTS_LABEL)).toBeVisible()
  })
})
