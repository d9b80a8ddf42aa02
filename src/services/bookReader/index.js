import { createYielder } from '../../rulebookText'
import { Refusal } from '../../season'
import { startBookSession } from './bookSession'
import { deleteHighlightedCopies } from './highlightedCopies'
import { deleteIndexFiles, getBookFiles } from './indexFiles'
import { isPasswordRequiredError, openPdfFile } from './pdfFile'
import { createStoredBook } from './storedBook'

/** Opens, indexes and highlights the stored rulebooks. See docs/rulebook-search.md. */
export function createBookReader(device) {
  const cachedBooks = new Map()
  const idsBySession = new Map()
  let unloadAllCount = 0

  /** A book opened with a `password` is never cached, so its text is released with its session. */
  async function getStoredBook(id, password) {
    const initialUnloadAllCount = unloadAllCount
    const files = await getBookFiles(device, id)
    const wasUnloaded = unloadAllCount !== initialUnloadAllCount
    if (wasUnloaded || !files.pdf.exists) throw new Refusal('pdfMissing')
    if (password) return createStoredBook(device, files, password)
    if (!cachedBooks.has(id)) cachedBooks.set(id, createStoredBook(device, files))
    return cachedBooks.get(id)
  }

  async function openBook(id, { password } = {}) {
    // Copies remain in the cache if the process was killed during a session.
    if (!idsBySession.size) deleteHighlightedCopies(device)
    const storedBook = await getStoredBook(id, password)
    const session = await startBookSession(device, storedBook, () => idsBySession.delete(session))
    idsBySession.set(session, id)
    return session
  }

  /** Resolves to `{ text }`, or to `{ error }` if the book is not searchable. */
  async function tryLoadText(id, options) {
    try {
      const contents = await (await getStoredBook(id)).loadContents(options)
      if (!contents) throw new Refusal('pdfMissing')
      if (!contents.text.hasText) throw new Refusal('pdfWithoutText')
      return { text: contents.text }
    } catch (error) {
      return { error }
    }
  }

  /** Resolves to `{ id, text }` or `{ id, error }` for each of `ids`, or to null if aborted. */
  async function loadTexts(ids, { signal, onProgress } = {}) {
    const yieldIfDue = createYielder()
    const results = []
    for (const id of ids) {
      await yieldIfDue()
      const result = await tryLoadText(id, {
        signal,
        onProgress: (pagesDone, pageCount) => onProgress?.({ id, pagesDone, pageCount }),
      })
      if (signal?.aborted) return null
      results.push({ id, ...result })
    }
    return results
  }

  /** Throws a Refusal if `file` cannot be parsed. A file that requires a password is valid. */
  async function validatePdf(file) {
    try {
      const pdf = await openPdfFile(device, file)
      pdf.close()
    } catch (error) {
      if (!isPasswordRequiredError(error)) throw error
    }
  }

  /** Indexes in the background. Never rejects: the first session retries and reports the error. */
  async function prepareIndex(id) {
    await tryLoadText(id)
  }

  function unloadBook(id) {
    for (const [session, bookId] of idsBySession) {
      if (bookId === id) session.close()
    }
    cachedBooks.get(id)?.dispose()
    cachedBooks.delete(id)
  }

  /** Closes all sessions, stops indexing and releases all text held in memory. */
  function unloadAllBooks() {
    unloadAllCount++
    for (const id of [...cachedBooks.keys(), ...idsBySession.values()]) unloadBook(id)
  }

  async function deleteIndex(id) {
    const files = await getBookFiles(device, id)
    unloadBook(id)
    deleteIndexFiles(files)
  }

  return { openBook, loadTexts, validatePdf, prepareIndex, deleteIndex, unloadAllBooks }
}
