import { readFileSync } from 'node:fs'
import { respondWith, respondWithJson } from '../dev/server/handlers'
import {
  fetchMatches,
  importMatches,
  openOnlineImport,
  setAirplaneMode,
  test,
} from './support/online'
import { expect } from './support/test'

const respondWithFeed = (fileName) => respondWith(readFileSync(`test/fixtures/feeds/${fileName}`))

test.describe('without a source URL', () => {
  test.beforeEach(async ({ app, startApp }) => {
    await startApp({ settings: { matchSourceUrl: null } })
    await openOnlineImport(app)
    await app.tap('Enter address in Settings')
  })

  test('an invalid URL is rejected', async ({ app, page }) => {
    await app.fill({ Address: 'my club' })
    await app.tapInDialog('Save')
    await expect(page.getByRole('alert')).toHaveText('This is not a web address.')
  })

  test('a saved URL can be fetched from the snackbar', async ({ app, server }) => {
    await app.fill({ Address: server.setRoute('/club.ics', respondWithFeed('club-calendar.ics')) })
    await app.tapInDialog('Save')
    await app.tap('Fetch online')
    await app.tap('Fetch')
    await expect(app.checkbox('Maipokal Level II')).toContainText('Level 2 · Eichwald, Stand 3')
  })
})

test.describe('the request', () => {
  test.beforeEach(({ startApp }) => startApp())

  test('waits for a confirmation that names the host', async ({ app, server }) => {
    await openOnlineImport(app)
    await expect(app.heading(`Fetch matches from ${new URL(server.origin).host}?`)).toBeVisible()
    expect(server.requests).toEqual([])
  })

  test('carries no cookies', async ({ app, context, server }) => {
    await context.addCookies([{ name: 'session', value: '1', url: server.origin }])
    await fetchMatches(app)
    await expect(app.checkbox('Maibaum-Pokal')).toBeVisible()
    expect(server.requests.map(({ headers }) => headers.cookie)).toEqual([undefined])
  })

  test('can be cancelled', async ({ app, server }) => {
    server.setResponseMode('delayed')
    await fetchMatches(app)
    await app.tap('Cancel')
    await expect(app.button('Fetch')).toBeVisible()
  })

  test('is sent by Retry once the device is online again', async ({ app, page }) => {
    await setAirplaneMode(page, true)
    await openOnlineImport(app)
    await app.button('Retry').waitFor()
    await setAirplaneMode(page, false)
    await app.tap('Retry')
    await expect(app.checkbox('Maibaum-Pokal')).toBeVisible()
  })
})

test.describe('a failed fetch', () => {
  test.use({ expectedErrors: /status of 503/ })

  const handlersByMessage = {
    'The server answered with error 503': respondWith('', { status: 503 }),
    'Source returned unreadable data': respondWithFeed('cut-off.json'),
    'The reply is larger than 10 MB': respondWith(' '.repeat(10 * 2 ** 20 + 1)),
    'No row has the field startDate. Found: name, wann.': respondWithJson([
      { name: 'Heide-Cup', wann: '3.5.2027' },
    ]),
  }

  for (const [message, handler] of Object.entries(handlersByMessage)) {
    test(`shows "${message}" and Retry`, async ({ app, page, server, startApp }) => {
      server.setRoute('/matches', handler)
      await startApp()
      await fetchMatches(app)
      await expect(page.getByRole('alert')).toContainText(message)
      await expect(app.button('Retry')).toBeVisible()
    })
  }

  test('shows the timeout after 15 s, and Retry', async ({ app, page, server, startApp }) => {
    server.setResponseMode('delayed')
    await page.clock.install()
    await startApp()
    await fetchMatches(app)
    await expect.poll(() => server.requests).toHaveLength(1)
    await page.clock.fastForward(15_000)
    await expect(page.getByRole('alert')).toContainText(
      'The source did not answer within 15 seconds',
    )
    await expect(app.button('Retry')).toBeVisible()
  })
})

test('an empty list has an empty state', async ({ app, server, startApp }) => {
  server.setResponseMode('empty')
  await startApp()
  await fetchMatches(app)
  await expect(app.heading('No matches to import')).toBeVisible()
})

test('skipped rows are listed with their errors', async ({ app, server, startApp }) => {
  server.setRoute('/matches', respondWithFeed('some-bad-rows.json'))
  await startApp()
  await fetchMatches(app)
  await app.tap('6 rows cannot be used')
  await expect(app.dialog()).toContainText('Row 6 · Day or month')
  await expect(app.dialog()).toContainText('In 03/05/2027 it is unclear which part is the day.')
})

test('Select all covers only what search and level chips show', async ({ app, page, startApp }) => {
  await startApp()
  await fetchMatches(app)
  await app.checkbox('Level 2').click()
  await page.getByRole('searchbox').fill('st')
  await expect(app.heading('Upcoming · 1')).toBeVisible()
  await app.checkbox('Select all').click()
  await app.tap('Import')
  await expect(app.checkbox('Marker 1')).toBeVisible()
  await expect(app.matchRow('Kastanien-Cup')).toBeVisible()
})

test('an imported match is a Marker with its days and default points', async ({
  app,
  page,
  startApp,
}) => {
  await startApp({ settings: { pointsByType: { Level2: 2.5 } } })
  await importMatches(app, 'Kastanien-Cup')
  await app.matchRow('Kastanien-Cup').click()
  await expect(app.radio('Marker')).toBeChecked()
  await expect(app.text('2.5 RO points')).toBeVisible()
  await expect(page.getByRole('radio', { name: 'None', checked: true })).toHaveCount(2)
})

test('a double tap on Import adds nothing twice', async ({ app, startApp }) => {
  await startApp()
  await fetchMatches(app)
  await app.checkbox('Select all').click()
  await app.button('Import').evaluate((button) => {
    button.click()
    button.click()
  })
  await expect(app.checkbox('Marker 6')).toBeVisible()
})

test.describe('a change at the source', () => {
  test('is not dismissed by a double tap on the change above it', async ({
    app,
    server,
    startApp,
  }) => {
    await startApp()
    await importMatches(app, 'Maibaum-Pokal', 'Leuchtturm Open')
    server.setResponseMode('changed')
    await fetchMatches(app)
    await app.button('Keep mine').first().dblclick()
    await expect(app.heading('Changed at the source · 1')).toBeVisible()
  })

  test('is applied after a warning, and remaining days keep their role', async ({
    app,
    server,
    startApp,
  }) => {
    await startApp()
    await importMatches(app, 'Maibaum-Pokal')
    await app.openMatch('Maibaum-Pokal')
    await app.tap('RO on all days')
    await app.tap('Back')

    server.setResponseMode('changed')
    await fetchMatches(app)
    await app.tap('Apply change')
    await expect(app.dialog()).toContainText(/Sat.*RO/)
    await app.tapInDialog('Remove day')
    await app.tap('Back')
    await expect(app.matchRow('Maibaum-Pokal')).toHaveAccessibleName(/Sun.*Mon.*Marker, RO, None/)
  })

  test('is neither applied nor shown again after Keep mine', async ({
    app,
    page,
    server,
    startApp,
  }) => {
    await startApp()
    await importMatches(app, 'Leuchtturm Open')

    server.setResponseMode('changed')
    await fetchMatches(app)
    await expect(app.text('New: Dünenstand Yours: Küstenstand')).toBeVisible()
    await app.tap('Keep mine')
    await app.tap('Back')
    await expect(app.matchRow('Leuchtturm Open')).toContainText('Küstenstand')

    await fetchMatches(app)
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Upcoming · 5'])
  })
})
