export const DOCUMENTS = 'file:///app/documents/'
export const CACHE = 'file:///app/cache/'
export const NO_BYTES = new Uint8Array()

export const parentOf = (uri) => uri.replace(/[^/]+\/?$/, '')

export function joinBytes(chunks) {
  const joined = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0))
  let offset = 0
  for (const chunk of chunks) {
    joined.set(chunk, offset)
    offset += chunk.length
  }
  return joined
}

/** Bytes by address, where a folder's ends in a slash. Held in memory, because reads are synchronous. */
export async function openDisk(shelf) {
  const entries = new Map([
    [DOCUMENTS, NO_BYTES],
    [CACHE, NO_BYTES],
  ])
  for (const uri of await shelf.keys()) entries.set(uri, await shelf.get(uri))

  const below = (folder) =>
    folder.endsWith('/')
      ? [...entries.keys()].filter((uri) => uri !== folder && uri.startsWith(folder))
      : []

  function read(uri) {
    if (!entries.has(uri)) throw new Error(`${uri} does not exist`)
    return entries.get(uri)
  }

  function put(uri, bytes) {
    read(parentOf(uri))
    entries.set(uri, bytes)
    shelf.set(uri, bytes)
  }

  function remove(uri) {
    read(uri)
    for (const doomed of [uri, ...below(uri)]) {
      entries.delete(doomed)
      shelf.delete(doomed)
    }
  }

  const disk = {
    /** While set, a write stores half of its bytes and then fails. */
    full: false,
    has: (uri) => entries.has(uri),
    below,
    files: () => [...entries.keys()].filter((uri) => !uri.endsWith('/')),
    read,
    remove,
    write(uri, bytes) {
      put(uri, disk.full ? bytes.slice(0, bytes.length / 2) : bytes)
      if (disk.full && bytes.length)
        throw new Error('write failed: ENOSPC (No space left on device)')
    },
    rename(from, to) {
      put(to, read(from))
      remove(from)
    },
  }
  return disk
}
