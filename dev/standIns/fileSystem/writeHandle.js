import { joinBytes } from './disk'

/**
 * Like the FileHandle of `file.open('wa')`. As on iOS, the file must exist. Chunks are joined at
 * `close()`, which keeps a long series of writes linear, as it is on a device.
 */
export function openForAppending(disk, uri) {
  const chunks = [disk.read(uri)]
  return {
    writeBytes(bytes) {
      // Throws ENOSPC and leaves a partial file.
      if (disk.full) disk.write(uri, joinBytes([...chunks, bytes]))
      chunks.push(bytes)
    },
    close() {
      if (disk.has(uri) && !disk.full) disk.write(uri, joinBytes(chunks))
    },
  }
}
