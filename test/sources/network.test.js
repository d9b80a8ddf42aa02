import { gzipSync } from 'node:zlib'
import { respondWith, respondWithPartialPdf } from '../../dev/server/handlers'
import { startStandInServer } from '../../dev/server/standInServer'
import { createStandInDevice } from '../../dev/standIns'
import { createServices } from '../../src/services'

const MEGABYTE = 2 ** 20

let server, device, network, controller

async function setUpNetwork(platform) {
  server = await startStandInServer()
  device = await createStandInDevice({ platform })
  network = createServices(device).network
  controller = new AbortController()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
}

afterEach(() => {
  jest.useRealTimers()
  server.close()
})

const expectRefusal = (promise, error) => expect(promise).rejects.toMatchObject({ problem: error })

describe('NetInfo', () => {
  beforeEach(() => setUpNetwork('ios'))

  test('is configured before its first use', async () => {
    await network.isOffline()
    expect(device.netInfo.hasSentReachabilityRequest).toBe(false)
  })

  test('sends a reachability request when it is used unconfigured', async () => {
    const { netInfo } = await createStandInDevice({ platform: 'ios' })
    await netInfo.refresh()
    expect(netInfo.hasSentReachabilityRequest).toBe(true)
  })
})

describe('fetching a source', () => {
  beforeEach(() => setUpNetwork('android'))

  function* returnText(text) {
    return text
  }

  const fetchFrom = (handler, parseBody = returnText) =>
    network.fetchSource(server.setRoute('/list', handler), parseBody, controller.signal)

  test('sends exactly one GET', async () => {
    await fetchFrom(respondWith('[]'))
    expect(server.requests).toMatchObject([{ method: 'GET', path: '/list' }])
  })

  test('decodes UTF-8 without its byte order mark', async () => {
    expect(await fetchFrom(respondWith('\uFEFF["Büchse"]'))).toBe('["Büchse"]')
  })

  test('sends nothing while offline', async () => {
    device.netInfo.setAirplaneMode(true)
    await expectRefusal(fetchFrom(respondWith('[]')), { code: 'offline' })
    expect(server.requests).toEqual([])
  })

  test('times out after 15 s in total, even while bytes arrive', async () => {
    function respondSlowly(response) {
      response.write('[')
      jest.advanceTimersByTime(14_000)
      response.write(' ', () => jest.advanceTimersByTime(1000))
    }
    await expectRefusal(fetchFrom(respondSlowly), { code: 'sourceTimedOut', seconds: 15 })
  })

  test('accepts a response 1 ms before the timeout', async () => {
    const text = await fetchFrom((response) => {
      jest.advanceTimersByTime(14_999)
      response.end('[]')
    })
    expect(text).toBe('[]')
  })

  test('accepts a response of exactly 10 MB', async () => {
    const text = await fetchFrom(respondWith(' '.repeat(10 * MEGABYTE)))
    expect(text.length).toBe(10 * MEGABYTE)
  })

  test.each([
    ['an HTTP error', respondWith('[]', { status: 404 }), { code: 'httpError', status: 404 }],
    ['a closed connection', (response) => response.destroy(), { code: 'sourceUnreachable' }],
    [
      'a truncated body',
      respondWithPartialPdf({ disconnect: true }),
      { code: 'sourceUnreachable' },
    ],
    ['an abort', () => controller.abort(), { code: 'transferCancelled' }],
    [
      'a Content-Length above 10 MB',
      respondWithPartialPdf({ contentLength: 10 * MEGABYTE + 1 }),
      { code: 'sourceTooLarge', limit: 10 },
    ],
    [
      'a body that decompresses to more than 10 MB',
      (response) =>
        response.setHeader('Content-Encoding', 'gzip').end(gzipSync(' '.repeat(11 * MEGABYTE))),
      { code: 'sourceTooLarge', limit: 10 },
    ],
  ])('rejects on %s', (_, handler, expectedError) =>
    expectRefusal(fetchFrom(handler), expectedError),
  )

  test('stops parsing on an abort', async () => {
    const parseNextRow = jest.fn()
    function* abortWhileParsing() {
      controller.abort()
      yield
      parseNextRow()
    }
    await expect(fetchFrom(respondWith('[]'), abortWhileParsing)).rejects.toThrow()
    expect(parseNextRow).not.toHaveBeenCalled()
  })
})

