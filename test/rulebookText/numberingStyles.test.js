import { buildPdf } from '../../dev/samples/books'
import { openBook } from '../support/books'

const CHAPTER_TITLES = ['Equipment', 'Officials', 'Scoring']
const RULE_TITLES = ['Belts', 'Holsters', 'Magazines', 'Targets', 'Timers', 'Appeals']

const padNumber = (number) => String(number).padStart(2, '0')

// Each style maps a chapter, a position in the chapter and a position in the book to a label.
const STYLES = {
  '10.5.1': ({ chapter, position }) => `${chapter}.1.${position}`,
  '4.2.': ({ chapter, position }) => `${chapter}.${position}.`,
  '412.': ({ chapter, position }) => `${chapter}${padNumber(position)}.`,
  '§ 7': ({ serial }) => `§ ${serial}`,
  'Art. 7': ({ serial }) => `Art. ${serial}`,
  'Rule 7': ({ serial }) => `Rule ${serial}`,
  '7.': ({ serial }) => `${serial}.`,
  'SC 2.04': ({ chapter, position }) => `SC ${chapter}.${padNumber(position)}`,
  'Sp 01.01': ({ chapter, position }) => `Sp ${padNumber(chapter)}.${padNumber(position)}`,
  'W 6.10': ({ chapter, position }) => `W ${chapter + 5}.${padNumber(position + 6)}`,
  'B.3': ({ chapter, position }) => `${'ABC'[chapter - 1]}.${position}`,
}

const formatHangingRule = ({ label, lines }) => `${label}\t${lines.join('\n\t')}\n`
const formatInlineRule = ({ label, lines }) => `${label} ${lines.join('\n')}`

const LAYOUTS = {
  'hanging numbers': { formatRule: formatHangingRule },
  'no indent and no spacing': { formatRule: formatInlineRule },
  'the number alone on its line': {
    formatRule: ({ label, lines }) => [label, ...lines].join('\n'),
  },
  'two columns': { formatRule: formatInlineRule, hasTwoColumns: true },
  'a restart in each part': { formatRule: formatHangingRule, restartsNumbering: true },
}

function createRules(formatLabel, restartsNumbering) {
  return CHAPTER_TITLES.flatMap((_, chapterIndex) =>
    RULE_TITLES.map((title, ruleIndex) => {
      const chapter = restartsNumbering ? 1 : chapterIndex + 1
      const position = ruleIndex + 1
      const label = formatLabel({
        chapter,
        position,
        serial: (chapter - 1) * RULE_TITLES.length + position,
      })
      return { label, citation: label.replace(/\.$/, ''), title, page: chapterIndex + 3 }
    }),
  )
}

/** Every rule has a line that starts with a reference to the next rule or to a distant one. */
function addBodyLines(rule, index, rules) {
  const { citation } = rules[(index + (index % 2 ? 1 : 8)) % rules.length]
  const lines = [
    `${rule.title} are checked each morning`,
    'by the officer, as described in',
    `${citation} and in the stage briefing.`,
  ]
  return { ...rule, lines }
}

/** A cover, a table of contents, one page for each chapter and an index, with a numbered footer. */
function buildBook(rules, { formatRule, hasTwoColumns, restartsNumbering }) {
  const leader = '.'.repeat(30)
  const contents = rules.map(({ label, title, page }) => `${label} ${title} ${leader} ${page}`)
  const subjectIndex = rules.map(({ citation, title }) => `${citation}\t${title}`)
  const chapters = CHAPTER_TITLES.map((title, index) => {
    const texts = rules.filter(({ page }) => page === index + 3).map(formatRule)
    const halves = [texts.slice(0, 3).join('\n'), texts.slice(3).join('\n')]
    const heading = `# ${restartsNumbering ? 'Part' : 'Chapter'} ${index + 1} ${title}`
    return `${heading}\n\n${halves.join(hasTwoColumns ? '\f\n\n' : '\n')}`
  })
  return buildPdf(
    [
      '# Club Rules',
      ['# Contents', ...contents].join('\n'),
      ...chapters,
      ['# Index', ...subjectIndex].join('\n'),
    ],
    { footer: (page) => `${rules[0].label} Edition of the Club Rules, page ${page}` },
  )
}

describe.each(Object.entries(STYLES))('numbering like %s', (_, formatLabel) => {
  describe.each(Object.entries(LAYOUTS))('with %s', (_, layout) => {
    const rules = createRules(formatLabel, layout.restartsNumbering).map(addBodyLines)
    let text

    beforeAll(async () => {
      text = (await openBook(buildBook(rules, layout))).text
    })

    test('each number leads to exactly its rules, with their page and full text', () => {
      for (const { citation } of rules) {
        const actual = text
          .findHits(citation)
          .filter(({ isRule }) => isRule)
          .map((hit) => [citation, hit.page, text.getRule(text.describeHit(hit).rule.key).text])
        const expected = rules
          .filter((rule) => rule.citation === citation)
          .map(({ page, lines }) => [citation, page, lines.join(' ')])
        expect(actual).toEqual(expected)
      }
    })

    test('the outline has each chapter at its page', () => {
      const chapters = text.outline.filter(({ title }) => /^(Chapter|Part)/.test(title))
      expect(chapters.map(({ page }) => page)).toEqual([3, 4, 5])
    })
  })
})
