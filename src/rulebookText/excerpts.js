// An excerpt is `{ before, match, after }`: a hit's text and its context.

// Four characters before the period exclude most abbreviations.
const SENTENCE_END = /(?<=[\p{L})"“”]{4}|\d\)?)[.!?]\s(?=[\p{Lu}"„“(])|\n/gu

export function trimToSentence({ before, match, after }) {
  const text = before + match + after
  const matchEnd = before.length + match.length
  const boundaries = [...text.matchAll(SENTENCE_END)].map((end) => end.index + end[0].length)
  const start = boundaries.findLast((offset) => offset <= before.length) ?? 0
  const end = boundaries.find((offset) => offset >= matchEnd) ?? text.length
  return { before: before.slice(start), match, after: text.slice(matchEnd, end).trimEnd() }
}

/** Keeps whole words, up to `maxBefore` and `maxAfter` characters around the match. */
export function truncateExcerpt({ before, match, after }, { maxBefore, maxAfter }) {
  return {
    before:
      before.length > maxBefore ? `… ${before.slice(-maxBefore).replace(/^\S*\s/, '')}` : before,
    match,
    after: after.length > maxAfter ? `${after.slice(0, maxAfter).replace(/\s\S*$/, '')} …` : after,
  }
}
