const ZOOM_STEPS = [1, 1.5, 2, 3, 4]
const MIN_ZOOM = ZOOM_STEPS[0]
export const MAX_ZOOM = ZOOM_STEPS.at(-1)

// A pinch ends at any value, and a smaller step than this would be invisible.
const MIN_ZOOM_DELTA = 0.1

/** Returns the next step above (`direction` 1) or below (-1) `zoom`, or undefined at the limit. */
export function findNextZoom(zoom, direction) {
  const steps = direction > 0 ? ZOOM_STEPS : [...ZOOM_STEPS].reverse()
  return steps.find((step) => (step - zoom) * direction > MIN_ZOOM_DELTA)
}

/**
 * The state behind react-native-pdf. Any changed prop reloads the document, and a reload during a
 * load can crash Android. So the props are one immutable `load`, and the next load is queued.
 */
export function createPdfController(initialPage) {
  const listeners = new Set()
  let state = { page: initialPage, zoom: MIN_ZOOM, load: null, hasFailed: false }
  let requestedUri = null
  let isLoading = false
  let isLoadQueued = false
  let pdfView = null

  function updateState(changes) {
    state = { ...state, ...changes }
    listeners.forEach((listener) => listener())
  }

  function requestLoad() {
    isLoadQueued = isLoading
    if (isLoading) return
    isLoading = true
    const { page, zoom } = state
    const id = (state.load?.id ?? 0) + 1
    updateState({ hasFailed: false, load: { id, uri: requestedUri, page, zoom } })
  }

  function goToPage(page) {
    updateState({ page })
    if (!isLoading) pdfView?.setPage(page)
  }

  function showDocument(uri, page = state.page) {
    if (uri === requestedUri) return goToPage(page)
    requestedUri = uri
    updateState({ page })
    requestLoad()
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    attachView(view) {
      pdfView = view
    },
    goToPage,
    showDocument,
    retryLoad: requestLoad,

    stepZoom(direction) {
      const zoom = findNextZoom(state.zoom, direction)
      if (!zoom) return
      updateState({ zoom })
      requestLoad()
    },

    handleLoadComplete() {
      isLoading = false
      if (isLoadQueued) requestLoad()
      else if (state.page !== state.load.page) goToPage(state.page)
    },

    /** Falls back to `originalUri` when a highlighted copy cannot be rendered. */
    handleLoadError(originalUri) {
      isLoading = false
      if (isLoadQueued) requestLoad()
      else if (requestedUri === originalUri) updateState({ hasFailed: true })
      else showDocument(originalUri)
    },

    handlePageChange(page) {
      if (!isLoading) updateState({ page })
    },

    handleZoomChange(reportedZoom) {
      // Android also reports a narrower or wider page as a change of zoom.
      const zoom = Math.min(Math.max(reportedZoom, MIN_ZOOM), MAX_ZOOM)
      if (!isLoading && Math.abs(zoom - state.zoom) > MIN_ZOOM_DELTA / 2) updateState({ zoom })
    },
  }
}
