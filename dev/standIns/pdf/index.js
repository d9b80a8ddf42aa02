import { PageScroller } from './PageScroller'
import { createPdfStandIn } from './pdfStandIn'

/** react-native-pdf for the browser. PDFium draws the pages, as it does on Android. */
export function createPdfComponent({ fileSystem }) {
  async function openDocument(uri, password) {
    const { openWithPdfium } = await import('./pdfium')
    return openWithPdfium(fileSystem.disk.read(uri), password)
  }
  return createPdfStandIn({ openDocument, Pages: PageScroller })
}
