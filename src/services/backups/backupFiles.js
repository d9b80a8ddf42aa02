import { readBackup } from '../../formats/backupReader'
import { writeBackup } from '../../formats/backupWriter'
import { Refusal } from '../../season'
import { deleteIfPresent } from '../folders'
import { runInSlices } from '../runInSlices'

const BYTES_PER_DECODE = 256 * 1024

function* appendAll(file, pieces) {
  file.write('')
  for (const piece of pieces) yield file.write(piece, { append: true })
}

/** Leaves no file behind when it fails. */
export async function writeBackupFile(file, tables, moment, pace) {
  try {
    await runInSlices(appendAll(file, writeBackup(tables, moment.toISOString())), pace)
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
