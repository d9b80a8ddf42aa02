// A label is a rule number as printed: 10.5.1, 412., § 7, Sp 01.01 or Rule 12.

const PREFIX = '§|Art(?:ikel|icle|\\.)|[A-Z](?:[A-Z]{0,3}|[a-z][A-Z]?)'
export const NUMBER = '\\d{1,4}(?:\\.\\d{1,3}){0,7}[a-z]?'

const PRINTED_LABEL = new RegExp(
  `^((?:Rule|RULE|Regel|REGEL)\\s)?((?:(${PREFIX})[\\s.-]?)?(${NUMBER}))([.:]?)(?:\\s|$|(?=[A-ZÄÖÜ][a-zäöü]))`,
)
const QUERY_LABEL = new RegExp(
  `^(?:(?:rule|regel|nr|no|ziffer)\\.?\\s*)?((§|[a-z]*)[\\s.-]*(${NUMBER}))\\.?$`,
)

// Short words that can precede a number at the start of a line.
const NON_PREFIX_WORD = /^(Ab|Am|An|As|At|By|Ca|Gr|If|Im|In|Je|No|Nr|Of|On|Or|To|Um|Zu|DIN|EN|ISO)$/

function parseNumber(prefix, digits) {
  return {
    prefix: prefix.toLowerCase().replace(/^art.*/, 'art'),
    parts: digits.match(/\d+/g).map(Number),
    suffix: digits.replace(/[\d.]/g, ''),
  }
}

/** Parses the label at the start of `lineText`. Its `rest` is the text after the label. */
export function parseLabel(lineText) {
  const match = PRINTED_LABEL.exec(lineText)
  if (!match) return null
  const [labelText, keyword = '', number, prefix = '', digits, punctuation] = match
  if (NON_PREFIX_WORD.test(prefix)) return null
  return {
    ...parseNumber(prefix, digits),
    number: number.replace(/\s/, ' '),
    offset: keyword.length,
    hasKeyword: Boolean(keyword) || /^(§|Art)/.test(prefix),
    hasPeriod: punctuation === '.',
    rest: lineText.slice(labelText.length),
  }
}

/** Parses a `query` that consists only of a label, in any case and spacing. */
export function parseQueryLabel(query) {
  const match = QUERY_LABEL.exec(query.trim().toLowerCase())
  return match && { ...parseNumber(match[2], match[3]), number: match[1] }
}

/** Formats a label without prefix or leading zeros: "Sp 01.01" becomes "1.1". */
export function formatDigits({ parts, suffix }) {
  return parts.join('.') + suffix
}

export function isDescendant(label, ancestor) {
  return (
    label.prefix === ancestor.prefix &&
    label.parts.length > ancestor.parts.length &&
    ancestor.parts.every((part, level) => part === label.parts[level])
  )
}

/** Chapters and list items are numbered below 100. Paragraph numbers like 412 are not. */
export function isSmallNumber({ parts }) {
  return parts[0] < 100
}
