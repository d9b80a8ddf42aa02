import { screen } from '@testing-library/react-native'
import axios from 'axios'
import { buildTables } from '../../dev/samples/buildTables'
import { openTab, renderApp, tap } from '../support/renderApp'
import { CATALOGUE_URL, readFixture } from '../support/sources'

// The React Native preset has no network. These tests run on Expo's own URL and TextDecoder.
jest.mock('axios', () => ({ get: jest.fn() }))
jest.useFakeTimers()

const settings = {
  matchSourceUrl: 'webcal://club.example/a.ics',
  rulebookCatalogUrl: CATALOGUE_URL,
}

function renderAppWithResponse(fixturePath) {
  const data = new TextEncoder().encode(readFixture(fixturePath)).buffer
  axios.get.mockResolvedValue({ data, request: {} })
  return renderApp({ tables: buildTables({ settings }) })
}

test('a match is imported from a club calendar', async () => {
  await renderAppWithResponse('feeds/club-calendar.ics')
  await openTab('Matches')
  await tap('Fetch online')
  await tap('Fetch')
  await tap('Vereinsmeisterschaft Büchse', 'checkbox')
  await tap('Import')
  expect(await screen.findByRole('checkbox', { name: 'Marker 1' })).toBeOnTheScreen()
})

test('the PDF links of a download page are listed', async () => {
  await renderAppWithResponse('catalogues/download-page.html')
  await openTab('Rulebooks')
  await tap('Load federation rulebooks')
  expect(await screen.findByRole('checkbox', { name: 'Regelwerk Büchse' })).toBeOnTheScreen()
})
