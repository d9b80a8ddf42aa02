import { Refusal } from '../../season'
import { runTransfer } from './runTransfer'

const MAX_RESPONSE_MEGABYTES = 10
const MAX_RESPONSE_BYTES = MAX_RESPONSE_MEGABYTES * 2 ** 20

const createTooLargeError = () => new Refusal('sourceTooLarge', { limit: MAX_RESPONSE_MEGABYTES })

async function sendRequest(url, headers, { signal, abort }) {
  // Required on first use, to keep it out of the app's startup.
  const axios = require('axios')
  try {
    return await axios.get(url, {
      signal,
      headers,
      withCredentials: false,
      // For text, React Native decodes chunk by chunk, with another charset rule on each platform.
      responseType: 'arraybuffer',
      // The XMLHttpRequest adapter ignores `maxContentLength`.
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) abort(createTooLargeError())
      },
    })
  } catch (error) {
    const status = error.response?.status
    throw status >= 300 ? new Refusal('httpError', { status }) : new Refusal('sourceUnreachable')
  }
}

/** Sends one GET. Resolves to the body as `text`, and the `finalUrl` after any redirects. */
export async function fetchText({ requestHeaders }, url, cancelSignal) {
  const { data, request } = await runTransfer(
    { cancelSignal, timeoutCode: 'sourceTimedOut' },
    (transfer) => sendRequest(url, requestHeaders, transfer),
  )
  // Progress events may count compressed bytes.
  if (data.byteLength > MAX_RESPONSE_BYTES) throw createTooLargeError()
  return { text: new TextDecoder().decode(data), finalUrl: request.responseURL || url }
}
