import { buildHighlightUpdate, getHighlightWindow } from '../../rulebookText'
import { createHighlightedCopies } from './highlightedCopies'

/** Keeps the PDF of `storedBook` open until the session's `close` is called. */
export async function startBookSession(device, storedBook, onClose) {
  const pdf = await storedBook.acquirePdf()
  const originalUri = storedBook.file.uri
  const copies = createHighlightedCopies(device, storedBook.file)
  const loadControllers = []
  let latestRequestId = 0
  let isClosed = false

  /** Resolves to the book's text, indexing it if necessary, or to null if aborted or closed. */
  async function loadText({ signal, onProgress } = {}) {
    if (isClosed || signal?.aborted) return null
    const controller = new AbortController()
    loadControllers.push(controller)
    signal?.addEventListener('abort', () => controller.abort())
    const contents = await storedBook.loadContents({ signal: controller.signal, onProgress })
    return contents?.text ?? null
  }

  async function writeHighlightedCopy(hits, hitWindow, isCurrent) {
    const contents = await storedBook.loadContents()
    const updateBytes = await buildHighlightUpdate(pdf, contents, hits, hitWindow)
    return isCurrent() ? copies.addCopy(updateBytes, isCurrent) : null
  }

  /**
   * Resolves to `{ uri, firstIndex, lastIndex }`: a copy that highlights the hits around
   * `currentIndex`. After an error, `uri` is the original's and `hasFailed` is true.
   * Resolves to null if a later call or `close` superseded this call.
   */
  async function highlightHits(hits, currentIndex) {
    const requestId = ++latestRequestId
    const isCurrent = () => requestId === latestRequestId && !isClosed
    const hitWindow = getHighlightWindow(hits.length, currentIndex)
    const result = { uri: originalUri, hasFailed: false, ...hitWindow }
    try {
      if (hits.length) result.uri = await writeHighlightedCopy(hits, hitWindow, isCurrent)
    } catch {
      result.hasFailed = true
    }
    return isCurrent() ? result : null
  }

  function close() {
    if (isClosed) return
    isClosed = true
    loadControllers.forEach((controller) => controller.abort())
    storedBook.releasePdf(pdf)
    copies.deleteCopies()
    onClose()
  }

  return { uri: originalUri, pageCount: pdf.pageCount, loadText, highlightHits, close }
}
