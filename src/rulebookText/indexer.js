import { chooseOutline } from './outline'
import { arrangeLines } from './pageLines'
import { packPositions } from './positions'
import { findStructure } from './rules/findStructure'

/** Increment with every change to extraction or recognition. Older indexes are then rebuilt. */
export const INDEX_VERSION = 3

/** Indexes a book page by page. The `pdf` may be closed and reopened between two pages. */
export function createIndexer(yieldIfDue) {
  const pageTexts = []
  const pageStarts = []
  const lines = []
  let textLength = 0

  /** Resolves to the page's packed glyph positions, which the caller stores. */
  async function indexNextPage(pdf) {
    await yieldIfDue()
    const page = pageTexts.length + 1
    const pageLines = arrangeLines(await pdf.readLines(page, yieldIfDue))
    pageStarts.push(textLength)
    pageTexts.push(pageLines.map(({ text }) => `${text}\n`).join(''))
    for (const { text, left, right, y, size, isBold, startsBold } of pageLines) {
      lines.push({ page, start: textLength, text, left, right, y, size, isBold, startsBold })
      textLength += text.length + 1
    }
    return packPositions(pageLines)
  }

  async function buildIndex(pdf) {
    const { hasBodyText, ...structure } = await findStructure(lines, yieldIfDue)
    // A scanner's watermark on each page does not make a scan searchable.
    const hasText = hasBodyText || (lines.length > 0 && !(await pdf.hasXObjects(1)))
    const outline = chooseOutline(await pdf.readBookmarks(yieldIfDue), structure.headings)
    await yieldIfDue()
    return { text: pageTexts.join(''), pageStarts, outline, hasText, ...structure }
  }

  return { countPages: () => pageTexts.length, indexNextPage, buildIndex }
}
