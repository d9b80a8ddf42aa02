import { renderReportHtml, serializeCsv } from '../formats'
import { Refusal } from '../season'

// All lengths are in points (1/72 inch).
const A4_SIZE = { width: 595, height: 842 }
const MARGIN = 42

// expo-print reads `margins` only on iOS. Android takes margins from the document's CSS, and
// prints at the system's font scale unless `textZoom` is set.
const PAGE_SETUP_BY_PLATFORM = {
  ios: {
    printOptions: { margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } },
  },
  android: {
    printOptions: { textZoom: 100 },
    pageCss: `@page {
      size: A4;
      margin: ${MARGIN}pt;
      @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif }
    }`,
  },
}

function throwShareFailure() {
  throw new Refusal('reportNotShared')
}

export function createReports({ platform, print, fileSystem }, { sharing }) {
  async function sharePdf(report) {
    const { printOptions, pageCss } = PAGE_SETUP_BY_PLATFORM[platform]
    const html = renderReportHtml(report, pageCss)
    const { uri } = await print.printToFileAsync({ html, ...A4_SIZE, ...printOptions })
    await sharing.shareFile(report.title, 'pdf', new fileSystem.File(uri))
  }

  async function shareCsv(sheet, region) {
    await sharing.shareText(sheet.title, 'csv', serializeCsv(sheet.rows, region))
  }

  return {
    sharePdf: (report) => sharePdf(report).catch(throwShareFailure),
    shareCsv: (sheet, region) => shareCsv(sheet, region).catch(throwShareFailure),
  }
}
