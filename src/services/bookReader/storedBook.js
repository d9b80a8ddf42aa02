import { createBookText, createIndexer, createYielder } from '../../rulebookText'
import { createIndexWriter, loadIndex } from './indexFiles'
import { isPasswordRequiredError, openPdfFile } from './pdfFile'

/** One PDF and its index, shared by all concurrent callers. */
export function createStoredBook(device, files, password) {
  const pendingRequests = new Set()
  const yieldIfDue = createYielder()
  let pdfPromise = null
  let referenceCount = 0
  let partialIndex = null
  let contents = null
  let isLoading = false
  let isDisposed = false

  /** The PDF stays open until every caller has passed it to `releasePdf`. */
  async function acquirePdf() {
    pdfPromise ??= openPdfFile(device, files.pdf, password)
    referenceCount++
    try {
      return await pdfPromise
    } catch (error) {
      referenceCount--
      // This rejection stays cached, because testing the empty password can take seconds.
      if (!isPasswordRequiredError(error)) pdfPromise = null
      throw error
    }
  }

  function releasePdf(pdf) {
    referenceCount--
    if (referenceCount > 0) return
    pdfPromise = null
    pdf.close()
  }

  /** Resolves to null once no request is pending. The next call resumes at the same page. */
  async function buildIndex() {
    const pdf = await acquirePdf()
    partialIndex ??= {
      indexer: createIndexer(yieldIfDue),
      writer: createIndexWriter(files, { isMemoryOnly: Boolean(password) }),
    }
    const { indexer, writer } = partialIndex
    try {
      while (indexer.countPages() < pdf.pageCount) {
        const positions = await indexer.indexNextPage(pdf)
        if (isDisposed) return null
        writer.addPage(positions)
        for (const { onProgress } of pendingRequests) {
          onProgress?.(indexer.countPages(), pdf.pageCount)
        }
        if (!pendingRequests.size) return null
      }
      const index = await indexer.buildIndex(pdf)
      partialIndex = null
      return isDisposed ? null : writer.finishIndex(index)
    } finally {
      releasePdf(pdf)
    }
  }

  async function processRequests() {
    isLoading = true
    try {
      while (pendingRequests.size && !contents) {
        await yieldIfDue()
        const stored = (await loadIndex(files)) ?? (await buildIndex())
        await yieldIfDue()
        if (stored) contents = { ...stored, text: createBookText(stored.index) }
      }
      pendingRequests.forEach(({ resolve }) => resolve(contents))
    } catch (error) {
      pendingRequests.forEach(({ reject }) => reject(error))
    }
    pendingRequests.clear()
    isLoading = false
  }

  function cancelRequest(request) {
    pendingRequests.delete(request)
    request.resolve(null)
  }

  /** Resolves to `{ index, text, readPositions }`, or to null if aborted or disposed. */
  async function loadContents({ signal, onProgress } = {}) {
    if (isDisposed || signal?.aborted) return null
    if (contents) return contents
    return new Promise((resolve, reject) => {
      const request = { resolve, reject, onProgress }
      pendingRequests.add(request)
      signal?.addEventListener('abort', () => cancelRequest(request))
      if (!isLoading) processRequests()
    })
  }

  function dispose() {
    isDisposed = true
    pendingRequests.forEach(cancelRequest)
  }

  return { file: files.pdf, acquirePdf, releasePdf, loadContents, dispose }
}
