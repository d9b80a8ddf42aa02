import { openPdf } from '../../rulebookText'
import { Refusal } from '../../season'

const READ_ONLY_MODE = 'r'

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

export async function openPdfFile({ getRandomValues }, file, password) {
  if (!file.exists) throw new Refusal('pdfMissing')
  const source = openByteSource(file)
  const { pdf, errorCode } = await openPdf(source, { password, getRandomValues })
  if (pdf) return { ...pdf, close: source.close }
  source.close()
  throw new Refusal(errorCode)
}

export function isPasswordRequiredError(error) {
  return error.problem?.code === 'passwordNeeded'
}
