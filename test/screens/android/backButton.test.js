import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { buildTables } from '../../../dev/samples/buildTables'
import { openTab, renderApp, tap, type } from '../../support/renderApp'

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'))

test('the back button closes a dialog and keeps the screen below it', async () => {
  await renderApp({ tables: buildTables({ matches: [{ name: 'Heide-Cup' }] }) })
  await openTab('Matches')
  await tap(/^Heide-Cup,/)
  await tap('Delete')
  await screen.findByText('Delete this match?')

  await pressBackButton()
  expect(screen.queryByText('Delete this match?')).not.toBeOnTheScreen()
  expect(screen.getByText('Your role per day')).toBeOnTheScreen()
})

test('the back button asks before it discards a changed form', async () => {
  await renderApp()
  await tap('Add match')
  await type('Name', 'Heide-Cup')

  await pressBackButton()
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
