/** Taps `buttonName` and returns a new page with the document that it sends to be printed. */
export async function capturePrintedPage(app, page, buttonName) {
  await app.tap(buttonName)
  const html = await page.locator('#print-frame').getAttribute('srcdoc')
  const printedPage = await page.context().newPage()
  await printedPage.setContent(html)
  return printedPage
}

/** Prints `printedPage` to PDF and returns each page's `size` in points and its `text`. */
export async function printToPdfPages(printedPage) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs')
  const data = new Uint8Array(await printedPage.pdf({ preferCSSPageSize: true }))
  const pdf = await getDocument({ data }).promise

  const pages = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const pdfPage = await pdf.getPage(pageNumber)
    const { width, height } = pdfPage.getViewport({ scale: 1 })
    const { items } = await pdfPage.getTextContent()
    pages.push({
      size: `${Math.round(width)} x ${Math.round(height)}`,
      text: items.map(({ str }) => str).join(''),
    })
  }
  await pdf.destroy()
  return pages
}
