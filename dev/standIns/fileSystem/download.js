import { joinBytes } from './disk'

/** Like File.downloadFileAsync: no timeout, no size cap, and Android leaves a partial file. */
export async function downloadFile({ platform, url, destination, onProgress, signal }) {
  const response = await fetch(url, { signal, credentials: 'omit', cache: 'no-store' })
  if (!response.ok) {
    const prefix = platform === 'ios' ? 'response has status' : 'response has status:'
    throw new Error(`${prefix} ${response.status}`)
  }
  const totalBytes = Number(response.headers.get('content-length') ?? -1)
  const chunks = []
  let bytesWritten = 0
  try {
    const reader = response.body.getReader()
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      chunks.push(part.value)
      bytesWritten += part.value.length
      onProgress?.({ bytesWritten, totalBytes })
    }
  } catch (error) {
    if (platform === 'android') destination.write(joinBytes(chunks))
    throw error
  }
  destination.write(joinBytes(chunks))
  return destination
}
