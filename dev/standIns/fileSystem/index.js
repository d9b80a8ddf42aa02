import { CACHE, DOCUMENTS, NO_BYTES, openDisk, parentOf } from './disk'
import { downloadFile } from './download'
import { openForAppending } from './writeHandle'

const ROOMY_DISK_BYTES = 8e9

const joinUris = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/')

function openForReading(bytes) {
  return {
    offset: 0,
    size: bytes.length,
    readBytes(length) {
      if (this.offset === null) throw new Error('file handle is closed')
      const block = bytes.slice(this.offset, this.offset + length)
      this.offset += block.length
      return block
    },
    close() {
      this.offset = this.size = null
    },
  }
}

/** The part of expo-file-system that the app uses, and its `disk` for tests and the dev panel. */
export async function createFileSystem({ platform, shelf }) {
  const disk = await openDisk(shelf)

  class Entry {
    get name() {
      return this.uri.slice(parentOf(this.uri).length).replace('/', '')
    }
    get exists() {
      return disk.has(this.uri)
    }
    delete() {
      disk.remove(this.uri)
    }
  }

  class Directory extends Entry {
    constructor(...parts) {
      super()
      this.uri = `${joinUris(parts)}/`
    }
    create({ intermediates, idempotent } = {}) {
      if (this.exists && idempotent) return
      if (this.exists) throw new Error(`${this.uri} already exists`)
      if (intermediates)
        new Directory(parentOf(this.uri)).create({ intermediates, idempotent: true })
      disk.write(this.uri, NO_BYTES)
    }
    list() {
      disk.read(this.uri)
      return disk
        .below(this.uri)
        .filter((uri) => parentOf(uri) === this.uri)
        .map((uri) => (uri.endsWith('/') ? new Directory(uri) : new File(uri)))
    }
  }

  function freeTarget(file, destination, { overwrite } = {}) {
    const target = destination instanceof Directory ? new File(destination, file.name) : destination
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`)
    return target.uri
  }

  class File extends Entry {
    static downloadFileAsync = (url, destination, options) =>
      downloadFile({ platform, url, destination, ...options })

    constructor(...parts) {
      super()
      this.uri = joinUris(parts)
    }
    get size() {
      return this.exists ? disk.read(this.uri).length : 0
    }
    async bytes() {
      return disk.read(this.uri).slice()
    }
    async text() {
      return new TextDecoder('utf-8', { ignoreBOM: true }).decode(disk.read(this.uri))
    }
    open(mode) {
      return mode === 'wa' ? openForAppending(disk, this.uri) : openForReading(disk.read(this.uri))
    }
    write(content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
      disk.write(this.uri, new Uint8Array(bytes))
    }
    async copy(destination, options) {
      disk.write(freeTarget(this, destination, options), await disk.read(this.uri))
    }
    async move(destination, options) {
      const uri = await freeTarget(this, destination, options)
      disk.rename(this.uri, uri)
      this.uri = uri
    }
  }

  const Paths = {
    document: new Directory(DOCUMENTS),
    cache: new Directory(CACHE),
    get availableDiskSpace() {
      return disk.full ? 0 : ROOMY_DISK_BYTES
    },
  }

  return { File, Directory, Paths, disk }
}
