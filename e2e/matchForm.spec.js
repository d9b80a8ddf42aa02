import { buildTables } from '../dev/samples/buildTables'
import { expect, test } from './support/test'

const valid = {
  Name: 'Heide-Cup',
  'Start date': '3.5.2027',
  'End date': '4.5.2027',
  'RO points': '2',
}

test.describe('a new match', () => {
  test.beforeEach(async ({ app }) => {
    await app.startFresh()
    await app.tap('Add match')
  })

  test('bad input gets a message at its field and stays in the form', async ({ app, page }) => {
    for (const [field, text, message] of [
      ['Name', '  ', 'Fill this in.'],
      ['Name', 'x'.repeat(121), 'Use at most 120 characters.'],
      ['Start date', '30.02.2027', 'This date does not exist.'],
      ['End date', '17.5.2027', 'A match lasts at most 14 days. This one has 15.'],
      ['RO points', '2.3', 'Use whole or half points, like 2 or 2.5.'],
      ['RO points', '100', 'Points go from 0 to 99.'],
    ]) {
      await app.fill({ ...valid, [field]: text })
      await app.tap('Save')
      await expect(page.getByRole('alert')).toHaveText([message])
      await expect(app.field(field)).toHaveValue(text)
      await expect(app.field(field)).toBeFocused()
    }
  })

  test('mending the start date clears the message on the end date', async ({ app, page }) => {
    await app.fill({ ...valid, 'Start date': '5.5.2027' })
    await app.tap('Save')
    await expect(page.getByRole('alert')).toHaveCount(1)
    await app.fill({ 'Start date': '3.5.2027' })
    await expect(page.getByRole('alert')).toHaveCount(0)
  })

  test('the end follows the start until it is set', async ({ app }) => {
    await app.fill({ 'Start date': '3.5.2027' })
    await expect(app.field('End date')).toHaveValue('3.5.2027')
    await app.tap('Pick End date')
    await app.dialog().getByTestId('react-native-paper-dates-day-2027-4-5').click()
    await app.fill({ 'Start date': '2.5.2027' })
    await expect(app.field('End date')).toHaveValue('05/05/2027')
  })

  test('the points follow the type until they are typed', async ({ app }) => {
    await app.radio('Level 4').click()
    await expect(app.field('RO points')).toHaveValue('4')
    await app.fill({ 'RO points': '2,5' })
    await app.radio('Level 3').click()
    await expect(app.field('RO points')).toHaveValue('2,5')
  })

  test('a double tap on Save makes one match', async ({ app }) => {
    await app.fill(valid)
    await app.button('Save').evaluate((save) => [save.click(), save.click()])
    await app.heading('Heide-Cup').waitFor()
    await app.tap('Back')
    await app.openTab('Matches')
    await expect(app.matchRow('Heide-Cup')).toHaveCount(1)
  })

  test('leaving with changes asks first', async ({ app }) => {
    await app.fill({ Name: 'Heide' })
    await app.tap('Back')
    await app.tap('Keep editing')
    await expect(app.field('Name')).toHaveValue('Heide')
    await app.tap('Back')
    await app.tap('Discard')
    await expect(app.heading('No completed matches yet')).toBeVisible()
  })
})

test('changing dates names the days that go and keeps the roles of the rest', async ({
  app,
  page,
}) => {
  await app.startWith(buildTables({ matches: [{ name: 'Heide-Cup', roles: ['Shooter', 'RO'] }] }))
  await app.openMatch('Heide-Cup')
  await app.tap('Edit')
  await app.fill({ 'Start date': '4.5.2027', 'End date': '5.5.2027' })
  await app.tap('Save')
  await expect(app.dialog()).toContainText(/Mon,? 3 May 2027.*Shooter/)
  await app.tapInDialog('Cancel')
  await app.tap('Save')
  await app.tap('Remove day')
  await expect(page.getByRole('radio', { checked: true })).toContainText(['Fix', 'RO', 'None'])
})
