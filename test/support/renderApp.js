import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import App from '../../App'
import { createStandInDevice } from '../../dev/standIns'
import { storeTables } from '../../dev/storeTables'
import { buildTables } from '../../dev/samples/buildTables'

/** Starts the whole app on in-memory stand-ins, and returns its `device`. */
export async function renderApp({ tables = buildTables(), standIns } = {}) {
  const device = { ...(await createStandInDevice({ platform: Platform.OS })), ...standIns }
  await storeTables(device, tables)
  render(<App device={device} />)
  await screen.findByLabelText('Matches')
  return device
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name))
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
