// Extraction removes control characters, so this one can delimit a hit while lines are joined.
const HIT_DELIMITER = '\u0001'

// After these words a line-end hyphen is a suspended one, as in "Kurz- und Langwaffen".
const CONJUNCTION = /^(und|oder|bzw|sowie|and|or)$/
const DOT_LEADER = / ?(\. ?){4,}/g
const MAX_WORD_LENGTH = 40

const removeDelimiters = (text) => text.replaceAll(HIT_DELIMITER, '')

/** Reflows printed lines into running text, without headers and footers. */
export function createPassageReader({ text, marginStarts, paragraphStarts }) {
  const marginStartSet = new Set(marginStarts)
  const paragraphStartSet = new Set(paragraphStarts)
  const findLineStart = (offset) => (offset ? text.lastIndexOf('\n', offset - 1) + 1 : 0)
  const findLineEnd = (offset) => text.indexOf('\n', offset)
  const isInMargin = (offset) => marginStartSet.has(findLineStart(offset))

  /** Tells "compe-titor" from "no-shoot" by how the book spells the word elsewhere. */
  function isSoftHyphenation(head, tail) {
    if (/^\p{Ll}/u.test(tail)) return !text.includes(`${head.slice(1)}-${tail}`)
    return tail !== '' && text.includes(head + tail)
  }

  function joinLines(first, second) {
    const head = /(\p{L}+)-$/u.exec(removeDelimiters(first.slice(-MAX_WORD_LENGTH)))?.[1]
    const [tail] = /^\p{L}*/u.exec(removeDelimiters(second))
    if (!head || CONJUNCTION.test(tail)) return `${first} ${second}`
    if (!isSoftHyphenation(head, tail)) return first + second
    const hyphenIndex = first.lastIndexOf('-')
    return first.slice(0, hyphenIndex) + first.slice(hyphenIndex + 1) + second
  }

  function sliceWithDelimiters(start, end, hit) {
    const hitOffsets = hit ? [hit.start, hit.end] : []
    const offsets = [start, ...hitOffsets.filter((offset) => offset >= start && offset <= end)]
    return offsets
      .map((offset, index) => text.slice(offset, offsets[index + 1] ?? end))
      .join(HIT_DELIMITER)
  }

  /** Returns the excerpt from `start` to `end`. Without a `hit`, all text is in `before`. */
  function readPassage(start, end, hit) {
    const readsMargin = isInMargin(hit?.start ?? start)
    const paragraphs = []
    let lastLineStart = start

    for (let offset = findLineStart(start); offset < end; offset = findLineEnd(offset) + 1) {
      if (marginStartSet.has(offset) !== readsMargin) continue
      const lineEnd = Math.min(findLineEnd(offset), end)
      const line = sliceWithDelimiters(Math.max(offset, start), lineEnd, hit)
      const startsParagraph = !paragraphs.length || readsMargin || paragraphStartSet.has(offset)
      paragraphs.push(startsParagraph ? line : joinLines(paragraphs.pop(), line))
      lastLineStart = offset
    }

    const passage = paragraphs
      .join('\n')
      .replace(DOT_LEADER, ' … ')
      .replace(/[ \t]+/g, ' ')
      .trim()
    const [before, match = '', after = ''] = passage.split(HIT_DELIMITER)
    return { before, match, after, lastLineStart }
  }

  return { readPassage, isInMargin }
}
