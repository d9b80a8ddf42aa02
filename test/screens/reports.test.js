import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { buildTables } from '../../dev/samples/buildTables'
import { renderApp, tap } from '../support/renderApp'

const tables = buildTables({ matches: [{ name: 'Heide-Cup', status: 'Completed' }] })
const now = () => new Date(2027, 4, 15, 12)

const EXPECTED_PAGE_SETUP = Platform.select({
  ios: {
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    html: expect.not.stringContaining('@page'),
  },
  android: { textZoom: 100, html: expect.stringMatching(/@page {\s+size: A4;\s+margin: 42pt/) },
})

async function openWorkRecord(standIns) {
  const device = await renderApp({ tables, standIns: { now, ...standIns } })
  await tap('Work record')
  return device
}

async function waitForSharedFile({ host }) {
  await waitFor(() => expect(host.receivedFiles).toHaveLength(1))
  return host.receivedFiles[0]
}

test("the work record is shared as a named A4 PDF with the platform's page setup", async () => {
  const device = await openWorkRecord()
  await tap('Share as PDF')

  expect(await waitForSharedFile(device)).toEqual({
    name: 'Work-record-2027.pdf',
    mimeType: 'application/pdf',
    width: 595,
    height: 842,
    ...EXPECTED_PAGE_SETUP,
  })
})

test('a double tap starts one print job', async () => {
  const printToFileAsync = jest.fn(() => new Promise(() => {}))
  await openWorkRecord({ print: { printToFileAsync } })
  const button = await screen.findByRole('button', { name: 'Share as PDF' })
  fireEvent.press(button)
  fireEvent.press(button)

  expect(printToFileAsync).toHaveBeenCalledTimes(1)
})
