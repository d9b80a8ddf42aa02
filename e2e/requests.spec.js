import { existsSync, readdirSync } from 'node:fs'
import { importMatches, test as onlineTest } from './support/online'
import { SCREEN_TOUR, startTour } from './support/screenTour'
import { expect } from './support/test'

const MINUTE_MS = 60_000

/** Adds `requestedUrls`: every request of the page, except for the preview's own static files. */
const test = onlineTest.extend({
  requestedUrls: async ({ baseURL, context, page }, provide) => {
    const urls = []
    context.on('request', (request) => {
      const url = request.url()
      const isStaticFile = url.startsWith(baseURL) && existsSync(url.replace(baseURL, 'dev/dist'))
      if (url.startsWith('http') && !isStaticFile) urls.push(url)
    })
    page.on('websocket', (socket) => urls.push(socket.url()))
    await provide(urls)
  },
})

/** Fires the timers of the next `durationMs`, and the events of a reconnect and a foregrounding. */
async function simulateIdleTime(page, durationMs) {
  await page.clock.fastForward(durationMs)
  await page.evaluate(() => {
    globalThis.dispatchEvent(new Event('online'))
    globalThis.document.dispatchEvent(new Event('visibilitychange'))
  })
  await page.clock.runFor(1000)
}

test('the tour includes every screen', () => {
  const visitedScreens = SCREEN_TOUR.map(({ name }) => `${name.split(' ')[0]}Screen`)
  const allScreens = readdirSync('src/screens').filter((name) => name.endsWith('Screen'))
  expect(new Set(visitedScreens)).toEqual(new Set(allScreens))
})

test('only the two fetch buttons and a download send a request', async ({
  app,
  page,
  server,
  requestedUrls,
}) => {
  test.slow()
  const urlsByStep = {}
  await startTour(page, server.settings)
  for (const { name, open } of SCREEN_TOUR) {
    await test.step(name, () => open(app, page))
    await simulateIdleTime(page, 30 * MINUTE_MS)
    if (requestedUrls.length > 0) urlsByStep[name] = requestedUrls.splice(0)
  }

  expect(urlsByStep).toEqual({
    'OnlineImport after Fetch': [`${server.origin}/matches`],
    Catalogue: [`${server.origin}/catalogue`],
    'Rulebooks after Download': [`${server.origin}/files/sample-pistol-rules.pdf`],
  })
})

test('imported matches are not refreshed by a restart or a week of idle time', async ({
  app,
  page,
  server,
  startApp,
  requestedUrls,
}) => {
  await page.clock.install()
  await startApp()
  await importMatches(app, 'Maibaum-Pokal')
  await app.restart()
  await app.openMatch('Maibaum-Pokal')
  await simulateIdleTime(page, 7 * 24 * 60 * MINUTE_MS)
  expect(requestedUrls).toEqual([`${server.origin}/matches`])
})
