import { PDFDocument, rgb, StandardFonts } from 'pdf-lib'
import { PNG } from 'pngjs'

const FONT_SIZE = 20
const LEFT_MARGIN = 100
const FIRST_BASELINE = 760

// Fractions of the page. They exclude the hit numbers in the margin, and the card.
const TEXT_AREA = { left: 0.15, right: 0.9, bottom: 0.5 }

// A letter is 7 px wide on screen, so a highlight that is off by half a letter fails.
const MAX_HORIZONTAL_GAP_PX = 3
const MAX_VERTICAL_GAP_PX = 6

/** Builds a PDF in which only `word` is red, so that its position can be read from pixels. */
export async function buildPdfWithRedWord(word, pageTexts) {
  const pdf = await PDFDocument.create()
  const font = pdf.embedStandardFont(StandardFonts.Courier)
  for (const pageText of pageTexts) {
    const page = pdf.addPage()
    for (const [row, line] of pageText.split('\n').entries()) {
      for (const { 0: token, index: column } of line.matchAll(/\S+/g)) {
        page.drawText(token, {
          x: LEFT_MARGIN + column * font.widthOfTextAtSize(' ', FONT_SIZE),
          y: FIRST_BASELINE - row * 2 * FONT_SIZE,
          color: token.toLowerCase() === word ? rgb(1, 0, 0) : rgb(0, 0, 0),
          size: FONT_SIZE,
          font,
        })
      }
    }
  }
  return pdf.save()
}

const isRed = ([red, green, blue]) => red > 200 && green < 150 && blue < 150
const isYellow = ([red, green, blue]) => red > 200 && green > 170 && green - blue > 60

/** Returns a bounding box for each run of adjacent rows with a pixel that passes `hasColor`. */
function findBoxes({ width, height, data }, hasColor) {
  const boxes = []
  for (let y = 0; y < height * TEXT_AREA.bottom; y++) {
    for (let x = Math.round(width * TEXT_AREA.left); x < width * TEXT_AREA.right; x++) {
      const offset = (y * width + x) * 4
      if (!hasColor(data.subarray(offset, offset + 3))) continue
      const startsBox = boxes.length === 0 || y - boxes.at(-1).bottom > 2
      if (startsBox) boxes.push({ left: x, right: x, top: y })
      const box = boxes.at(-1)
      Object.assign(box, { left: Math.min(box.left, x), right: Math.max(box.right, x), bottom: y })
    }
  }
  return boxes
}

function coversWord(highlight, word) {
  const isWithin = (gap, maxGap) => gap >= -1 && gap <= maxGap
  return (
    isWithin(word.left - highlight.left, MAX_HORIZONTAL_GAP_PX) &&
    isWithin(highlight.right - word.right, MAX_HORIZONTAL_GAP_PX) &&
    isWithin(word.top - highlight.top, MAX_VERTICAL_GAP_PX) &&
    isWithin(highlight.bottom - word.bottom, MAX_VERTICAL_GAP_PX)
  )
}

/** Counts the red words on `canvas`, its highlights, and the highlights that cover a red word. */
export async function countHighlights(canvas) {
  const image = PNG.sync.read(await canvas.screenshot())
  const words = findBoxes(image, isRed)
  const highlights = findBoxes(image, isYellow)
  const aligned = highlights.filter((box) => words.some((word) => coversWord(box, word)))
  return {
    wordCount: words.length,
    highlightCount: highlights.length,
    alignedCount: aligned.length,
  }
}
