/** Orders by code unit: right for ISO dates, and far quicker than localeCompare. */
export function compareText(a, b) {
  return a < b ? -1 : Number(a > b)
}

export function joinPresent(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator)
}

/** "Süd" as both "sued" and "sud", so that either finds it. */
export function searchSpellings(text) {
  const letters = text.toLowerCase().normalize('NFKD').replaceAll('ß', 'ss')
  return [letters.replace(/([aou])\u0308/g, '$1e'), letters].map((spelling) =>
    spelling.replace(/[\u0300-\u036f]/g, ''),
  )
}

/** A test of whether some `searchSpellings` hold every word of the query. */
export function createSearch(query) {
  const words = query.split(/\s+/).filter(Boolean).map(searchSpellings)
  return ([withE, plain]) =>
    words.every((word) => withE.includes(word[0]) || plain.includes(word[1]))
}
