import { fireEvent, screen, within } from '@testing-library/react-native'
import { openTab, renderApp, tap, type } from '../support/renderApp'

test('an officer plans a match, works it and sees the points', async () => {
  await renderApp({ standIns: { now: () => new Date(2027, 4, 5, 12) } })
  await tap('Add match')
  await type('Name', 'Heide-Cup')
  await tap('Level 3', 'radio')
  await type('Start date', '3.5.2027')
  await type('End date', '4.5.2027')
  await tap('Fix', 'radio')
  const save = screen.getByRole('button', { name: 'Save' })
  fireEvent.press(save)
  fireEvent.press(save)

  const firstDay = within(await screen.findByLabelText('Mon, 3 May 2027'))
  fireEvent.press(firstDay.getByRole('radio', { name: 'RO' }))
  await tap('Active', 'radio')
  await tap('Add entry')
  await type('Amount', '32,50 €')
  await tap('Save')
  expect(await screen.findByLabelText('Balance: -€32.50')).toBeOnTheScreen()

  await tap('Mark completed')
  await tap('Back')
  expect(await screen.findByLabelText('Points in 2027: 3')).toBeOnTheScreen()
  await openTab('Matches')
  expect(await screen.findByRole('checkbox', { name: 'Completed 1' })).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Fix 0' })).toBeOnTheScreen()
})
