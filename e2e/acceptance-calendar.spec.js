import {
  callCalendarControl,
  EXPECTED_EVENTS,
  exportMatch,
  listEventSummaries,
  openMatchToExport,
} from './support/calendar'
import { expect, test } from './support/test'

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
