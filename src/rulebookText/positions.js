// The binary format of a page's glyph positions. A run is a sequence of characters with one font
// size and baseline. Each character has two edges: its start and end along the run.

export const EDGE_UNITS_PER_POINT = 10

const FIELDS_PER_RUN = 6
const EDGES_PER_CHARACTER = 2

// The extent of a highlight above and below the baseline.
const ASCENT_EM = 0.9
const DESCENT_EM = 0.22

/** Returns the edges of all characters and newlines as Int16, followed by the runs as Float32. */
export function packPositions(lines) {
  const textLength = lines.reduce((sum, { text }) => sum + text.length + 1, 0)
  const edges = new Int16Array(textLength * EDGES_PER_CHARACTER)
  const runFields = []
  let lineStart = 0
  for (const line of lines) {
    edges.set(line.edges, lineStart * EDGES_PER_CHARACTER)
    for (const { start, left, y, size, directionX, directionY } of line.runs) {
      runFields.push(lineStart + start, left, y, size, directionX, directionY)
    }
    lineStart += line.text.length + 1
  }

  const runs = new Float32Array(runFields)
  const bytes = new Uint8Array(edges.byteLength + runs.byteLength)
  bytes.set(new Uint8Array(edges.buffer))
  bytes.set(new Uint8Array(runs.buffer), edges.byteLength)
  return bytes
}

/** Returns a function that maps a range of `pageText` to its bounding boxes, one for each run. */
export function createBoxFinder(packedPositions, pageText) {
  const { buffer } = new Uint8Array(packedPositions)
  const edges = new Int16Array(buffer, 0, pageText.length * EDGES_PER_CHARACTER)
  const runs = new Float32Array(buffer, edges.byteLength)

  return function findBoxes(start, end) {
    const boxes = []
    for (let offset = 0; offset < runs.length && runs[offset] < end; offset += FIELDS_PER_RUN) {
      const nextOffset = offset + FIELDS_PER_RUN
      const [runStart, left, y, size, directionX, directionY] = runs.subarray(offset, nextOffset)
      const boxStart = Math.max(start, runStart)
      const { length } = pageText.slice(boxStart, Math.min(end, runs[nextOffset] ?? end)).trimEnd()
      if (length === 0) continue

      boxes.push({
        left: left + edges[boxStart * EDGES_PER_CHARACTER] / EDGE_UNITS_PER_POINT,
        right: left + edges[(boxStart + length) * EDGES_PER_CHARACTER - 1] / EDGE_UNITS_PER_POINT,
        top: y + size * ASCENT_EM,
        bottom: y - size * DESCENT_EM,
        directionX,
        directionY,
      })
    }
    return boxes
  }
}
