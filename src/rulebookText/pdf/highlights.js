import { createUpdate } from './incrementalUpdate'
import { Dict, Name, StringStream } from './pdfjs'

// These colors are drawn on the PDF page, so they do not depend on the theme.
const HIGHLIGHT_COLOR = [1, 0.88, 0]
const TAG_COLOR = [0.14, 0.29, 0.55]

const TAG = { margin: 3, padding: 3, height: 12, fontSize: 11, digitWidth: 6.2 }
const PRINT_READ_ONLY_LOCKED_FLAGS = 4 + 64 + 128

/** Converts nested plain objects to a PDF dictionary. Every string becomes a PDF name. */
function buildDict(entries) {
  const dict = new Dict(null)
  for (const [key, value] of Object.entries(entries)) {
    if (typeof value === 'string') dict.set(key, Name.get(value))
    else dict.set(key, value.constructor === Object ? buildDict(value) : value)
  }
  return dict
}

const roundCoordinate = (value) => Math.round(value * 100) / 100

function convertToPagePoint({ directionX, directionY }, x, y) {
  return [
    roundCoordinate(x * directionX - y * directionY),
    roundCoordinate(x * directionY + y * directionX),
  ]
}

/** In the order of QuadPoints: top left, top right, bottom left, bottom right. */
function getCorners(box) {
  return [box.top, box.bottom].flatMap((y) =>
    [box.left, box.right].map((x) => convertToPagePoint(box, x, y)),
  )
}

function getBounds(boxes) {
  const corners = boxes.flatMap(getCorners)
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]))
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)]
}

function fillBox(box, color) {
  const [topLeft, topRight, bottomLeft, bottomRight] = getCorners(box).map((xy) => xy.join(' '))
  return `${color.join(' ')} rg ${topLeft} m ${topRight} l ${bottomRight} l ${bottomLeft} l f`
}

/** Returns one tag in the margin for each line with hits, like "7" or "7-9". */
function layOutTags(highlights, [x0, y0, x1, y1]) {
  const lines = []
  for (const { number, boxes } of highlights) {
    const [box] = boxes
    const line = lines.find((other) => Math.abs(other.box.bottom - box.bottom) < TAG.height / 2)
    if (line) line.numbers.push(number)
    else lines.push({ box, numbers: [number] })
  }

  return lines.map(({ box, numbers }) => {
    const text = numbers.length === 1 ? `${numbers[0]}` : `${numbers[0]}-${numbers.at(-1)}`
    const pageEdge =
      Math.min(x0 * box.directionX, x1 * box.directionX) +
      Math.min(y0 * box.directionY, y1 * box.directionY)
    const left = pageEdge + TAG.margin
    const right = left + text.length * TAG.digitWidth + 2 * TAG.padding
    return { ...box, text, left, right, top: box.bottom + TAG.height }
  })
}

function drawTag(tag) {
  const rotation = [tag.directionX, tag.directionY, -tag.directionY, tag.directionX].map(
    roundCoordinate,
  )
  const matrix = [
    ...rotation,
    ...convertToPagePoint(tag, tag.left + TAG.padding, tag.bottom + 2),
  ].join(' ')
  return `${fillBox(tag, TAG_COLOR)} 1 g BT /Tag ${TAG.fontSize} Tf ${matrix} Tm (${tag.text}) Tj ET`
}

/** Resolves to an incremental update that adds the `{ number, boxes }` in `highlightsByPage`. */
export async function writeHighlights(original, highlightsByPage, yieldIfDue) {
  const update = createUpdate(original)
  const resources = await update.addObject(
    buildDict({
      ExtGState: { Highlight: { BM: 'Multiply' } },
      Font: { Tag: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica-Bold' } },
    }),
  )

  async function addAnnotation(boxes, operators, entries) {
    const bounds = getBounds(boxes)
    const appearance = new StringStream(operators.join('\n'))
    appearance.dict = buildDict({
      Type: 'XObject',
      Subtype: 'Form',
      BBox: bounds,
      Resources: resources,
    })
    const AP = { N: await update.addObject(appearance) }
    return update.addObject(
      buildDict({ Type: 'Annot', Rect: bounds, F: PRINT_READ_ONLY_LOCKED_FLAGS, AP, ...entries }),
    )
  }

  for (const [pageNumber, highlights] of highlightsByPage) {
    const { pageDict, ref, view } = await original.document.getPage(pageNumber - 1)
    const boxes = highlights.flatMap((highlight) => highlight.boxes)
    const tags = layOutTags(highlights, view)
    const existingAnnotations = pageDict.get('Annots')
    const updatedPage = pageDict.clone()
    // The book's links come last, which keeps them on top and tappable.
    updatedPage.set('Annots', [
      await addAnnotation(
        boxes,
        ['/Highlight gs', ...boxes.map((box) => fillBox(box, HIGHLIGHT_COLOR))],
        {
          Subtype: 'Highlight',
          C: HIGHLIGHT_COLOR,
          QuadPoints: boxes.flatMap(getCorners).flat(),
        },
      ),
      await addAnnotation(tags, tags.map(drawTag), { Subtype: 'Stamp' }),
      ...(Array.isArray(existingAnnotations) ? existingAnnotations : []),
    ])
    await update.replaceObject(ref, updatedPage)
    await yieldIfDue()
  }
  return update.serializeUpdate()
}
