import { sampleId } from '../dev/samples/buildTables'
import { SPECIAL_CHARACTER_NAME, startSeason } from './support/season'
import { expect, test } from './support/test'

const activeMatch = {
  name: SPECIAL_CHARACTER_NAME,
  status: 'Active',
  startDate: '2027-05-14',
  roles: ['Shooter', 'RO', 'None'],
}
const overdueMatch = { name: 'Heide-Cup', status: 'Fix', startDate: '2027-05-01' }

const getCard = (page) => page.getByRole('region', { name: 'Active or next match' })

test.describe('the match card', () => {
  test("shows the Active match with today's role", async ({ app, page }) => {
    await startSeason(app, page, [activeMatch, { startDate: '2027-05-20' }])
    await expect(getCard(page)).toContainText(`Active match · day 2 of 3${SPECIAL_CHARACTER_NAME}`)
    await expect(getCard(page)).toContainText('Today: RO')
  })

  test('counts down to the next match and opens it', async ({ app, page }) => {
    await startSeason(app, page, [{ name: 'Heide-Cup', startDate: '2027-05-20' }])
    await app.tap('Next match · in 5 days. Heide-Cup. Thu: RO')
    await expect(app.heading('Heide-Cup')).toBeVisible()
  })

  test('adds a note to its match', async ({ app, page }) => {
    await startSeason(app, page, [activeMatch])
    await app.tap('New note')
    await app.fill({ Note: 'Popper 2 recalibrated' })
    await app.tapInDialog('Save')
    await app.tap(/^Active match/)
    await expect(app.text('Popper 2 recalibrated')).toBeVisible()
  })

  test('opens the linked rulebook', async ({ app, page }) => {
    const rulebook = { id: sampleId(1), title: 'Handgun rules' }
    await startSeason(app, page, [{ ...activeMatch, rulebookId: rulebook.id }], {
      rulebooks: [rulebook],
    })
    await app.tap('Rulebook')
    await expect(app.heading('Handgun rules')).toBeVisible()
  })
})

test('the overdue line opens its only match', async ({ app, page }) => {
  await startSeason(app, page, [overdueMatch])
  await app.tap('Over, but not completed: Heide-Cup')
  await expect(app.heading('Heide-Cup')).toBeVisible()
})

test('the overdue line offers a choice of several matches', async ({ app, page }) => {
  await startSeason(app, page, [overdueMatch, { status: 'Active', startDate: '2027-04-10' }])
  await app.tap('2 matches are over, but not completed')
  await app.tapInDialog(/^Heide-Cup/)
  await expect(app.heading('Heide-Cup')).toBeVisible()
})

test("the year's finances are totalled per currency", async ({ app, page }) => {
  await startSeason(app, page, [
    { finances: [{ amount: 32.5 }, { kind: 'Income', amount: 50 }] },
    { finances: [{ amount: 40, currency: 'GBP' }] },
  ])
  await expect(app.figure(/^(Income|Expenses|Balance):/)).toContainText([
    '€50.00',
    '€32.50',
    '€17.50',
    '£0.00',
    '£40.00',
    '-£40.00',
  ])
})

test.describe('in German', () => {
  test.use({ locale: 'de-DE' })

  test('totals and chart fit on the first screen below the card and the overdue line', async ({
    app,
    page,
  }) => {
    const systemBarsHeight = 72
    const name = 'Landesmeisterschaft '.repeat(6).trim()
    await startSeason(app, page, [
      { ...activeMatch, name },
      { ...overdueMatch, name },
      { status: 'Completed' },
    ])
    const chart = await page.getByRole('img', { name: /Level 2: 2$/ }).boundingBox()
    const tabBar = await page.getByRole('tablist').boundingBox()
    expect(chart.y + chart.height).toBeLessThan(tabBar.y - systemBarsHeight)
  })
})
