import { buildPdf, wrapLine } from './buildPdf'
import { WORDINGS } from './wordings'

const LINES_PER_PAGE = 50
const RULES_PER_SECTION = 12
const PAGES_BEFORE_RULES = 2

const inTurn = (choices, turn) => choices[turn % choices.length]

/** The lists' lengths share no factor, so sentences repeat only after all combinations. */
function writeRule({ subjects, duties, conditions, reference }, chapter, count) {
  const turn = chapter * 101 + count * 3
  const sentences = [turn, turn + 1, turn + 2]
    .slice(0, 1 + (count % 3))
    .map((at) => [subjects, duties, conditions].map((list) => inTurn(list, at)).join(' '))
  if (count % 4 === 1) sentences.push(reference(`${(chapter % 3) + 1}.1.${(count % 7) + 1}`))
  return sentences.join(' ')
}

function writeChapter(words, chapter, pageCount) {
  const lines = [`# ${words.chapter(chapter, words.chapters[chapter - 1])}`, '']
  for (let count = 0; ; count++) {
    const section = Math.floor(count / RULES_PER_SECTION) + 1
    const rule = (count % RULES_PER_SECTION) + 1
    const heading = `# ${chapter}.${section}\t${inTurn(words.sections, chapter + section - 2)}`
    const more = [
      ...(rule === 1 ? [heading, ''] : []),
      ...wrapLine(`${chapter}.${section}.${rule}\t${writeRule(words, chapter, count)}`),
      '',
    ]
    if (lines.length + more.length > pageCount * LINES_PER_PAGE) break
    lines.push(...more)
  }
  return Array.from({ length: pageCount }, (_, page) =>
    lines.slice(page * LINES_PER_PAGE, (page + 1) * LINES_PER_PAGE).join('\n'),
  )
}

/** A cover, the contents, up to six chapters of rules from 1.1.1 on, and an appendix. */
export function buildRulebook({ language = 'en', pageCount = 24, imageSize } = {}) {
  const words = WORDINGS[language]
  const contents = [`# ${words.contents}`, '']
  const body = []
  const add = (title, pages) => {
    contents.push(`${title} ${'.'.repeat(40)} ${PAGES_BEFORE_RULES + body.length + 1}`)
    body.push(...pages)
  }

  const rulePages = pageCount - PAGES_BEFORE_RULES - 1
  words.chapters.slice(0, rulePages).forEach((name, index, { length }) => {
    const share = Math.ceil((rulePages - body.length) / (length - index))
    add(words.chapter(index + 1, name), writeChapter(words, index + 1, share))
  })
  add(words.appendix, [`# ${words.appendix}\n\n${words.warning}`])

  return buildPdf([`# ${words.title}\n\n${words.warning}`, contents.join('\n'), ...body], {
    footer: words.footer,
    imageSize,
  })
}

const sampleBook = (language, discipline, fileName) => ({
  title: WORDINGS[language].title,
  discipline,
  version: '2027',
  fileName,
  build: () => buildRulebook({ language }),
})

export const SAMPLE_BOOKS = [
  sampleBook('en', 'Handgun', 'sample-pistol-rules.pdf'),
  sampleBook('de', 'Kurzwaffe', 'muster-sportordnung.pdf'),
]
