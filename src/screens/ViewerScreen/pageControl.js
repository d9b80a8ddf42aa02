export const ZOOM_STEPS = [1, 1.5, 2, 3, 4]

// A pinch ends anywhere, and a step that small would look like no step at all.
const LEAST_ZOOM_CHANGE = 0.1

/** The next step above (`direction` 1) or below (-1) a zoom, if there is one. */
export function nextZoom(zoom, direction) {
  const steps = direction > 0 ? ZOOM_STEPS : [...ZOOM_STEPS].reverse()
  return steps.find((step) => (step - zoom) * direction > LEAST_ZOOM_CHANGE)
}

/**
 * Steers react-native-pdf. Any changed prop makes it load the document again, and doing so during
 * a load can crash Android. So its props are one fixed `load`, and the next waits for its turn.
 */
export function createPageControl(startPage) {
  const listeners = new Set()
  let state = { page: startPage, zoom: 1, load: null, failed: false }
  let wantedUri = null
  let isLoading = false
  let needsLoad = false
  let pdf = null

  function update(changes) {
    state = { ...state, ...changes }
    listeners.forEach((listener) => listener())
  }

  function requestLoad() {
    needsLoad = isLoading
    if (isLoading) return
    isLoading = true
    const { load, page, zoom } = state
    update({ failed: false, load: { number: (load?.number ?? 0) + 1, uri: wantedUri, page, zoom } })
  }

  function goTo(page) {
    update({ page })
    if (!isLoading) pdf?.setPage(page)
  }

  function show(uri, page = state.page) {
    if (uri === wantedUri) return goTo(page)
    wantedUri = uri
    update({ page })
    requestLoad()
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    attach: (instance) => void (pdf = instance),
    goTo,
    show,
    retry: requestLoad,

    stepZoom(direction) {
      const zoom = nextZoom(state.zoom, direction)
      if (!zoom) return
      update({ zoom })
      requestLoad()
    },

    onLoaded() {
      isLoading = false
      if (needsLoad) requestLoad()
      else if (state.page !== state.load.page) goTo(state.page)
    },

    /** A marked copy that cannot be drawn gives way to the original. */
    onFailed(originalUri) {
      isLoading = false
      if (needsLoad) requestLoad()
      else if (wantedUri === originalUri) update({ failed: true })
      else show(originalUri)
    },

    onScrolled: (page) => isLoading || update({ page }),

    onPinched(zoom) {
      if (!isLoading && Math.abs(zoom - state.zoom) > LEAST_ZOOM_CHANGE / 2) update({ zoom })
    },
  }
}
