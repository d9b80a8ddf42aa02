import { openPdf } from '../../rulebookText'
import { Refusal } from '../../season'
import { openByteSource } from '../fileHandles'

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
