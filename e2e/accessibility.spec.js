import { AxeBuilder } from '@axe-core/playwright'
import { buildTables } from '../dev/samples/buildTables'
import { waitForDomIdle } from './support/domIdle'
import { test } from './support/online'
import { SCREEN_TOUR, startTour } from './support/screenTour'
import { expect } from './support/test'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

const MATCH_DIALOG_BUTTONS = [
  'Add team member',
  'Add note',
  'Add entry',
  'Export to calendar',
  'Delete',
]
const SETTINGS_DIALOG_BUTTONS = [
  'Default points',
  'Targets',
  'Name and licence number',
  'Mileage rate',
  'Default calendar',
  'Match source address',
  'Catalogue field names',
  'Safety copies',
  'Delete all data',
  'Language',
]

async function expectNoViolations(page, screenName) {
  // Contrast is only meaningful once a fade-in has ended.
  await waitForDomIdle(page, { idleMs: 300 })
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze()
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  )
  expect.soft(summaries, screenName).toEqual([])
}

async function expectAccessibleDialogs(app, page, buttonNames) {
  for (const buttonName of buttonNames) {
    await app.tap(buttonName)
    await app.dialog().waitFor()
    await expectNoViolations(page, buttonName)
    await app.tapInDialog(/^(Cancel|Close)$/)
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme })
    test.slow()

    test('no screen violates WCAG A or AA', async ({ app, page, server }) => {
      await startTour(page, server.settings)
      for (const { name, open } of SCREEN_TOUR) {
        await open(app, page)
        await expectNoViolations(page, name)
      }
    })

    test('no dialog of a match violates WCAG A or AA', async ({ app, page }) => {
      await app.startWith(buildTables({ matches: [{ name: 'Heide-Cup', status: 'Active' }] }))
      await app.openMatch('Heide-Cup')
      await expectAccessibleDialogs(app, page, MATCH_DIALOG_BUTTONS)
    })

    test('no dialog of Settings violates WCAG A or AA', async ({ app, page }) => {
      await app.startWith(buildTables())
      await app.openTab('Settings')
      await expectAccessibleDialogs(app, page, SETTINGS_DIALOG_BUTTONS)
    })

    test('the date picker does not violate WCAG A or AA', async ({ app, page }) => {
      await app.startWith(buildTables())
      await app.tap('Add match')
      await expectAccessibleDialogs(app, page, ['Pick Start date'])
    })

    test('a form with errors does not violate WCAG A or AA', async ({ app, page }) => {
      await app.startWith(buildTables())
      await app.tap('Add match')
      await app.tap('Save')
      await page.getByRole('alert').first().waitFor()
      await expectNoViolations(page, 'MatchForm')
    })
  })
}
