import fc from 'fast-check'
import { createPdfController, findNextZoom } from '../../src/screens/ViewerScreen/pdfController'

/** Returns a controller whose first load, of 'original', is in progress. */
function startController(initialPage = 1) {
  const view = { setPage: jest.fn() }
  const controller = createPdfController(initialPage)
  controller.attachView(view)
  controller.showDocument('original')
  return { controller, view, getLoad: () => controller.getState().load }
}

test('a page requested during a load is set after it, whatever the view reports meanwhile', () => {
  const { controller, view } = startController(7)
  controller.goToPage(12)
  controller.handlePageChange(1)
  expect(view.setPage).not.toHaveBeenCalled()

  controller.handleLoadComplete()
  expect(view.setPage.mock.calls).toEqual([[12]])
})

test.each([
  [2.4, 2.4],
  [0.7, 1],
  [5.6, 4],
])('after a reported zoom of %d, the next document loads at zoom %d', (zoom, expectedZoom) => {
  const { controller, getLoad } = startController()
  controller.handleLoadComplete()
  controller.handleZoomChange(zoom)
  controller.showDocument('copy', 5)

  expect(getLoad()).toEqual({ id: 2, uri: 'copy', page: 5, zoom: expectedZoom })
})

test('a copy that fails to load is replaced by the original, at the same page', () => {
  const { controller } = startController()
  controller.handleLoadComplete()
  controller.showDocument('copy', 5)
  controller.handleLoadError('original')

  expect(controller.getState()).toMatchObject({
    hasFailed: false,
    load: { uri: 'original', page: 5 },
  })
})

test('an original that fails to load sets hasFailed until the retry', () => {
  const { controller } = startController()
  controller.handleLoadError('original')
  expect(controller.getState().hasFailed).toBe(true)

  controller.retryLoad()
  expect(controller.getState()).toMatchObject({ hasFailed: false, load: { id: 2 } })
})

test.each([
  [1, 1, 1.5],
  [1, -1, undefined],
  [1.95, 1, 3],
  [2.4, -1, 2],
  [4, 1, undefined],
])('findNextZoom(%d, %d) returns %s', (zoom, direction, expectedZoom) => {
  expect(findNextZoom(zoom, direction)).toBe(expectedZoom)
})

describe('for any sequence of commands', () => {
  const pageArbitrary = fc.integer({ min: 1, max: 30 })
  const commandsArbitrary = fc.array(
    fc.oneof(
      fc.record({ uri: fc.constantFrom('original', 'copy1', 'copy2'), page: pageArbitrary }),
      fc.record({ page: pageArbitrary }),
      fc.record({ zoomDirection: fc.constantFrom(1, -1) }),
      fc.constant({ completesLoad: true }),
    ),
    { maxLength: 30 },
  )

  /** Runs `commands` against a model of the native view, then completes the remaining loads. */
  function runCommands(commands) {
    const { controller, view, getLoad } = startController()
    let viewState = { ...getLoad(), isLoading: true }
    let interruptionCount = 0

    view.setPage.mockImplementation((page) => {
      if (!viewState.isLoading) viewState.page = page
    })
    controller.subscribe(() => {
      if (getLoad().id === viewState.id) return
      if (viewState.isLoading) interruptionCount++
      viewState = { ...getLoad(), isLoading: true }
    })

    function completeLoad() {
      viewState.isLoading = false
      controller.handleLoadComplete()
    }

    for (const { uri, page, zoomDirection, completesLoad } of commands) {
      if (uri) controller.showDocument(uri, page)
      else if (page) controller.goToPage(page)
      else if (zoomDirection) controller.stepZoom(zoomDirection)
      else if (completesLoad && viewState.isLoading) completeLoad()
    }
    while (viewState.isLoading) completeLoad()
    return { viewState, interruptionCount, zoom: controller.getState().zoom }
  }

  test('no load interrupts another', () => {
    fc.assert(
      fc.property(commandsArbitrary, (commands) => {
        expect(runCommands(commands).interruptionCount).toBe(0)
      }),
    )
  })

  test('the view ends on the last requested document, page and zoom', () => {
    fc.assert(
      fc.property(commandsArbitrary, (commands) => {
        const { viewState, zoom } = runCommands(commands)
        const { uri, page } = Object.assign({ uri: 'original', page: 1 }, ...commands)
        expect(viewState).toMatchObject({ uri, page, zoom })
      }),
    )
  })
})
