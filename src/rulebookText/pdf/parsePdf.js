import { readBookmarks } from './bookmarks'
import { createFileStream } from './fileStream'
import { writeHighlights } from './highlights'
import { createLineCollector } from './lineCollector'
import {
  LocalPdfManager,
  PasswordException,
  PDFDocument,
  WorkerTask,
  XRefParseException,
} from './pdfjs'

// A repair needs about five times the file size in memory, and cannot yield.
const MAX_REPAIR_BYTES = 20e6
const TEXT_ITEMS_PER_CHUNK = 20
const PAGES_PER_FONT_CACHE = 150

// pdf.js asks its main thread for fonts and character maps. Latin text needs neither.
const handler = { send() {}, sendWithPromise: () => Promise.reject(new Error('Not bundled')) }

function createDocument(source, password) {
  const manager = new LocalPdfManager({
    source: new Uint8Array(1),
    docId: 'rulebook',
    password,
    handler,
    evaluatorOptions: {
      ignoreErrors: true,
      isEvalSupported: false,
      maxImageSize: -1,
      useSystemFonts: true,
      useWasm: false,
      useWorkerFetch: false,
    },
  })
  manager.pdfDocument = new PDFDocument(manager, createFileStream(source))
  return manager.pdfDocument
}

async function loadDocument(document, isRecoveryMode) {
  document.checkHeader()
  document.parseStartXRef()
  document.parse(isRecoveryMode)
  await document.checkFirstPage(isRecoveryMode)
  await document.checkLastPage(isRecoveryMode)
  await document.getPage(0)
}

async function tryLoadWithoutRepair(document) {
  try {
    await loadDocument(document, false)
    return true
  } catch (error) {
    if (error instanceof XRefParseException) return false
    throw error
  }
}

async function readLines(document, pageNumber, yieldIfDue) {
  // A cached font retains the glyphs of every string that was drawn with it.
  if (pageNumber % PAGES_PER_FONT_CACHE === 0) document.catalog.fontCache.clear()
  const collector = createLineCollector()
  try {
    const page = await document.getPage(pageNumber - 1)
    await page.extractTextContent({
      handler,
      task: new WorkerTask('text'),
      disableNormalization: true,
      intersector: collector,
      sink: {
        desiredSize: TEXT_ITEMS_PER_CHUNK,
        get ready() {
          return yieldIfDue()
        },
        enqueue() {},
      },
    })
  } catch {
    // A damaged page keeps the lines read so far, and the other pages stay searchable.
  }
  return collector.lines
}

/** A scanned page holds its image as an XObject. */
async function hasXObjects(document, pageNumber) {
  const { resources } = await document.getPage(pageNumber - 1)
  return resources.get('XObject')?.size > 0
}

export async function parsePdf(source, password) {
  try {
    const document = createDocument(source, password)
    const isIntact = await tryLoadWithoutRepair(document)
    if (!isIntact) {
      if (source.size > MAX_REPAIR_BYTES) return { errorCode: 'pdfTooLargeToRepair' }
      await loadDocument(document, true)
    }
    const original = { document, size: source.size, isIntact }
    const pdf = {
      pageCount: document.numPages,
      readLines: (page, yieldIfDue) => readLines(document, page, yieldIfDue),
      hasXObjects: (page) => hasXObjects(document, page),
      readBookmarks: (yieldIfDue) => readBookmarks(document, yieldIfDue),
      writeHighlights: (highlightsByPage, yieldIfDue) =>
        writeHighlights(original, highlightsByPage, yieldIfDue),
    }
    return { pdf }
  } catch (error) {
    if (!(error instanceof PasswordException)) return { errorCode: 'pdfDamaged' }
    return { errorCode: password ? 'passwordWrong' : 'passwordNeeded' }
  }
}
