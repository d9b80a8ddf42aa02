// English and German context words that classify an adjacent number.

const buildAlternation = (words) => `(?:${words.trim().split(/\s+/).join('|')})`
const buildSuffixPattern = (words) => new RegExp(`(?:^|[\\s(])${buildAlternation(words)}\\s*$`, 'i')
const buildPrefixPattern = (words) => new RegExp(`^\\s*${buildAlternation(words)}(?![\\wäöüß-])`)

const RULE_NOUNS = `rules? (?:sub)?sections? paragraphs? clauses? points? items? no\\. §§? regeln?
  nrn?\\. nummern? ziffern? ziff\\. punkte?n? pkt\\. abschnitte?n?`

const REFERENCE_WORDS = `see also per under in of to with by from cf\\. siehe auch s\\. vgl\\. gemäß gem\\.
  laut nach unter von bis bzw\\.`

export const ENDS_IN_RULE_NOUN = buildSuffixPattern(RULE_NOUNS)
export const ENDS_IN_REFERENCE_WORD = buildSuffixPattern(`${RULE_NOUNS} ${REFERENCE_WORDS}`)

export const STARTS_WITH_UNIT =
  buildPrefixPattern(`[%°"x×] [mck]?m k?g gr lbs? oz ft fps s sec min Sek Min
  (?:milli|centi)?met(?:er|re)s? inch(?:es)? feet yards? seconds? minutes? grains? grams? points times
  (?:Millim|Zentim|M)etern? Zoll Sekunden? Minuten? Gramm Joule Uhr Euro EUR`)

export const STARTS_WITH_MONTH = buildPrefixPattern(`Januar Februar März April Mai Juni Juli August
  September Oktober November Dezember`)

// As in "§ 15a Abs. 1 WaffG" and "§ 27 des Waffengesetzes".
const SUBSECTION = '(?:(?:Abs\\.|Absatz|Satz|Nr\\.|und|,)\\s*\\d+\\s*|\\(\\d+\\)\\s*|ff?\\.\\s*)'
const LAW_NAME =
  '(?:de[rs]\\s)?(?:[A-Z]\\w*[a-z][A-Z]+|[A-Z]{1,4}GB|\\S+(?:gesetz|[vV]erordnung)(?:es)?)\\b'

export const CITES_LAW = new RegExp(`^\\s*${SUBSECTION}*${LAW_NAME}`)
export const STARTS_WITH_SUBSECTION = /^(?:Abs\.|Absatz|Satz|Nr\.)\s*\d/

export const startsInLowerCase = (text) => /^[a-zäöüß]/.test(text)

// Testing only the end of a line keeps the unanchored patterns fast.
const LINE_END_LENGTH = 24
const SENTENCE_END = /([.:;!?]["“”)]*|[;,]\s(and|or|und|oder))$/
const MAX_TITLE_LENGTH = 100

export function endsInReferenceWord(text) {
  return ENDS_IN_REFERENCE_WORD.test(text.slice(-LINE_END_LENGTH))
}

/** Also true for the end of a list item, like "; and". */
export function endsSentence(text) {
  return SENTENCE_END.test(text.slice(-LINE_END_LENGTH)) && !endsInReferenceWord(text)
}

export function isTitleLike(text) {
  return (
    text.length <= MAX_TITLE_LENGTH &&
    /\p{L}{2}/u.test(text) &&
    !startsInLowerCase(text) &&
    !/[.,;!-]$/.test(text)
  )
}
