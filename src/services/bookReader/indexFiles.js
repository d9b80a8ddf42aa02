import { INDEX_VERSION } from '../../rulebookText'
import { deleteIfPresent, privateFolder } from '../folders'
import { appendBytes, openByteSource } from '../fileHandles'

const WRITE_BATCH_BYTES = 250_000

export async function getBookFiles(device, id) {
  const directory = await privateFolder(device, 'rulebooks')
  const getFile = (extension) => new device.fileSystem.File(directory, `${id}.${extension}`)
  return { pdf: getFile('pdf'), text: getFile('text'), positions: getFile('positions') }
}

export function deleteIndexFiles(files) {
  deleteIfPresent(files.text)
  deleteIfPresent(files.positions)
}

/** `pageOffsets` holds each page's byte offset in the positions file, then the file's size. */
function readStoredPositions(files, pageOffsets, page) {
  const source = openByteSource(files.positions)
  try {
    return source.readBytes(pageOffsets[page - 1], pageOffsets[page] - pageOffsets[page - 1])
  } finally {
    source.close()
  }
}

/** Resolves to null if the index is missing, truncated, or built for another file or version. */
export async function loadIndex(files) {
  try {
    const { version, pdfSize, pageOffsets, index } = JSON.parse(await files.text.text())
    const isValid =
      version === INDEX_VERSION &&
      pdfSize === files.pdf.size &&
      pageOffsets.at(-1) === files.positions.size
    if (!isValid) return null
    return { index, readPositions: (page) => readStoredPositions(files, pageOffsets, page) }
  } catch {
    return null
  }
}

/** Writes an index incrementally. With `isMemoryOnly`, or after a write error, it stays in memory. */
export function createIndexWriter(files, { isMemoryOnly }) {
  const pageOffsets = [0]
  let bufferedPages = []
  let writtenPageCount = 0
  let canWrite = !isMemoryOnly

  function tryWrite(writeFiles) {
    try {
      if (canWrite) writeFiles()
    } catch {
      canWrite = false
    }
  }

  const countBufferedBytes = () => pageOffsets.at(-1) - pageOffsets[writtenPageCount]

  function flushPositions() {
    const batch = new Uint8Array(countBufferedBytes())
    let offset = 0
    for (const positions of bufferedPages) {
      batch.set(positions, offset)
      offset += positions.length
    }
    if (writtenPageCount === 0) {
      deleteIndexFiles(files)
      files.positions.write('')
    }
    appendBytes(files.positions, batch)
    writtenPageCount += bufferedPages.length
    bufferedPages = []
  }

  function addPage(positions) {
    bufferedPages.push(positions)
    pageOffsets.push(pageOffsets.at(-1) + positions.length)
    if (countBufferedBytes() > WRITE_BATCH_BYTES) tryWrite(flushPositions)
  }

  function readPositions(page) {
    if (page > writtenPageCount) return bufferedPages[page - writtenPageCount - 1]
    return readStoredPositions(files, pageOffsets, page)
  }

  function finishIndex(index) {
    tryWrite(() => {
      flushPositions()
      const pdfSize = files.pdf.size
      files.text.write(JSON.stringify({ version: INDEX_VERSION, pdfSize, pageOffsets, index }))
    })
    return { index, readPositions }
  }

  return { addPage, finishIndex }
}
