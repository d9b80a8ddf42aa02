const READ_ONLY_MODE = 'r'
const APPEND_MODE = 'wa'

/** Opens `file` for random access, so that no read loads the whole file. */
export function openByteSource(file) {
  const handle = file.open(READ_ONLY_MODE)
  return {
    size: handle.size,
    readBytes(offset, length) {
      handle.offset = offset
      return handle.readBytes(length)
    },
    close: () => handle.close(),
  }
}

/** On a full disk, a handle throws, whereas `file.write(bytes, { append: true })` crashes iOS. */
export function openAppendHandle(file) {
  return file.open(APPEND_MODE)
}

export function appendBytes(file, bytes) {
  const handle = openAppendHandle(file)
  try {
    handle.writeBytes(bytes)
  } finally {
    handle.close()
  }
}
