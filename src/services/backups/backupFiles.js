import { readBackup } from '../../formats/backupReader'
import { writeBackup } from '../../formats/backupWriter'
import { Refusal } from '../../season'
import { deleteIfPresent } from '../folders'

const WAITING_USER_SLICE_MS = 60
const BYTES_PER_DECODE = 256 * 1024

/** Takes the steps of a generator, lets the screen work after every `sliceMs`, and gives its result. */
async function runInSlices(steps, { sliceMs = WAITING_USER_SLICE_MS, signal, onProgress } = {}) {
  let sliceStart = performance.now()
  for (;;) {
    if (signal?.aborted) throw new Error('Cancelled')
    const { done, value } = steps.next()
    if (done) return value
    if (performance.now() - sliceStart >= sliceMs) {
      onProgress?.(value)
      await new Promise((resume) => setTimeout(resume))
      sliceStart = performance.now()
    }
  }
}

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
