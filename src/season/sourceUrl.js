import { unreadable } from './problems'
import { textField } from './validation'

// A colon before a digit starts a port, as in localhost:8082.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i
// The URL parser also accepts host names that cannot exist, such as "club,example".
const VALID_HOSTNAME = /^([\p{L}\d._-]+|\[.+\])$/u
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/

export const urlField = textField(2000)

/** Resolves `reference` against `baseUrl`. Accepts only https, and http on loopback. */
export function resolveSourceUrl(reference, baseUrl) {
  const text = reference.trim().replace(/^webcals?:/i, 'https:')
  if (!text) return unreadable('required')
  if (!URL.canParse(text, baseUrl)) return unreadable('urlInvalid')

  const { protocol, hostname, username, password, href } = new URL(text, baseUrl)
  if (protocol !== 'https:' && protocol !== 'http:') return unreadable('urlInvalid')
  if (!VALID_HOSTNAME.test(hostname)) return unreadable('urlInvalid')
  if (protocol === 'http:' && !LOOPBACK_HOSTNAME.test(hostname)) return unreadable('urlNotSecure')
  // Credentials would be copied into every backup. An email address also parses as user@host.
  if (username || password) return unreadable('urlHasCredentials')
  const [urlWithoutFragment] = href.split('#')
  return { value: urlWithoutFragment }
}

/** Like `resolveSourceUrl` for user input, where a missing scheme means https. */
export function parseSourceUrl(input) {
  const text = input.trim()
  return resolveSourceUrl(!text || SCHEME.test(text) ? text : `https://${text}`)
}

/** The host that identifies a source. A leading "www." does not make it another source. */
export function getSourceHost(url) {
  return new URL(url).host.replace(/^www\./, '')
}
