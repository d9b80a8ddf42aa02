import { screen } from '@testing-library/react-native'
import { indexPages } from '../support/books'
import { openTab, renderApp } from '../support/renderApp'

const mockOnLoad = jest.fn()

jest.mock('pdfjs-dist/build/pdf.worker.mjs', () => {
  mockOnLoad()
  return jest.requireActual('pdfjs-dist/build/pdf.worker.mjs')
})

test('pdf.js is loaded for the first PDF, not at start-up', async () => {
  await renderApp()
  await openTab('Rulebooks')
  screen.unmount()
  expect(mockOnLoad).not.toHaveBeenCalled()

  await indexPages(['Any text'])
  expect(mockOnLoad).toHaveBeenCalledTimes(1)
})
