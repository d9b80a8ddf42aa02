import { buildTables } from '../../dev/samples/buildTables'

/** A formula prefix, a CSV delimiter, markup, quotes and an umlaut in one match name. */
export const SPECIAL_CHARACTER_NAME = '=1+1; <b>"Süd"</b>'

/** Starts the app on Saturday, 15 May 2027, with `matches` and `options` as for `buildTables`. */
export async function startSeason(app, page, matches, options) {
  await page.clock.setSystemTime('2027-05-15T10:00:00Z')
  await app.startWith(buildTables({ matches, ...options }))
}

export async function openMonthView(app) {
  await app.openTab('Matches')
  await app.tap('Month view')
}

export function openStanding(app) {
  return app.tap(/^Standing/)
}
