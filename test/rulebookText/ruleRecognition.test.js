import { indexPages } from '../support/books'

const formatRules = (...numbers) =>
  numbers.map((number) => `${number}\tThe officer signs the sheet.`).join('\n\n')

const findRulePages = (text, number) =>
  text
    .findHits(number)
    .filter(({ isRule }) => isRule)
    .map(({ page }) => page)

const BODY = formatRules('1.1', '1.2', '1.3', '1.4', '1.5', '1.6', '2.1', '2.2', '2.3', '2.4')

test.each([
  [
    'contents with dot leaders',
    '1.1 Belts ........ 2\n1.2 Holsters ........ 2\n1.3 Timers ........ 2',
  ],
  ['contents with page numbers only', '1.1\tBelts\t\t2\n1.2\tHolsters\t\t2\n1.3\tTimers\t\t2'],
  ['contents without page numbers', '# Contents\n1.1 Belts\n1.2 Holsters\n1.3 Timers'],
  ['a change list', '# Changes\n\n1.2 Was reworded.\n\n1.3 Was added.\n\n1.4 Was moved.'],
  ['a reference in a foreword', 'Read this book with care, and begin with Rule\n1.2 Holsters.'],
])('an entry in %s is not a rule', async (_, firstPage) => {
  expect(findRulePages(await indexPages([firstPage, BODY]), '1.2')).toEqual([2])
})

test('the first rule is found directly below the table of contents', async () => {
  const text = await indexPages([`# Contents\n1.1 Belts\n1.2 Holsters\n1.3 Timers\n\n${BODY}`])
  expect(text.getRule('1.1').text).toBe('The officer signs the sheet.')
})

test("a chapter's overview of its sections is not a rule", async () => {
  const overview =
    '# Kapitel 1 Waffen\nEs gibt:\nName\n1.1\tPistole\n1.2\tRevolver\n1.3\tGewehr\n1.4\tFlinte'
  expect(findRulePages(await indexPages([overview, BODY]), '1.1')).toEqual([2])
})

test('a running header that names the current rule is not a rule', async () => {
  const pages = [BODY, 'It continues here.\nAnd here.', 'It goes on.\nIt ends here.']
  const text = await indexPages(pages, { header: () => '2.4 Score Sheets' })
  expect(findRulePages(text, '2.4')).toEqual([1])
})

test.each([
  ['a measurement', '1.1\tThe distance is:\n1.2 meters at least.', '1.2'],
  ['a list item', '1.1\tBring these:\n1. A belt.\n2. A holster.\n3. A timer.', '2'],
  ['a date', '1.1\tDie Saison beginnt.\n2. Januar ist der Stichtag.', '2'],
  ['a cited law', '1.1\tDas Gesetz gilt.\n§ 27 Abs. 3 WaffG bleibt unberührt.', '§ 27'],
])('%s at the start of a line is not a rule', async (_, firstRule, query) => {
  const text = await indexPages([`${firstRule}\n\n${formatRules('2.1', '2.2', '2.3')}`])
  expect(findRulePages(text, query)).toEqual([])
})

test.each([
  ['after a gap in the numbering', ['1.1', '1.2', '1.5', '1.6'], '1.5'],
  ['with a letter suffix', ['§ 1', '§ 2', '§ 2a', '§ 3'], '§ 2a'],
  ['in a second numbering scheme', ['101.', '102.', '103.', '8.1', '8.2', '8.3'], '102'],
  ['with a second prefix', ['A 1.01', 'A 1.02', 'A 1.03', 'K 1.01', 'K 1.02', 'K 1.03'], 'K 1.02'],
])('a rule %s is found', async (_, numbers, query) => {
  expect(findRulePages(await indexPages([formatRules(...numbers)]), query)).toEqual([1])
})

test('a rule ends at the next item of the enclosing list', async () => {
  const appendix =
    '19.\tThese parts are allowed.\n\n\t19.1\tSprings.\n\n\t19.2\tHammers.\n\n20.\tOptics are banned.'
  const text = await indexPages([BODY, appendix])
  expect(text.getRule('19.2').text).toBe('Hammers.')
})

test('a number too long to be stored as a star is not a rule', async () => {
  const text = await indexPages([formatRules(Array(41).fill('1').join('.'))])
  expect(text.hasRules).toBe(false)
})

describe('a book without numbered rules', () => {
  let text

  beforeAll(async () => {
    text = await indexPages([
      'Pack these:\n1. A belt.\n2. A holster.\n3. A timer.\nKeep your finger outside the guard.',
      'The club was founded in\n1975. It has grown since.\n150 members shoot each week.',
    ])
  })

  test('has no rules', () => {
    expect(text.hasRules).toBe(false)
  })

  test('describes a hit by its sentence alone', () => {
    expect(text.describeHit(text.findHits('finger')[0])).toMatchObject({
      sentence: { before: 'Keep your ', match: 'finger', after: ' outside the guard.' },
      rule: null,
      section: null,
    })
  })
})
