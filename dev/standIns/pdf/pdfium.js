import { init } from '@embedpdf/pdfium'
import wasmAddress from '@embedpdf/pdfium/pdfium.wasm'

const WHITE = 0xffffffff
const WITH_ANNOTATIONS = 0x01
const AS_RGBA = 0x10
const PASSWORD_ERROR = 4
const SCRATCH_BYTES = 4096

const starting = init({ locateFile: () => wasmAddress }).then((api) => {
  api.PDFiumExt_Init()
  return api
})

export async function openWithPdfium(bytes, password = '') {
  const api = await starting
  const { pdfium } = api
  const { malloc, free } = pdfium.wasmExports

  // One block holds room for what calls give back, and then the file.
  const scratch = malloc(SCRATCH_BYTES + bytes.length)
  pdfium.HEAPU8.set(bytes, scratch + SCRATCH_BYTES)
  const handle = api.FPDF_LoadMemDocument(scratch + SCRATCH_BYTES, bytes.length, password)
  if (!handle) {
    free(scratch)
    const isLocked = api.FPDF_GetLastError() === PASSWORD_ERROR
    throw new Error(isLocked ? 'Password required or incorrect password.' : 'Load pdf failed.')
  }

  const readPair = (type, size) => [0, size].map((at) => pdfium.getValue(scratch + at, type))

  function withPage(number, work) {
    const page = api.FPDF_LoadPage(handle, number - 1)
    try {
      return work(page)
    } finally {
      api.FPDF_ClosePage(page)
    }
  }

  function draw(page, width, height) {
    const bitmap = api.FPDFBitmap_Create(width, height, 1)
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE)
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA)
    const start = api.FPDFBitmap_GetBuffer(bitmap)
    const pixels = new Uint8ClampedArray(pdfium.HEAPU8.subarray(start, start + width * height * 4))
    api.FPDFBitmap_Destroy(bitmap)
    return new ImageData(pixels, width, height)
  }

  function findLink(page, { x, y, width, height }) {
    api.FPDF_DeviceToPage(page, 0, 0, width, height, 0, x, y, scratch, scratch + 8)
    const link = api.FPDFLink_GetLinkAtPoint(page, ...readPair('double', 8))
    if (!link) return {}
    const destination = api.FPDFLink_GetDest(handle, link)
    if (destination) return { page: api.FPDFDest_GetDestPageIndex(handle, destination) + 1 }
    const action = api.FPDFLink_GetAction(link)
    const hasUrl = api.FPDFAction_GetURIPath(handle, action, scratch, SCRATCH_BYTES) > 0
    return hasUrl ? { url: pdfium.UTF8ToString(scratch) } : {}
  }

  const pageCount = api.FPDF_GetPageCount(handle)

  return {
    pageCount,
    aspectRatios: Array.from({ length: pageCount }, (_, index) => {
      api.FPDF_GetPageSizeByIndexF(handle, index, scratch)
      const [width, height] = readPair('float', 4)
      return width / height
    }),
    draw: (number, width, height) => withPage(number, (page) => draw(page, width, height)),
    /** `{ url }`, `{ page }` or `{}`, for a point on a page drawn `width` by `height`. */
    linkAt: (number, point) => withPage(number, (page) => findLink(page, point)),
    close() {
      api.FPDF_CloseDocument(handle)
      free(scratch)
    },
  }
}
