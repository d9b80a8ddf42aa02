/** Composes accents and expands ligatures, but keeps characters like "²" that NFKC would change. */
export function normalizeUnicode(text) {
  return text.normalize('NFC').replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
}
