import {
  fetchMatches,
  importMatches,
  openOnlineImport,
  setAirplaneMode,
  test,
} from './support/online'
import { expect } from './support/test'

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
