import { buildTables } from '../dev/samples/buildTables'
import { chooseBackupFile } from './support/backups'
import {
  callCalendarControl,
  EXPECTED_EVENTS,
  exportMatch,
  listEventSummaries,
  openMatchToExport,
} from './support/calendar'
import { captureDownload } from './support/fileTransfer'
import { expect, test } from './support/test'

const CALENDAR_IDS = { personal: '1', shooting: '2', club: '3' }
const UP_TO_DATE = 'Up to date in “Shooting”'
const OUTDATED = 'The calendar no longer agrees'

async function openExportedMatch(app) {
  await openMatchToExport(app)
  await exportMatch(app, /Shooting/)
  await expect(app.text(UP_TO_DATE)).toBeVisible()
}

test('opening a match and Settings does not prompt for the permission', async ({ app, page }) => {
  await openMatchToExport(app, { defaultCalendarId: CALENDAR_IDS.club })
  await app.tap('Back')
  await app.openTab('Settings')
  await expect(app.button('Default calendar')).toContainText('cannot be read')
  expect(await callCalendarControl(page, 'getState')).toMatchObject({ promptCount: 0 })
})

test('the default calendar from Settings is preselected', async ({ app }) => {
  await openMatchToExport(app)
  await app.tap('Back')
  await app.openTab('Settings')
  await app.tap('Default calendar')
  await expect(app.dialog().getByRole('radio')).toHaveText([/None/, /Personal/, /Shooting/, /Club/])
  await app.radio(/Club/).click()
  await expect(app.button('Default calendar')).toContainText('Club')

  await app.openMatch('Heide-Cup')
  await app.tap('Export to calendar')
  await expect(app.radio('Club board@club.example')).toBeChecked()
})

test('a missing default calendar is explained, and no other is guessed', async ({ app }) => {
  await openMatchToExport(app, { defaultCalendarId: '99' })
  await app.tap('Export to calendar')
  await expect(app.dialog()).toContainText('Your default calendar is gone')
  await expect(app.button('Export')).toBeDisabled()
})

test('without a writable calendar, the dialog explains and offers Retry', async ({ app, page }) => {
  await openMatchToExport(app)
  for (const id of Object.values(CALENDAR_IDS)) {
    await callCalendarControl(page, 'editCalendar', id, { isVisible: false })
  }
  await app.tap('Export to calendar')
  await expect(app.dialog()).toContainText('no calendar that takes new events')
  await callCalendarControl(page, 'editCalendar', CALENDAR_IDS.shooting, { isVisible: true })
  await app.tapInDialog('Retry')
  await expect(app.radio(/Shooting/)).toBeChecked()
})

