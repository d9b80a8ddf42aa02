import { SAFETY_COPY_FOLDER } from '../backups/safetyCopies'
import { deleteIfPresent } from '../folders'

// On Android, libraries keep files of their own in the documents folder, so it is not emptied whole.
const OWN_FOLDERS = ['rulebooks', SAFETY_COPY_FOLDER]

function listOwnFiles({ fileSystem: { Directory, Paths } }) {
  return OWN_FOLDERS.flatMap((name) => {
    const folder = new Directory(Paths.document, name)
    return folder.exists
      ? folder.list().map((file) => ({ file, path: `${name}/${file.name}` }))
      : []
  })
}

export function listOwnPaths(device) {
  return listOwnFiles(device).map(({ path }) => path)
}

export function deleteOwnFiles(device, paths) {
  for (const { file, path } of listOwnFiles(device)) if (paths.includes(path)) file.delete()
}

export function emptyCache({ fileSystem: { Paths } }) {
  for (const entry of Paths.cache.list()) {
    try {
      deleteIfPresent(entry)
    } catch {
      // The system keeps entries here too, and may not let go of them.
    }
  }
}
