import { Refusal, resolveSourceUrl } from '../../season'
import { findDuplicates, hasEncodingError, normalizeText } from './rows'

const CHUNK_LENGTH = 8192

// Also matches inside a query, as in download.php?file=rules.pdf.
const PDF_EXTENSION = /\.pdf(?:$|[?&#;])/i
const GENERIC_LINK_WORDS =
  /download(en)?|herunterladen|öffnen|ansehen|\b(pdf|datei|file|link|hier|here|klicken|click|als|zum|open|view|[km]i?b)\b/gi
// Any other tag inside a link separates words.
const INLINE_TAGS = ['b', 'i', 'u', 'em', 'strong', 'wbr']
const NON_TEXT_TAGS = ['script', 'style']

function isPdfLink({ href = '', type }) {
  return href.trim() !== '' && (PDF_EXTENSION.test(href.trim()) || type === 'application/pdf')
}

/** Returns the `links` to PDFs, each `{ href, title, text }`, and the page's `baseHref`. */
function* findPdfLinks(html) {
  // Required on first use, to keep it out of the app's startup.
  const { Parser } = require('htmlparser2')
  const links = []
  let baseHref = ''
  let currentLink = null
  let isInNonTextTag = false

  const parser = new Parser({
    onopentag(tag, attributes) {
      isInNonTextTag = NON_TEXT_TAGS.includes(tag)
      if (tag === 'base' && !baseHref) baseHref = attributes.href ?? ''
      if (currentLink && !INLINE_TAGS.includes(tag)) currentLink.text += ' '
      if (tag !== 'a') return
      const { href, title } = attributes
      currentLink = isPdfLink(attributes) ? { href, title, text: '' } : null
      if (currentLink) links.push(currentLink)
    },
    ontext(text) {
      if (currentLink && !isInNonTextTag) currentLink.text += text
    },
    onclosetag(tag) {
      isInNonTextTag = false
      if (tag === 'a') currentLink = null
    },
  })
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH))
    yield
  }
  parser.end()
  return { links, baseHref }
}

function getFileName(url) {
  const [urlBeforeExtension] = url.split(PDF_EXTENSION)
  const segments = urlBeforeExtension.split(/[/=]|%2f/i).filter(Boolean)
  // Unlike decodeURIComponent, URLSearchParams does not throw on a stray percent sign.
  const fileName = new URLSearchParams(`name=${segments.at(-1) ?? ''}`).get('name')
  return fileName.replaceAll('_', ' ')
}

/** False for a label such as "PDF herunterladen (1,2 MB)", which fits any file. */
function isUsableTitle(label) {
  return /\p{L}/u.test(label.replace(GENERIC_LINK_WORDS, '')) && !hasEncodingError(label)
}

function buildTitle(url, linkTitle, duplicateTitles) {
  if (!linkTitle) return getFileName(url)
  return duplicateTitles.has(linkTitle) ? `${linkTitle} (${getFileName(url)})` : linkTitle
}

/** Parses the PDF links of a web page into catalogue rows, one per URL. */
export function* parseHtmlRows(html, pageUrl) {
  const { links, baseHref } = yield* findPdfLinks(html)
  if (links.length === 0) throw new Refusal('unreadableSource')

  const baseUrl = resolveSourceUrl(baseHref, pageUrl).value ?? pageUrl
  const titlesByUrl = new Map()
  for (const { href, text, title } of links) {
    // An invalid `href` is kept, so that validation of the row reports it.
    const url = resolveSourceUrl(href, baseUrl).value ?? href
    const linkTitle = [text, title].map(normalizeText).find(isUsableTitle)
    titlesByUrl.set(url, titlesByUrl.get(url) ?? linkTitle)
  }

  const duplicateTitles = findDuplicates(titlesByUrl.values())
  return Array.from(titlesByUrl, ([url, linkTitle], index) => ({
    position: index + 1,
    title: buildTitle(url, linkTitle, duplicateTitles),
    url,
  }))
}
