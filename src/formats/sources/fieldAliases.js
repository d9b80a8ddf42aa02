import { searchSpellings } from '../../text'

// The keys that sources use for each field, in order of priority, as `normalizeKey` returns them.

const splitWords = (text) => text.split(/\s+/)

const NAME = 'name title titel bezeichnung'
const LINK = 'url link href uri'

export const MATCH_ALIASES = {
  externalId: splitWords('externalid id matchid eventid uid uuid kennung'),
  name: splitWords(`matchname eventname ${NAME} summary match event veranstaltung wettkampf`),
  matchType: splitWords('level matchlevel stufe matchtype matchtyp type typ art'),
  location: splitWords(`location venue ort austragungsort veranstaltungsort place schiessstand
    schiessanlage range city stadt`),
  startDate: splitWords(`startdate startdatum anfangsdatum datestart datefrom fromdate datumvon
    matchdate eventdate date datum dates termin zeitraum startsat starts start beginn begin from
    von dtstart`),
  endDate: splitWords(`enddate enddatum endedatum dateend dateto todate datumbis endsat ends end
    ende to until bis dtend`),
  discipline: splitWords('discipline disziplin disciplines disziplinen guntype'),
  url: splitWords(`${LINK} website webseite`),
  status: splitWords('status'),
}

export const CATALOGUE_ALIASES = {
  title: splitWords('title titel name bezeichnung rulebook regelwerk'),
  discipline: splitWords('discipline disziplin category kategorie sportart sport'),
  version: splitWords('version fassung edition ausgabe stand year jahr'),
  url: splitWords(`fileurl pdfurl downloadurl dateiurl downloadlink ${LINK} pdf download file datei
    adresse`),
}

export const CONTAINER_ALIASES = {
  /** The list inside a wrapper object. */
  list: splitWords(`matches events termine veranstaltungen wettkaempfe rulebooks regelwerke
    documents dokumente items results data daten`),
  /** The text of a field whose value is an object, as in `venue: { name }`. */
  text: splitWords(`${NAME} venue rendered date datetime value ${LINK} city ort`),
  error: splitWords('error errors fehler'),
}

/** "Start_Date", "start-date" and "startDate" all become "startdate". */
export function normalizeKey(key) {
  const [lowercaseKey] = searchSpellings(key)
  return lowercaseKey.replace(/[^\p{L}\p{N}]/gu, '')
}
