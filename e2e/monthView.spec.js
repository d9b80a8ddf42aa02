import { openMonthView, SPECIAL_CHARACTER_NAME, startSeason } from './support/season'
import { expect, test } from './support/test'

const fixMatch = {
  name: SPECIAL_CHARACTER_NAME,
  status: 'Fix',
  startDate: '2027-05-22',
  roles: ['Shooter', 'RO'],
}
const clashingMatch = { name: 'Heide-Cup', status: 'Pending', startDate: '2027-05-23' }

const getDayCell = (app, dayOfMay) => app.button(new RegExp(`^\\w+,? ${dayOfMay} May 2027`))

test.describe('with one match', () => {
  test.beforeEach(async ({ app, page }) => {
    await startSeason(app, page, [fixMatch])
    await openMonthView(app)
  })

  test('each day of the match shows its status and its own role', async ({ app }) => {
    await expect(getDayCell(app, 22)).toHaveAccessibleName(/: Fix, Shooter$/)
    await expect(getDayCell(app, 23)).toHaveAccessibleName(/: Fix, RO$/)
  })

  test('a tap on a match day opens the match', async ({ app }) => {
    await getDayCell(app, 23).click()
    await expect(app.heading(SPECIAL_CHARACTER_NAME)).toBeVisible()
  })

  test('a tap on a free day starts a new match on that day', async ({ app }) => {
    await getDayCell(app, 29).click()
    await expect(app.field('Start date')).toHaveValue('29/05/2027')
  })

  test('Today returns from another month', async ({ app }) => {
    await app.tap('Next month')
    await expect(app.heading('June 2027')).toBeVisible()
    await app.tap('Today')
    await expect(app.heading('May 2027')).toBeVisible()
  })

  test('the form reports a clash and still saves', async ({ app }) => {
    await getDayCell(app, 21).click()
    await app.fill({ Name: 'Heide-Cup', 'End date': '22.5.2027' })
    await app.radio('Pending').click()
    await expect(app.text('Shares a day with')).toContainText(SPECIAL_CHARACTER_NAME)
    await app.tap('Save')
    await expect(app.heading('Heide-Cup')).toBeVisible()
  })
})

test.describe('with two matches on one day', () => {
  test.beforeEach(({ app, page }) => startSeason(app, page, [fixMatch, clashingMatch]))

  test('the list reports the clash on both', async ({ app }) => {
    await app.openTab('Matches')
    await expect(app.text('Clashes with another match')).toHaveCount(2)
  })

  test('the detail names the other match', async ({ app }) => {
    await app.openMatch('Heide-Cup')
    await expect(app.text('Shares a day with')).toContainText(SPECIAL_CHARACTER_NAME)
  })

  test('a tap on the clashing day offers a choice of the matches', async ({ app }) => {
    await openMonthView(app)
    await app.tap(/^Sun,? 23 May 2027.*Clashes with another match$/)
    await app.tapInDialog(/^Heide-Cup/)
    await expect(app.heading('Heide-Cup')).toBeVisible()
  })
})
