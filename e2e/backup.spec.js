import { buildBackupText } from '../dev/samples/buildBackupText'
import { buildTables } from '../dev/samples/buildTables'
import { chooseBackupFile, exportBackup, importBackup } from './support/backups'
import { readPdfFixture, test } from './support/rulebooks'
import { expect } from './support/test'

const currentTables = buildTables({
  matches: [{ name: 'Heide-Cup', status: 'Completed', roPoints: 4 }, { name: 'Flintentag' }],
})
const importedTables = buildTables({
  matches: [{ name: 'Nordlicht Open', status: 'Completed', roPoints: 1.5 }],
})
const backupText = buildBackupText(importedTables)

async function expectTotalPoints(app, expectedPoints) {
  await app.openTab('Dashboard')
  await expect(app.figure(`Points in all years: ${expectedPoints}`)).toBeVisible()
}

async function deleteAllData(app) {
  await app.openTab('Settings')
  await app.tap('Delete all data')
  await app.tapInDialog('Delete')
  await app.text('All data deleted').waitFor()
}

test.describe('with matches', () => {
  test.beforeEach(async ({ app }) => {
    await app.startWith(currentTables)
    await app.openTab('Settings')
  })

  test('Settings shows when the last export was made', async ({ page, app }) => {
    await expect(app.text('You have not exported a backup yet.')).toBeVisible()
    await page.clock.setFixedTime('2027-05-03T10:00:00Z')
    await exportBackup(page, app)
    await expect(app.text(/Last export: .*3 May 2027.*12:00/)).toBeVisible()
  })

  test('the preview compares the file with the current data', async ({ page, app }) => {
    await chooseBackupFile(page, app, backupText)
    await expect(app.figure('RO points, Now: 4, Backup: 1.5')).toBeVisible()
    await expect(app.figure('Matches, Now: 2, Backup: 1')).toBeVisible()
    await expect(app.text('One of your matches is not in this backup')).toBeVisible()
  })

  test('cancelling the preview changes nothing', async ({ page, app }) => {
    await chooseBackupFile(page, app, backupText)
    await app.tap('Cancel')
    await expectTotalPoints(app, 4)
  })

  test('cancelling the picker stays on Settings, ready for another import', async ({
    page,
    app,
  }) => {
    const chooser = page.waitForEvent('filechooser')
    await app.tap('Import backup')
    await (await chooser).element().dispatchEvent('cancel')
    await chooseBackupFile(page, app, backupText)
    await expect(app.button('Replace data')).toBeEnabled()
  })

  test('a picked file that does not fit on the disk is reported', async ({ page, app }) => {
    await page.evaluate(async () => {
      const { device } = await globalThis.preview
      device.fileSystem.disk.full = true
    })
    await chooseBackupFile(page, app, backupText)
    await expect(app.text('The file could not be opened.')).toBeVisible()
  })

  test('an invalid file is refused with its row, field and cause', async ({ page, app }) => {
    await chooseBackupFile(page, app, backupText.replace('"endDate":"2027', '"endDate":"2026'))
    await expect(page.getByRole('alert')).toContainText(
      'Matches, row 1 (Nordlicht Open), field “endDate”: The end date is before the start date.',
    )
  })

  test('another file can be chosen after a refusal', async ({ page, app }) => {
    await chooseBackupFile(page, app, backupText.slice(0, 500))
    await chooseBackupFile(page, app, backupText, 'Choose a file')
    await expect(app.figure('Matches, Now: 2, Backup: 1')).toBeVisible()
  })

  test('a safety copy undoes an import', async ({ page, app }) => {
    await importBackup(page, app, backupText)
    await expectTotalPoints(app, 1.5)
    await app.openTab('Settings')
    await app.tap('Safety copies')
    await app.tapInDialog(/Before data was replaced 2 matches · 0 rulebooks/)
    await app.tap('Replace data')
    await app.text('Safety copy restored').waitFor()
    await app.restart()
    await expectTotalPoints(app, 4)
  })

  test('cancelling Delete all data changes nothing', async ({ app }) => {
    await app.tap('Delete all data')
    await app.tapInDialog('Cancel')
    await expectTotalPoints(app, 4)
  })

  test('nothing returns after Delete all data, an edit and a restart', async ({ app }) => {
    await deleteAllData(app)
    await app.tap('Default points')
    await app.fill({ 'Level 2': '3' })
    await app.tapInDialog('Save')
    await app.restart()
    await expect(app.text('No completed matches yet')).toBeVisible()
  })
})

test.describe('with a searched rulebook', () => {
  test.beforeEach(async ({ app, books }) => {
    await books.startInViewer(readPdfFixture('object-streams'))
    await books.submitSearch('Chronograph')
    await expect(books.counter).toHaveText('1/9')
    await app.tap('Back')
    await app.openTab('Settings')
  })

  test('the rulebook still works after its backup is imported', async ({ page, app, books }) => {
    await importBackup(page, app, JSON.stringify(await exportBackup(page, app)))
    await app.openTab('Rulebooks')
    await books.getRow('Sample rules').click()
    await books.submitSearch('Chronograph')
    await expect(books.counter).toHaveText('1/9')
  })

  test('Delete all data removes its files', async ({ app, books }) => {
    await deleteAllData(app)
    expect(await books.listFiles()).toEqual([])
  })
})
