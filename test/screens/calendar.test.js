import { fireEvent, screen } from '@testing-library/react-native'
import { buildTables } from '../../dev/samples/buildTables'
import { openTab, renderApp, tap } from '../support/renderApp'

let controls

beforeEach(async () => {
  const matches = [{ name: 'Heide-Cup', roles: ['RO', 'RO', 'None'] }]
  const device = await renderApp({ tables: buildTables({ matches }) })
  controls = device.calendar.controls
  await openTab('Matches')
  await tap(/^Heide-Cup,/)
  await tap('Export to calendar')
  await tap(/Shooting/, 'radio')
})

test('a double tap on Export runs one export', async () => {
  const exportButton = screen.getByRole('button', { name: 'Export' })
  fireEvent.press(exportButton)
  fireEvent.press(exportButton)
  await screen.findByText('Up to date in “Shooting”')
  expect(screen.getByText('Shooting: 2 events added')).toBeOnTheScreen()
  expect(controls.listEvents()).toHaveLength(2)
})

test('a match is deleted together with its events', async () => {
  await tap('Export')
  await screen.findByText('Up to date in “Shooting”')
  await tap('Delete')
  await tap('Also delete its calendar events', 'checkbox')
  fireEvent.press(screen.getByText('Delete'))
  await screen.findByText('Match and 2 calendar events deleted')
  expect(controls.listEvents()).toEqual([])
})
