import { buildTables } from '../../dev/samples/buildTables'
import { startStandInServer } from '../../dev/server/standInServer'
import { test as baseTest } from './test'

/** Adds a stand-in `server` per test, and `startApp(sketches)`, which points the app at it. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, provide) => {
    const server = await startStandInServer()
    await provide(server)
    server.close()
  },

  startApp: ({ app, server }, provide) =>
    provide(({ settings, ...rows } = {}) =>
      app.startWith(buildTables({ ...rows, settings: { ...server.settings, ...settings } })),
    ),
})

export function setAirplaneMode(page, isOn) {
  return page.evaluate(
    async (value) => (await globalThis.preview).device.netInfo.setAirplaneMode(value),
    isOn,
  )
}

export async function openOnlineImport(app) {
  await app.openTab('Matches')
  await app.tap('Fetch online')
}

export async function fetchMatches(app) {
  await openOnlineImport(app)
  await app.tap('Fetch')
}

/** Ends on the Matches tab. */
export async function importMatches(app, ...names) {
  await fetchMatches(app)
  for (const name of names) await app.checkbox(name).click()
  await app.tap('Import')
}

export async function loadCatalogue(app) {
  await app.openTab('Rulebooks')
  await app.tap('Load federation rulebooks')
}

export async function downloadRulebooks(app, ...titles) {
  await loadCatalogue(app)
  for (const title of titles) await app.checkbox(title).click()
  await app.tap('Download')
}
