import { BaseStream, isName, Stream } from './pdfjs'

const BLOCK_BYTES = 16384
const MAX_CACHED_BLOCKS = 128

/** A pdf.js stream over a file. It reads only the byte ranges that the parser requests. */
class FileStream extends BaseStream {
  constructor(source, start, end, dict) {
    super()
    this.source = source
    this.start = start
    this.pos = start
    this.end = end
    this.dict = dict
    this.blockStart = -1
  }

  get length() {
    return this.end - this.start
  }

  get isEmpty() {
    return this.length === 0
  }

  getByte() {
    if (this.pos >= this.end) return -1
    const offset = this.pos % BLOCK_BYTES
    if (this.pos - offset !== this.blockStart) {
      this.blockStart = this.pos - offset
      this.block = this.source.readBlock(this.blockStart)
    }
    this.pos++
    return this.block[offset]
  }

  getBytes(length) {
    const bytes = this.getByteRange(this.pos, length ? this.pos + length : this.end)
    this.pos += bytes.length
    return bytes
  }

  getByteRange(begin, end) {
    const start = Math.max(begin, 0)
    const length = Math.min(end, this.end) - start
    return length > 0 ? this.source.readBytes(start, length) : new Uint8Array()
  }

  reset() {
    this.pos = this.start
  }

  moveStart() {
    this.start = this.pos
  }

  makeSubStream(start, length, dict = null) {
    const { size } = this.source
    const subStream = new FileStream(
      this.source,
      start,
      Math.min(start + length || size, size),
      dict,
    )
    // Stream data is loaded in a single call, except image data, which is never decoded.
    if (!dict || isName(dict.getRaw('Subtype'), 'Image')) return subStream
    return new Stream(subStream.getBytes(), 0, subStream.length, dict)
  }
}

export function createFileStream({ size, readBytes }) {
  const blocks = new Map()

  function readBlock(start) {
    if (!blocks.has(start)) {
      if (blocks.size === MAX_CACHED_BLOCKS) blocks.clear()
      blocks.set(start, readBytes(start, Math.min(BLOCK_BYTES, size - start)))
    }
    return blocks.get(start)
  }

  return new FileStream({ size, readBytes, readBlock }, 0, size, null)
}
