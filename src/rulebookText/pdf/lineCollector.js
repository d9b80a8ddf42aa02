import { EDGE_UNITS_PER_POINT } from '../positions'
import { normalizeUnicode } from '../unicode'

const SPACE_GAP_EM = 0.3
const TAB_GAP_EM = 0.7
const MAX_BASELINE_SHIFT_EM = 0.6
const MAX_RUN_SHIFT_POINTS = 0.5
const MIN_DIRECTION_COSINE = 0.999

// An edge is stored in 16 bits, as tenths of a point from the start of its run.
const MAX_RUN_POINTS = 3000

const BOLD_FONT_NAME = /bold|black|heavy|demi/i

function normalizeGlyph(unicode) {
  if (unicode.length === 1 && unicode > ' ' && unicode <= '~') return unicode
  return normalizeUnicode(unicode)
    .replace(/[\u00ad\u2010\u2011]/g, '-')
    .replace(/[\uf020-\uf0ff]/g, '•') // Bullets in symbol fonts
    .replace(/[^ -~\u00a0-\uffff]/g, '')
}

/** Some typesetters draw an accent and its letter as two glyphs, in either order. */
function mergeAccent(line, characters) {
  const lastChunk = line.chunks.at(-1)
  const isAccent = characters >= '\u0300' && characters <= '\u036f'
  if (!lastChunk || (!isAccent && lastChunk !== '¨')) return false
  const merged = (isAccent ? lastChunk + characters : `${characters}\u0308`).normalize('NFC')
  if (merged.length !== lastChunk.length) return isAccent
  line.chunks[line.chunks.length - 1] = merged
  return true
}

function appendCharacters(line, characters, startX, endX) {
  const width = (endX - startX) / characters.length
  for (let index = 0; index < characters.length; index++) {
    const left = startX + index * width
    line.edges.push(
      Math.round(left * EDGE_UNITS_PER_POINT),
      Math.round((left + width) * EDGE_UNITS_PER_POINT),
    )
  }
  line.chunks.push(characters)
}

/**
 * Groups the glyphs that pdf.js reports into lines. A line's `left`, `right` and `y` are measured
 * in its own reading direction, so a rotated page reads like any other. `runs` and `edges` are
 * described in positions.js.
 */
export function createLineCollector() {
  const lines = []
  let line, run, lastFont, isBold, lastLeft
  let hasPendingSpace = false

  function addGlyph(matrix, widthInEm, height, unicode, font) {
    const characters = normalizeGlyph(unicode)
    const scale = Math.sqrt(matrix[0] ** 2 + matrix[1] ** 2)
    if (!characters || !scale) return

    const directionX = matrix[0] / scale
    const directionY = matrix[1] / scale
    const left = matrix[4] * directionX + matrix[5] * directionY
    const right = left + widthInEm * scale
    const y = matrix[5] * directionX - matrix[4] * directionY
    const size = Math.abs(matrix[3] * directionX - matrix[2] * directionY)
    if (font !== lastFont) isBold = BOLD_FONT_NAME.test(font.name)
    lastFont = font

    const continuesLine =
      line &&
      directionX * run.directionX + directionY * run.directionY > MIN_DIRECTION_COSINE &&
      Math.abs(y - line.y) < MAX_BASELINE_SHIFT_EM * Math.max(size, run.size) &&
      left > lastLeft - size
    if (!continuesLine) {
      line = { chunks: [], edges: [], runs: [], left, right, y, size, isBold, startsBold: isBold }
      lines.push(line)
    } else if (mergeAccent(line, characters)) {
      return
    } else if (hasPendingSpace || left - line.right > SPACE_GAP_EM * size) {
      appendCharacters(line, left - line.right > TAB_GAP_EM * size ? '\t' : ' ', 0, 0)
    }

    if (
      !continuesLine ||
      size !== run.size ||
      Math.abs(y - run.y) > MAX_RUN_SHIFT_POINTS ||
      right - run.left > MAX_RUN_POINTS
    ) {
      run = { start: line.edges.length / 2, left, y, size, directionX, directionY }
      line.runs.push(run)
    }
    appendCharacters(line, characters, left - run.left, right - run.left)
    line.right = right
    if (!isBold && characters >= 'A' && characters <= 'z') line.isBold = false
    lastLeft = left
    hasPendingSpace = false
  }

  return {
    lines,
    addGlyph,
    // pdf.js calls this for whitespace.
    addExtraChar() {
      hasPendingSpace = true
    },
  }
}
