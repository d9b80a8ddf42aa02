import { SAMPLE_BOOKS } from '../samples/books'
import { respondAfterDelay, respondWith, respondWithJson, respondWithPartialPdf } from './handlers'
import { buildChangedMatches, buildSampleMatches } from './sampleMatches'

// Longer than the app's timeout.
const DELAY_MS = 20_000

const catalogue = [
  ...SAMPLE_BOOKS,
  { title: 'Sample that is not a PDF', fileName: 'not-a-pdf.pdf' },
  { title: 'Sample that breaks off', fileName: 'truncated.pdf' },
].map(({ title, discipline, version, fileName }) => ({
  title,
  discipline,
  version,
  url: `files/${fileName}`,
}))

const changedCatalogue = [{ ...catalogue[0], version: '2028' }, ...catalogue.slice(1)]

function buildHandlersByMode(list, changedList) {
  return {
    fixed: respondWithJson(list),
    changed: respondWithJson(changedList),
    empty: respondWithJson([]),
    malformed: respondWith(JSON.stringify(list).slice(0, 60), { contentType: 'application/json' }),
    failing: respondWith('Down for maintenance', { status: 503 }),
    delayed: respondAfterDelay(DELAY_MS, respondWithJson(list)),
  }
}

/** Handlers by path, and then by response mode. */
export const LIST_ROUTES = {
  '/matches': buildHandlersByMode(buildSampleMatches(), buildChangedMatches()),
  '/catalogue': buildHandlersByMode(catalogue, changedCatalogue),
}

const sampleBookRoutes = SAMPLE_BOOKS.map(({ fileName, build }) => [
  `/files/${fileName}`,
  async (response) => respondWith(await build(), { contentType: 'application/pdf' })(response),
])

/** Handlers by path. */
export const FILE_ROUTES = {
  ...Object.fromEntries(sampleBookRoutes),
  '/files/not-a-pdf.pdf': respondWith('<title>Please sign in</title>', {
    contentType: 'text/html',
  }),
  '/files/truncated.pdf': respondWithPartialPdf({ disconnect: true }),
}
