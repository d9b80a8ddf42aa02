import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useImperativeHandle, useState } from 'react'
import { BackHandler, Platform, View } from 'react-native'
import { buildPdf } from '../../dev/samples/books'
import { createPdfStandIn } from '../../dev/standIns/pdf/pdfStandIn'
import { openTab, renderApp, tap, type } from '../support/renderApp'

const SEARCH_LABEL = 'Search this rulebook'
const PAGE_TEXTS = [
  'Club rules',
  'Watch the muzzle at all times.\n\nMuzzle down when you move.',
  'Nothing to find here.',
  'A covered muzzle is no excuse.',
  'Last of all, the muzzle.',
]

// The first PDF of a run waits for Jest to transform pdf.js.
configure({ asyncUtilTimeout: 120_000 })

/** Renders no pixels. Its props are react-native-pdf's, plus the `visiblePage`. */
const Pages = ({ ref, ...props }) => {
  const [visiblePage, setPage] = useState(props.page)
  useImperativeHandle(ref, () => ({ setPage }))
  return <View testID="pdf" visiblePage={visiblePage} {...props} />
}

const getPdfProps = () => screen.getByTestId('pdf').props

/** Adds a PDF through the screens and opens it. Returns the device. */
async function addAndOpenPdf() {
  const openDocument = async () => ({ pageCount: PAGE_TEXTS.length, close() {} })
  const device = await renderApp({ standIns: { Pdf: createPdfStandIn({ openDocument, Pages }) } })
  device.host.filesToChoose.push({ name: 'Club rules.pdf', content: await buildPdf(PAGE_TEXTS) })
  await openTab('Rulebooks')
  await tap('Add PDF')
  await tap('Save')
  await tap(/^Club rules,/)
  const layout = { width: 360, height: 580 }
  fireEvent(await screen.findByTestId('pdf'), 'layout', { nativeEvent: { layout } })
  return device
}

function submitSearch(query) {
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), query)
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing')
}

async function expectHit(counter, expectedPage) {
  await waitFor(() => expect(getPdfProps().visiblePage).toBe(expectedPage))
  expect(await screen.findByText(counter)).toBeOnTheScreen()
}

test('next and previous move through the hits of an own PDF without a reload', async () => {
  const { Pdf } = await addAndOpenPdf()
  submitSearch('muzzle')
  await expectHit('1/4', 2)

  for (const [button, counter, expectedPage] of [
    ['Next hit', '2/4', 2],
    ['Next hit', '3/4', 4],
    ['Next hit', '4/4', 5],
    ['Next hit', '1/4', 2],
    ['Previous hit', '4/4', 5],
    ['Previous hit', '3/4', 4],
  ]) {
    fireEvent.press(screen.getByRole('button', { name: button }))
    await expectHit(counter, expectedPage)
  }
  // The original, then the highlighted copy.
  expect(Pdf.loads).toMatchObject([{ interrupted: false }, { interrupted: false }])
})

test('typing updates the counter and leaves the document alone', async () => {
  const { Pdf } = await addAndOpenPdf()
  await type(SEARCH_LABEL, 'muzzle')

  await expectHit('1/4', 1)
  expect(Pdf.loads).toHaveLength(1)
})

test('onPageChanged updates the page label and not the page prop', async () => {
  await addAndOpenPdf()
  fireEvent(screen.getByTestId('pdf'), 'pageChanged', 3)

  expect(await screen.findByText('Page 3 of 5')).toBeOnTheScreen()
  expect(getPdfProps().page).toBe(1)
})

test('a pinch to zoom 3 is read from the scale that the platform reports', async () => {
  await addAndOpenPdf()
  await tap('Zoom in')
  await waitFor(() => expect(getPdfProps().scale).toBe(1.5))
  fireEvent(screen.getByTestId('pdf'), 'scaleChanged', Platform.select({ android: 2, ios: 3 }))
  await tap('Zoom out')

  await waitFor(() => expect(getPdfProps().scale).toBe(2))
})

test('on a full disk, a hit is shown in the original without highlights', async () => {
  const { Pdf, fileSystem } = await addAndOpenPdf()
  fileSystem.disk.full = true
  submitSearch('excuse')

  await expectHit('1/1', 4)
  expect(screen.getByText(/could not be marked/)).toBeOnTheScreen()
  expect(Pdf.loads).toHaveLength(1)
})

test('the screen stays awake only while the Viewer is open', async () => {
  const { keepAwake } = await addAndOpenPdf()
  expect(keepAwake.activeTags.size).toBe(1)

  await tap('Back')
  await waitFor(() => expect(keepAwake.activeTags.size).toBe(0))
})

if (Platform.OS === 'android') {
  test('the back button closes the hit list, then the search', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await addAndOpenPdf()
    const [, pressBack] = addListener.mock.lastCall
    submitSearch('muzzle')
    await expectHit('1/4', 2)
    await tap('All hits, 1/4')

    await act(async () => pressBack())
    expect(screen.getByLabelText('Current hit')).toBeOnTheScreen()

    await act(async () => pressBack())
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('')
  })
}