describe.each(['android', 'ios'])('a download on %s', (platform) => {
  let file

  beforeEach(async () => {
    await setUpNetwork(platform)
    file = new device.fileSystem.File(device.fileSystem.Paths.cache, 'book.pdf')
  })

  const downloadUrl = (url, onProgress = jest.fn()) =>
    network.downloadFile(url, file, { signal: controller.signal, onProgress })
  const downloadFrom = (handler, onProgress) =>
    downloadUrl(server.setRoute('/a.pdf', handler), onProgress)

  function downloadWithMock(downloadFileAsync) {
    device.fileSystem.File.downloadFileAsync = downloadFileAsync
    return downloadUrl(`${server.origin}/a.pdf`)
  }

  test('reports progress', async () => {
    const onProgress = jest.fn()
    await downloadFrom(respondWith('%PDF-1.7'), onProgress)
    expect(onProgress).toHaveBeenLastCalledWith({ bytesWritten: 8, totalBytes: 8 })
  })

  test('encodes the characters that java.net.URI rejects exactly once', async () => {
    server.setRoute('/a%20%5B1%5D%7C100%25.pdf?v%5B%5D=2', respondWith('%PDF-1.7'))
    await downloadUrl(`${server.origin}/a%20[1]|100%.pdf?v[]=2`)
    expect(await file.text()).toBe('%PDF-1.7')
  })

  test('sends nothing while offline', async () => {
    device.netInfo.setAirplaneMode(true)
    await expectRefusal(downloadFrom(respondWith('%PDF-1.7')), { code: 'offline' })
    expect(server.requests).toEqual([])
  })

  test.each([
    [{ code: 'httpError', status: 403 }, respondWith('', { status: 403 })],
    [{ code: 'downloadInterrupted' }, respondWithPartialPdf({ disconnect: true })],
    [
      { code: 'pdfTooLarge', limit: 100 },
      respondWithPartialPdf({ contentLength: 100 * MEGABYTE + 1 }),
    ],
  ])('rejects with %j', (expectedError, handler) =>
    expectRefusal(downloadFrom(handler), expectedError),
  )

  test('is stalled when no byte arrives for 15 s', async () => {
    const download = downloadFrom(respondWithPartialPdf(), () => jest.advanceTimersByTime(15_000))
    await expectRefusal(download, { code: 'downloadStalled' })
  })

  test('is stalled when the native HTTP client times out', async () => {
    const download = downloadWithMock(() =>
      Promise.reject(new Error('java.net.SocketTimeoutException')),
    )
    await expectRefusal(download, { code: 'downloadStalled' })
  })

  test('may take longer than 15 s while bytes arrive', async () => {
    let openResponse
    function sendFirstByte(response) {
      openResponse = response
      response.write('x')
    }
    function sendNextByteAfter10Seconds({ bytesWritten }) {
      jest.advanceTimersByTime(10_000)
      if (bytesWritten < 4) openResponse.write('x')
      else openResponse.end()
    }
    await downloadFrom(sendFirstByte, sendNextByteAfter10Seconds)
    expect(file.size).toBe(4)
  })

  test('deletes a file that the native side writes after a missed abort', async () => {
    let finishNativeDownload
    const download = downloadWithMock(() => {
      controller.abort()
      return new Promise((resolve) => (finishNativeDownload = resolve))
    })
    await expectRefusal(download, { code: 'transferCancelled' })

    file.write('%PDF-1.7')
    finishNativeDownload()
    await new Promise(setImmediate)
    expect(file.exists).toBe(false)
  })
})
