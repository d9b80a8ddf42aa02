import { init } from '@embedpdf/pdfium'
import { readFileSync } from 'node:fs'

// PDFium is Android's renderer. It shares no code with pdf.js, so it is an independent reference.

const WHITE = 0xffffffff
const RENDER_ANNOTATIONS_AS_RGBA = 0x11
const OUTPUT_BYTES = 1024

let apiPromise

function getBounds(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)]
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)]
}

const isYellow = (red, green, blue) => red > 200 && green > 170 && blue < 90

/** Opens one page. All bounds are `[left, top, right, bottom]` in pixels, at one pixel a point. */
export async function openPdfiumPage(bytes, pageNumber, password = '') {
  apiPromise ??= init({ wasmBinary: readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')) })
  const api = await apiPromise
  const { pdfium } = api
  api.PDFiumExt_Init()

  const output = pdfium.wasmExports.malloc(OUTPUT_BYTES)
  const input = pdfium.wasmExports.malloc(bytes.length)
  pdfium.HEAPU8.set(bytes, input)
  const document = api.FPDF_LoadMemDocument(input, bytes.length, password)
  if (!document) throw new Error(`FPDF_LoadMemDocument failed with ${api.FPDF_GetLastError()}`)
  const page = api.FPDF_LoadPage(document, pageNumber - 1)
  const width = Math.round(api.FPDF_GetPageWidthF(page))
  const height = Math.round(api.FPDF_GetPageHeightF(page))

  function convertToPixel(x, y) {
    api.FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, output, output + 4)
    return { x: pdfium.getValue(output, 'i32'), y: pdfium.getValue(output + 4, 'i32') }
  }

  function findTextBounds(pattern) {
    const textPage = api.FPDFText_LoadPage(page)
    const characters = Array.from({ length: api.FPDFText_CountChars(textPage) }, (_, index) =>
      String.fromCharCode(api.FPDFText_GetUnicode(textPage, index)),
    )
    const match = pattern.exec(characters.join(''))
    const corners = []
    for (let index = match.index; index < match.index + match[0].length; index++) {
      if (characters[index].trim() === '') continue
      api.FPDFText_GetCharBox(textPage, index, output, output + 8, output + 16, output + 24)
      const [left, right, bottom, top] = [0, 8, 16, 24].map((offset) =>
        pdfium.getValue(output + offset, 'double'),
      )
      corners.push(convertToPixel(left, top), convertToPixel(right, bottom))
    }
    return getBounds(corners)
  }

  function findHighlightBounds() {
    const bitmap = api.FPDFBitmap_Create(width, height, 1)
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE)
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_ANNOTATIONS_AS_RGBA)
    const pixels = pdfium.HEAPU8.subarray(api.FPDFBitmap_GetBuffer(bitmap))
    const points = []
    for (let index = 0; index < width * height; index++) {
      if (isYellow(pixels[index * 4], pixels[index * 4 + 1], pixels[index * 4 + 2])) {
        points.push({ x: index % width, y: Math.floor(index / width) })
      }
    }
    api.FPDFBitmap_Destroy(bitmap)
    return getBounds(points)
  }

  function countLinks() {
    let linkCount = 0
    pdfium.setValue(output, 0, 'i32')
    while (api.FPDFLink_Enumerate(page, output, output + 4)) linkCount++
    return linkCount
  }

  /** The largest distance in points between an edge of the highlights and that of the text. */
  function measureHighlightError(pattern) {
    const textBounds = findTextBounds(pattern)
    return Math.max(
      ...findHighlightBounds().map((edge, index) => Math.abs(edge - textBounds[index])),
    )
  }

  return { measureHighlightError, countLinks }
}
