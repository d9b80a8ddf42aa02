const ROMAN_NUMERALS = { i: 1, ii: 2, iii: 3, iv: 4, v: 5 }
const NUMERAL = '0?([1-5]|iv|v|i{1,3})'

// "3", "iv", "L-III"
const BARE_LEVEL = new RegExp(`^(?:l|lv|ipsc)?[\\s._-]*${NUMERAL}(?:[.,]0+)?$`, 'i')
// "Level II", "Stufe 2", "L3". A lone L requires a digit, because "LV 4" is a Landesverband.
const LABELLED_LEVEL = new RegExp(
  `(?<![\\p{L}\\d])(?:(?:level|lvl|stufe)[\\s.:_-]*|l(?=\\d))${NUMERAL}(?![\\p{L}\\d])`,
  'iu',
)

function convertToMatchType(regexMatch) {
  if (!regexMatch) return 'Other'
  const numeral = regexMatch[1].toLowerCase()
  return `Level${ROMAN_NUMERALS[numeral] ?? numeral}`
}

/** The match type that a title such as "Maipokal Level II" names, or Other. */
export function findLevelInTitle(title) {
  return convertToMatchType(LABELLED_LEVEL.exec(title))
}

/** The match type in a dedicated field, where a bare numeral is enough, or Other. */
export function parseLevel(text) {
  return convertToMatchType(BARE_LEVEL.exec(text) ?? LABELLED_LEVEL.exec(text))
}
