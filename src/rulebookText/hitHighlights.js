import { groupBy } from './arrays'
import { createBoxFinder } from './positions'
import { createYielder } from './timeSlicing'

const MAX_HIGHLIGHT_COUNT = 500
const HITS_BEFORE_CURRENT = 100

/** Returns the inclusive range of hit indexes that one copy of the PDF highlights. */
export function getHighlightWindow(hitCount, currentIndex) {
  const firstIndex = Math.max(
    0,
    Math.min(currentIndex - HITS_BEFORE_CURRENT, hitCount - MAX_HIGHLIGHT_COUNT),
  )
  return { firstIndex, lastIndex: Math.min(hitCount, firstIndex + MAX_HIGHLIGHT_COUNT) - 1 }
}

/** Resolves to the bytes to append to a copy of `pdf` to highlight the hits in `hitWindow`. */
export async function buildHighlightUpdate(pdf, { index, readPositions }, hits, hitWindow) {
  const { firstIndex, lastIndex } = hitWindow
  const yieldIfDue = createYielder()
  const numberedHits = hits
    .slice(firstIndex, lastIndex + 1)
    .map((hit, windowIndex) => ({ ...hit, number: firstIndex + windowIndex + 1 }))
  const highlightsByPage = new Map()

  for (const [page, pageHits] of groupBy(numberedHits, (hit) => hit.page)) {
    const pageStart = index.pageStarts[page - 1]
    const pageText = index.text.slice(pageStart, index.pageStarts[page])
    const findBoxes = createBoxFinder(readPositions(page), pageText)
    const highlights = pageHits.map(({ number, start, end }) => ({
      number,
      boxes: findBoxes(start - pageStart, end - pageStart),
    }))
    highlightsByPage.set(page, highlights)
    await yieldIfDue()
  }
  return pdf.writeHighlights(highlightsByPage, yieldIfDue)
}
