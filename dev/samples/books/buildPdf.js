// The package's ES build imports tslib in a way that fails under Metro.
import {
  drawImage,
  drawText,
  grayscale,
  PDFDocument,
  PDFHexString,
  PDFString,
  radians,
  StandardFonts,
} from 'pdf-lib/cjs'

const A4 = [595, 842]
const LEFT = 56
const TAB = 58
const COLUMN_WIDTH = 250
const TOP = 770
const LINE_HEIGHT = 14
const LINE_LENGTH = 82
const UPRIGHT = { rotate: radians(0), xSkew: radians(0), ySkew: radians(0) }

/** Breaks a long line at spaces. What follows a tab stays in its column. */
export function wrapLine(line) {
  const column = line.lastIndexOf('\t') + 1
  const breakAt = line.lastIndexOf(' ', column + LINE_LENGTH)
  if (line.length - column <= LINE_LENGTH || breakAt <= column) return [line]
  const tabs = line.replace(/[^\t]/g, '')
  return [line.slice(0, breakAt), ...wrapLine(tabs + line.slice(breakAt + 1))]
}

function drawString(page, text, { font, ...placement }) {
  page.node.setFontDictionary(page.doc.context.obj(font.name), font.ref)
  const style = { font: font.name, color: grayscale(0), ...UPRIGHT }
  page.pushOperators(...drawText(font.encodeText(text), { ...style, ...placement }))
}

function drawColumn(page, text, left, { regular, bold }) {
  for (const [row, line] of text.split('\n').flatMap(wrapLine).entries()) {
    const style = line.startsWith('# ') ? { font: bold, size: 13 } : { font: regular, size: 10 }
    const y = TOP - row * LINE_HEIGHT
    for (const [tabIndex, cell] of line.replace(/^# /, '').split('\t').entries()) {
      if (cell) drawString(page, cell, { x: left + tabIndex * TAB, y, ...style })
    }
  }
}

/** Grey stripes, stored uncompressed in `size` × `size` bytes. */
function drawStripes(page, size) {
  const { context } = page.doc
  const pixels = new Uint8Array(size * size).fill(255)
  for (let row = 0; row < size; row += 4) pixels.fill(225, row * size, (row + 1) * size)
  const image = context.stream(pixels, {
    Subtype: 'Image',
    Width: size,
    Height: size,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  })
  const name = page.node.newXObject('Picture', context.register(image))
  page.pushOperators(...drawImage(name, { x: LEFT, y: 70, width: 483, height: 710, ...UPRIGHT }))
}

function addBookmarks(pdf, bookmarks) {
  const { context } = pdf
  const root = context.nextRef()
  const refs = bookmarks.map(() => context.nextRef())
  bookmarks.forEach(({ title, page }, index) => {
    const entry = {
      Title: PDFHexString.fromText(title),
      Parent: root,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: page && [pdf.getPage(page - 1).ref, 'Fit'],
    }
    context.assign(refs[index], context.obj(entry))
  })
  context.assign(root, context.obj({ First: refs[0], Last: refs.at(-1), Count: refs.length }))
  pdf.catalog.set(context.obj('Outlines'), root)
}

/** Lays a link over the first line of its page. */
function addLink(pdf, { page, url }) {
  const link = pdf.context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [LEFT, TOP - 4, A4[0] - LEFT, TOP + LINE_HEIGHT],
    Border: [0, 0, 0],
    A: { S: 'URI', URI: PDFString.of(url) },
  })
  pdf.getPage(page - 1).node.addAnnot(pdf.context.register(link))
}

/**
 * Builds a PDF with one page for each of `pageTexts`. In a text, \t moves to the next tab stop,
 * \f starts a second column and "# " starts a heading. `header` and `footer` map a page number
 * to a line. `imageSize` is the width and height in pixels of a background image.
 */
export async function buildPdf(
  pageTexts,
  { header, footer, bookmarks, links = [], imageSize } = {},
) {
  const pdf = await PDFDocument.create({ updateMetadata: false })
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica)
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold)

  pageTexts.forEach((pageText, index) => {
    const page = pdf.addPage(A4)
    if (imageSize) drawStripes(page, imageSize)
    // Word processors also put both of these before the page's text.
    if (header) drawString(page, header(index + 1), { x: LEFT, y: 808, font: regular, size: 8 })
    if (footer) drawString(page, footer(index + 1), { x: LEFT, y: 32, font: regular, size: 8 })
    pageText.split('\f').forEach((text, columnIndex) => {
      drawColumn(page, text, LEFT + columnIndex * COLUMN_WIDTH, { regular, bold })
    })
  })
  if (bookmarks?.length) addBookmarks(pdf, bookmarks)
  links.forEach((link) => addLink(pdf, link))

  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity })
}

export function buildScan(pageCount = 2) {
  return buildPdf(Array(pageCount).fill(''), { imageSize: 160 })
}
