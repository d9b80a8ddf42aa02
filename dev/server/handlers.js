// A handler is a function that answers a Node ServerResponse.

export function respondWith(body, { contentType = 'text/plain', status = 200 } = {}) {
  const headers = { 'Content-Type': contentType, 'Content-Length': Buffer.byteLength(body) }
  return (response) => response.writeHead(status, headers).end(body)
}

export function respondWithJson(value) {
  return respondWith(JSON.stringify(value, null, 2), { contentType: 'application/json' })
}

/** Announces `contentLength` bytes and sends 400 KB. Then stalls, or closes if `disconnect`. */
export function respondWithPartialPdf({ contentLength = 2 ** 20, disconnect = false } = {}) {
  return (response) => {
    response.writeHead(200, { 'Content-Type': 'application/pdf', 'Content-Length': contentLength })
    response.write('%PDF-1.7\n'.padEnd(400 * 1024), () => {
      if (disconnect) response.destroy()
    })
  }
}

export function respondAfterDelay(delayMs, handler) {
  return (response) => {
    const timeoutId = setTimeout(handler, delayMs, response)
    response.on('close', () => clearTimeout(timeoutId))
  }
}
