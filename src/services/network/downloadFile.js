import { LARGEST_PDF_BYTES, LARGEST_PDF_MEGABYTES, Refusal } from '../../season'
import { deleteIfPresent } from '../folders'
import { runTransfer } from './runTransfer'

// The URL standard leaves these unencoded, but java.net.URI on Android rejects them.
const ILLEGAL_URI_CHARACTERS = /[[\]{}|\\^`]|%(?![\da-f]{2})/gi

function encodeIllegalCharacters(url) {
  const { origin, pathname, search } = new URL(url)
  return origin + (pathname + search).replace(ILLEGAL_URI_CHARACTERS, encodeURIComponent)
}

/** expo-file-system reports the cause of a failed download only in `error.message`. */
function convertDownloadError(error, { Paths }) {
  const [, status] = /response has status:? (\d{3})/.exec(error.message) ?? []
  if (status) return new Refusal('httpError', { status: Number(status) })
  // On Android, the 10 s read timeout of OkHttp expires before the timeout of `runTransfer`.
  if (/timeout|timed out/i.test(error.message)) return new Refusal('downloadStalled')
  // `rulebookFiles.stagePdf` reports a full disk, but only for an error that is not yet a Refusal.
  const mayBeDiskFull = Paths.availableDiskSpace < LARGEST_PDF_BYTES
  return mayBeDiskFull ? error : new Refusal('downloadInterrupted')
}

/** Downloads a PDF into `file`. The timeout restarts with every progress event. */
export function downloadFile({ platform, fileSystem }, url, file, { signal, onProgress }) {
  return runTransfer({ cancelSignal: signal, timeoutCode: 'downloadStalled' }, async (transfer) => {
    function handleProgress({ bytesWritten, totalBytes }) {
      if (transfer.signal.aborted) return
      if (Math.max(bytesWritten, totalBytes) > LARGEST_PDF_BYTES) {
        transfer.abort(new Refusal('pdfTooLarge', { limit: LARGEST_PDF_MEGABYTES }))
        return
      }
      transfer.restartTimeout()
      onProgress({ bytesWritten, totalBytes })
    }

    try {
      await fileSystem.File.downloadFileAsync(encodeIllegalCharacters(url), file, {
        signal: transfer.signal,
        onProgress: handleProgress,
        // iOS adds stored cookies unless the request has a Cookie header of its own.
        headers: platform === 'ios' ? { Cookie: '' } : {},
      })
    } catch (error) {
      throw convertDownloadError(error, fileSystem)
    } finally {
      // A download that missed the abort writes `file` after the caller has cleaned up.
      if (transfer.signal.aborted) deleteIfPresent(file)
    }
  })
}
