import { once } from 'node:events'
import { createServer } from 'node:http'
import { respondWith } from './handlers'
import { FILE_ROUTES, LIST_ROUTES } from './routes'
import { buildSourceSettings } from './urls'

const RESPONSE_MODES = Object.keys(LIST_ROUTES['/matches'])

const respondNotFound = respondWith('Not found', { status: 404 })

/**
 * Serves a match list and a rulebook catalogue on loopback. Port 0 selects a free port.
 * `POST /mode/<name>` or `setResponseMode` selects the response of both. `setRoute` overrides a path.
 */
export async function startStandInServer(port = 0) {
  const handlersByPath = { ...FILE_ROUTES }
  const requests = []
  let responseMode = 'fixed'

  function setResponseMode(mode) {
    responseMode = mode
  }

  const server = createServer(({ method, url: path, headers }, response) => {
    requests.push({ method, path, headers })
    // The browser preview has another origin.
    response.setHeader('Access-Control-Allow-Origin', '*')
    response.setHeader('Cache-Control', 'no-store')

    const requestedMode = RESPONSE_MODES.find((mode) => path === `/mode/${mode}`)
    if (method === 'POST' && requestedMode) {
      setResponseMode(requestedMode)
      response.end()
    } else {
      const handler = handlersByPath[path] ?? LIST_ROUTES[path]?.[responseMode] ?? respondNotFound
      handler(response)
    }
  })

  await once(server.listen(port, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`

  return {
    origin,
    settings: buildSourceSettings(origin),
    requests,
    setResponseMode,

    /** Returns the URL of `path`. */
    setRoute(path, handler) {
      handlersByPath[path] = handler
      return origin + path
    },

    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
