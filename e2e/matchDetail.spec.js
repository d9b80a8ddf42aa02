import { buildTables } from '../dev/samples/buildTables'
import { addFinanceEntry } from './support/planner'
import { expect, test } from './support/test'

test.beforeEach(async ({ app }) => {
  await app.startWith(
    buildTables({
      matches: [
        {
          name: 'Heide-Cup',
          status: 'Active',
          startDate: '2025-05-03',
          roles: ['Shooter'],
          finances: [{ amount: 10, text: 'Bahn' }],
        },
        {
          name: 'Flintentag',
          status: 'Completed',
          startDate: '2024-09-05',
          team: [{ name: 'Jörg', function: 'CRO' }],
        },
      ],
    }),
  )
  await app.openMatch('Heide-Cup')
})

test('a match past its end asks to be completed, says that it earns nothing, and can be undone', async ({
  app,
}) => {
  await expect(app.text('Mark completed?')).toBeVisible()
  await app.tap('Mark completed')
  await expect(app.text('Completed. With no RO day it earns no points.')).toBeVisible()
  await expect(app.heading('Active match')).toBeHidden()
  await app.tap('Undo')
  await expect(app.heading('Active match')).toBeVisible()
})

test('a team member is suggested, edited and deleted', async ({ app }) => {
  await app.tap('Add team member')
  await app.fill({ Name: 'joe' })
  await app.tapInDialog('Jörg')
  await app.tap('Save')
  await app.tap('Jörg CRO')
  await app.fill({ Note: 'Stage 4' })
  await app.tap('Save')
  await expect(app.text('CRO · Stage 4')).toBeVisible()
  await app.tap('Delete Jörg')
  await expect(app.text('Jörg')).toBeHidden()
})

test('a note carries its time, is not lost without a question, and comes back on Undo', async ({
  app,
}) => {
  await app.tap('Add note')
  await app.fill({ Note: 'Popper 2 <b>neu</b>' })
  await app.tap('Cancel')
  await app.tap('Keep editing')
  await app.tap('Save')
  await app.tap('Delete Popper 2 <b>neu</b>')
  await app.tap('Undo')
  await expect(app.button(/^Popper 2 <b>neu<\/b> .*\d:\d\d$/)).toBeVisible()
})

test('a bad amount or a second currency gets a message at its field', async ({ app, page }) => {
  await addFinanceEntry(app, 'Expense', { Amount: '0', Currency: 'CHF' })
  await expect(page.getByRole('alert')).toHaveText([
    'Enter at least 0.01.',
    'This match uses EUR. Currencies cannot be mixed.',
  ])
  await app.fill({ Amount: '0.005', Currency: 'eur' })
  await expect(page.getByRole('alert')).toHaveText(['Use at most two decimals.'])
})

test('kilometres fill in the amount, and can be corrected later', async ({ app }) => {
  await addFinanceEntry(app, 'Expense', { Kilometres: '123' })
  await expect(app.figure('Balance: -€46.90')).toBeVisible()
  await app.tap(/123 km × 0\.30/)
  await app.fill({ 'Rate per km': '0,2' })
  await app.tap('Save')
  await expect(app.figure('Balance: -€34.60')).toBeVisible()
})

test('the rate of one entry does not change the default rate', async ({ app }) => {
  await addFinanceEntry(app, 'Expense', { Kilometres: '100', 'Rate per km': '0,2' })
  await app.tap('Add entry')
  await expect(app.field('Rate per km')).toHaveValue('0.30')
})

test('outside Active the lists are folded and still there', async ({ app }) => {
  await app.radio('Marker').click()
  await expect(app.text('Bahn')).toBeHidden()
  await app.tap('Finances 1')
  await expect(app.figure('Balance: -€10.00')).toBeVisible()
})

test('deleting asks first', async ({ app }) => {
  await app.tap('Delete')
  await app.tapInDialog('Cancel')
  await app.tap('Delete')
  await app.tapInDialog('Delete')
  await expect(app.matchRow('Flintentag')).toBeVisible()
  await expect(app.matchRow('Heide-Cup')).toBeHidden()
})