test('an export that fails halfway is completed from the same dialog', async ({ app, page }) => {
  await openMatchToExport(app)
  await callCalendarControl(page, 'setWriteFailure', { successCount: 1 })
  await exportMatch(app, /Shooting/)
  await expect(app.dialog()).toContainText('Export again to finish')
  await app.tapInDialog('Export')
  await expect(app.text('Shooting: 1 event added')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual(EXPECTED_EVENTS)
})

test('an export that is cancelled during the search writes nothing', async ({ app, page }) => {
  await openMatchToExport(app)
  await app.tap('Export to calendar')
  await expect(app.radio(/Personal/)).toBeChecked()
  await page.evaluate(async () => {
    const { calendar } = (await globalThis.preview).device
    const pendingSearch = new Promise((resolve) => (globalThis.resolveSearch = resolve))
    calendar.getEventsAsync = () => pendingSearch
  })
  await app.tapInDialog('Export')
  await app.tapInDialog('Cancel')
  await page.evaluate(() => globalThis.resolveSearch([]))
  await expect(app.text('Export stopped.')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual([])
})

test('a match without roles explains what to do before exporting', async ({ app }) => {
  await app.startWith(buildTables({ matches: [{ name: 'Heide-Cup', roles: ['None'] }] }))
  await app.openMatch('Heide-Cup')
  await app.tap('Export to calendar')
  await expect(app.text('Give at least one day a role')).toBeVisible()
})

test('a double tap leaves two events for two RO days', async ({ app, page }) => {
  await openMatchToExport(app, { defaultCalendarId: CALENDAR_IDS.shooting })
  await app.tap('Export to calendar')
  await app.button('Export').dblclick()
  await expect(app.text('Shooting: 2 events added')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual(EXPECTED_EVENTS)
})

test('export, backup, import, export leaves two events for two RO days', async ({ app, page }) => {
  await openExportedMatch(app)
  await app.tap('Back')
  await app.openTab('Settings')
  const { text } = await captureDownload(page, app, 'Export backup')
  await chooseBackupFile(page, app, text)
  await app.tap('Replace data')
  await expect(app.button('Replace data')).toBeHidden()

  await app.openMatch('Heide-Cup')
  await exportMatch(app, /Shooting/)
  await expect(app.text('“Shooting” is already up to date.')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual(EXPECTED_EVENTS)
})

test('Match Detail reports a changed role as a difference', async ({ app }) => {
  await openExportedMatch(app)
  await app.radio('None').first().click()
  await expect(app.text(OUTDATED)).toBeVisible()
})

test('a move to another calendar is announced before and after it happens', async ({ app }) => {
  await openExportedMatch(app)
  await app.tap('Export to calendar')
  await app.radio(/Club/).click()
  await expect(app.dialog()).toContainText('move to “Club”')
  await app.tapInDialog('Export')
  await expect(app.text('Club: 2 events moved here')).toBeVisible()
})

test('deleting a match keeps its events by default', async ({ app, page }) => {
  await openExportedMatch(app)
  await app.tap('Delete')
  await expect(app.checkbox('Also delete its calendar events')).not.toBeChecked()
  await app.tapInDialog('Delete')
  await expect(app.text('Match deleted')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual(EXPECTED_EVENTS)
})

test('with the box ticked, a match is kept until its events are deleted', async ({ app, page }) => {
  await openExportedMatch(app)
  await callCalendarControl(page, 'setWriteFailure', { successCount: 1 })
  await app.tap('Delete')
  await app.checkbox('Also delete its calendar events').click()
  await app.tapInDialog('Delete')
  await expect(app.dialog()).toContainText('so the match is still here')
  await app.tapInDialog('Delete')
  await expect(app.text('Match and its calendar event deleted')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual([])
})

test('the Matches menu exports upcoming Fix and Active matches', async ({ app, page }) => {
  const matches = [
    { name: 'Past', startDate: '2020-05-03' },
    { name: 'Pending', startDate: '2090-04-01', status: 'Pending' },
    { name: 'Active', startDate: '2090-05-03', status: 'Active', roles: ['Shooter'] },
    { name: 'Fix', startDate: '2090-06-03', roles: ['None', 'Both'] },
    { name: 'No role', startDate: '2090-07-03', roles: ['None'] },
  ]
  await app.startWith(buildTables({ matches }))
  await app.openTab('Matches')
  await app.tap('More actions')
  await app.tap('Export upcoming matches')
  await expect(app.dialog()).toContainText(/3 upcoming matches.*One match has no role yet/)
  await app.tapInDialog('Export')
  await expect(app.text('Personal: 2 events added')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual([
    '2090-05-03 Shooter: Active (Personal)',
    '2090-06-04 Both: Fix (Personal)',
  ])
})

test("event titles name the role in the app's language", async ({ app, page }) => {
  const matches = [{ name: 'Heide-Cup', roles: ['Shooter'] }]
  await app.startWith(buildTables({ matches, settings: { language: 'de' } }))
  await app.openMatch('Heide-Cup')
  await app.tap('In Kalender exportieren')
  await app.tapInDialog('Exportieren')
  await expect(app.text('Personal: 1 Termin eingetragen')).toBeVisible()
  expect(await listEventSummaries(page)).toEqual(['2027-05-03 Schütze: Heide-Cup (Personal)'])
})

test.describe('when the app becomes active after a change in the dev panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } })

  const togglePermission = (page) =>
    page.getByRole('switch', { name: 'Grant calendar permission' }).click()

  test('a granted permission replaces the explanation with the calendars', async ({
    app,
    page,
  }) => {
    await openMatchToExport(app)
    await togglePermission(page)
    await app.tap('Export to calendar')
    await expect(app.button('Open system settings')).toBeVisible()
    await togglePermission(page)
    await expect(app.radio(/Personal/)).toBeChecked()
  })

  test('a deleted event is reported as a difference', async ({ app }) => {
    await openExportedMatch(app)
    await app.tap('Delete event RO: Heide-Cup on 2027-05-04')
    await expect(app.text(OUTDATED)).toBeVisible()
  })
})
