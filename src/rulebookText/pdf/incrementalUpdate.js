import {
  getTrailerDict,
  getXRefStreamTable,
  getXRefTable,
  isDict,
  Ref,
  RefSetCache,
  stringToBytes,
  writeObject,
} from './pdfjs'

/** Collects new and changed objects. `serializeUpdate` returns the bytes to append. */
export function createUpdate({ document, size, isIntact }) {
  const { xref } = document
  const objects = []
  let nextObjectNumber = Math.max(xref.entries.length, xref.trailer.get('Size') || 0)

  async function replaceObject(ref, value) {
    const chunks = []
    await writeObject(ref, value, chunks, xref)
    objects.push({ ref, data: chunks.join('') })
    return ref
  }

  async function serializeUpdate() {
    // PDF readers expect an update to use the same cross-reference format as the original.
    const usesStream = isIntact && isDict(xref.topDict, 'XRef')
    const xrefInfo = {
      rootRef: xref.trailer.getRaw('Root'),
      infoRef: xref.trailer.getRaw('Info'),
      encryptRef: xref.trailer.getRaw('Encrypt'),
      newRef: Ref.get(nextObjectNumber, 0),
      startXRef: document.startXRef,
    }
    const trailer = getTrailerDict(xrefInfo, new RefSetCache(), usesStream)
    trailer.setIfDefined('ID', xref.trailer.get('ID'))

    if (usesStream) objects.push({ ref: xrefInfo.newRef, data: '' })
    objects.sort((a, b) => a.ref.num - b.ref.num)
    const chunks = ['\n', ...objects.map(({ data }) => data)]
    // Offsets count from the %PDF header, which need not be the first byte.
    const firstOffset = size + 1 - document.stream.start
    const writeTable = usesStream ? getXRefStreamTable : getXRefTable
    await writeTable(xrefInfo, firstOffset, objects, trailer, chunks)
    return stringToBytes(chunks.join(''))
  }

  const addObject = (value) => replaceObject(Ref.get(nextObjectNumber++, 0), value)

  return { addObject, replaceObject, serializeUpdate }
}
