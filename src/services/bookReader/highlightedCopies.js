import { cacheFolder, deleteIfPresent } from '../folders'
import { appendBytes } from '../fileHandles'

const DIRECTORY_NAME = 'highlighted'

// The page view displays the previous copy until it has loaded the new one.
const MAX_COPY_COUNT = 2

export function deleteHighlightedCopies({ fileSystem: { Directory, Paths } }) {
  deleteIfPresent(new Directory(Paths.cache, DIRECTORY_NAME))
}

/** Manages the cached copies of `originalFile`, each with an incremental update appended. */
export function createHighlightedCopies(device, originalFile) {
  const copies = []

  /** Resolves to the new copy's URI, or to null if `isCurrent()` is false after copying. */
  async function addCopy(updateBytes, isCurrent) {
    const directory = cacheFolder(device, DIRECTORY_NAME)
    const copy = new device.fileSystem.File(directory, `${device.newId()}.pdf`)
    try {
      await originalFile.copy(copy)
      if (!isCurrent()) return null
      appendBytes(copy, updateBytes)
      copies.push(copy)
      if (copies.length > MAX_COPY_COUNT) deleteIfPresent(copies.shift())
      return copy.uri
    } finally {
      if (!copies.includes(copy)) deleteIfPresent(copy)
    }
  }

  function deleteCopies() {
    copies.splice(0).forEach(deleteIfPresent)
  }

  return { addCopy, deleteCopies }
}
