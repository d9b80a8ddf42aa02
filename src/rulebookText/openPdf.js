/**
 * Resolves to `{ pdf }` or `{ errorCode }` for a `source` of `{ size, readBytes(offset, length) }`.
 * pdf.js is required here, on first use, to keep it out of the app's start-up.
 */
export function openPdf(source, { password, getRandomValues }) {
  // Hermes has no `crypto`. pdf.js needs it to encrypt the highlights of an encrypted file.
  globalThis.crypto ??= { getRandomValues }
  const { parsePdf } = require('./pdf/parsePdf')
  return parsePdf(source, password)
}
