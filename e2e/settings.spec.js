import { buildTables } from '../dev/samples/buildTables'
import { expect, test } from './support/test'

test('new default points reach new matches only', async ({ app }) => {
  await app.startWith(
    buildTables({ matches: [{ status: 'Completed', matchType: 'Level2', roPoints: 2 }] }),
  )
  await app.openTab('Settings')
  await app.tap('Default points')
  await app.fill({ 'Level 2': '3,5' })
  await app.tap('Save')
  await app.restart()
  await expect(app.figure('Points in all years: 2')).toBeVisible()
  await app.openTab('Matches')
  await app.tap('Add match')
  await app.radio('Level 2').click()
  await expect(app.field('RO points')).toHaveValue('3.5')
})

test.describe('on a dark German phone', () => {
  test.use({ locale: 'de-DE', colorScheme: 'dark' })

  test('language and theme follow the phone until they are set, and numbers keep its region', async ({
    app,
  }) => {
    await app.startWith(buildTables({ matches: [{ status: 'Completed', roPoints: 2.5 }] }))
    await app.openTab('Einstellungen')
    await expect(app.text('Darstellung')).toHaveCSS('color', /rgb\(2\d\d, 2\d\d, 2\d\d\)/)
    for (const [row, choice] of [
      ['Darstellung', 'Hell'],
      ['Sprache', 'English'],
    ]) {
      await app.tap(row)
      await app.radio(choice).click()
    }
    await app.restart()
    await expect(app.figure('Points in all years: 2,5')).toBeVisible()
    await expect(app.text('Frühjahrspokal')).toHaveCSS('color', /rgb\(\d\d, \d\d, \d\d\)/)
  })
})
