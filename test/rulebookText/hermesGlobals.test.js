import { buildPdf } from '../../dev/samples/books'
import { createBookReader } from '../../src/services/bookReader'
import { readPdfFixture, storeBooks } from '../support/books'

// Node provides APIs that Hermes and Expo lack. They are removed here, before pdf.js is loaded.

const nodeCrypto = globalThis.crypto

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(encoding = 'utf-8', options = undefined) {
    if (encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${encoding}`)
    super(encoding, options)
  }
}

beforeAll(() => {
  const missingGlobals = [
    'crypto',
    'DOMMatrix',
    'structuredClone',
    'CompressionStream',
    'DecompressionStream',
    'WebAssembly',
  ]
  for (const name of missingGlobals) {
    Object.defineProperty(globalThis, name, { value: undefined, writable: true })
  }
  globalThis.TextDecoder = Utf8OnlyTextDecoder
  delete Promise.withResolvers
  delete Promise.try
  delete Math.sumPrecise
  delete Map.prototype.getOrInsertComputed
  delete ArrayBuffer.prototype.transferToFixedLength
})

async function openBookSession(bytes) {
  const { device } = await storeBooks({ book: bytes })
  const reader = createBookReader({
    ...device,
    getRandomValues: (array) => nodeCrypto.getRandomValues(array),
    newId: () => nodeCrypto.randomUUID(),
  })
  return reader.openBook('book')
}

test.each(['object-streams', 'owner-password-aes256', 'broken-xref'])(
  '%s is indexed',
  async (name) => {
    const book = await openBookSession(readPdfFixture(name))
    expect((await book.loadText()).findHits('Chronograph')).toHaveLength(9)
  },
)

test('an encrypted PDF is highlighted', async () => {
  const book = await openBookSession(readPdfFixture('owner-password-aes256'))
  const hits = (await book.loadText()).findHits('e')
  expect(await book.highlightHits(hits, 0)).toMatchObject({ hasFailed: false })
})

test('UTF-16 bookmark titles are decoded', async () => {
  const bookmarks = [
    { title: 'Ausrüstung', page: 1 },
    { title: 'Strafen – Übersicht', page: 2 },
  ]
  const book = await openBookSession(buildPdf(['Eins', 'Zwei'], { bookmarks }))
  expect((await book.loadText()).outline).toMatchObject(bookmarks)
})
