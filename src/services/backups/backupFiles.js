import { readBackup, writeBackup } from '../../formats'
import { Refusal } from '../../season'
import { openAppendHandle } from '../fileHandles'
import { deleteIfPresent } from '../folders'
import { runInSlices } from '../runInSlices'

const BYTES_PER_DECODE = 256 * 1024

async function writeThroughHandle(file, tables, exportedAt, sliceOptions) {
  file.write('')
  const handle = openAppendHandle(file)
  const encoder = new TextEncoder()
  const writeChunk = (text) => handle.writeBytes(encoder.encode(text))
  try {
    await runInSlices(writeBackup(tables, exportedAt.toISOString(), writeChunk), sliceOptions)
  } finally {
    handle.close()
  }
}

/** Deletes `file` when the write fails or is aborted. `sliceOptions` go to `runInSlices`. */
export async function writeBackupFile(file, tables, exportedAt, sliceOptions) {
  try {
    await writeThroughHandle(file, tables, exportedAt, sliceOptions)
  } catch {
    deleteIfPresent(file)
    throw new Refusal('backupNotWritten')
  }
}

function* readBytes(bytes, newId) {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  let text = ''
  for (let start = 0; start < bytes.length; start += BYTES_PER_DECODE) {
    try {
      text += decoder.decode(bytes.subarray(start, start + BYTES_PER_DECODE), { stream: true })
    } catch {
      throw new Refusal('backupNotText')
    }
    yield 0
  }
  return yield* readBackup(text, newId)
}

export async function readBackupFile(file, newId, pace) {
  const bytes = await file.bytes().catch(() => {
    throw new Refusal('backupUnreadable')
  })
  return runInSlices(readBytes(bytes, newId), pace)
}
