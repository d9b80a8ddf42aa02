import fc from 'fast-check'
import { buildRulebook } from '../../dev/samples/books'
import { indexPages, openBook } from '../support/books'

const PAGES = [
  `# Chapter 1 Safety

# 1.1\tHandling

1.1.1\tA compe-
\ttitor obeys Rule 1.2.1 and Rule 9.9.9. The gap is 1.2 meters. A no-
\tshoot is white.

1.1.2\tThese are unsafe:

1.1.2.1\tDropping a firearm on a no-shoot.

1.1.2.2\tPointing the muzzle at`,
  `\tanother person.

# 1.2\tCommands

1.2.1\tThe officer speaks first. The finger stays outside. See Sections 1.1 and 1.2.`,
]

const getReferenceKeys = ({ parts }) => parts.map(({ ruleKey }) => ruleKey).filter(Boolean)

let text

beforeAll(async () => {
  text = await indexPages(PAGES, { footer: (page) => `Club Edition, page ${page}` })
})

test('a rule precedes its mentions, even those on earlier pages', () => {
  expect(text.findHits('1.2.1')).toMatchObject([
    { page: 2, isRule: true },
    { page: 1, isRule: false },
  ])
})

test.each(['1.2.1.', ' 1.2.1 ', 'Rule 1.2.1', 'regel 1.2.1', 'Nr. 1.2.1'])(
  'the query %j leads to rule 1.2.1',
  (query) => {
    expect(text.findHits(query)).toEqual(text.findRuleHits('1.2.1'))
  },
)

test.each(['Sp 01.02', 'sp01.02', 'SP 1.2', '01.02'])(
  'the query %j leads to Sp 01.02',
  async (query) => {
    const prefixed = await indexPages(['Sp 01.01\tEins.\n\nSp 01.02\tZwei.\n\nSp 01.03\tDrei.'])
    const [hit] = prefixed.findHits(query)
    expect(prefixed.describeHit(hit).rule.number).toBe('Sp 01.02')
  },
)

test('a hit names its rule and section', () => {
  expect(text.describeHit(text.findHits('finger')[0])).toMatchObject({
    rule: { number: '1.2.1' },
    section: '1.2 Commands',
  })
})

test('a hit is shown in its own sentence', () => {
  const { sentence } = text.describeHit(text.findHits('finger')[0])
  expect(sentence).toEqual({ before: 'The ', match: 'finger', after: ' stays outside.' })
})

test('a hit in a footer belongs to no rule', () => {
  const rules = text.findHits('Club Edition').map((hit) => text.describeHit(hit).rule)
  expect(rules).toEqual([null, null])
})

test('a rule continues over a page break, without the footer', () => {
  expect(text.getRule('1.1.2.2')).toMatchObject({
    text: 'Pointing the muzzle at another person.',
    page: 1,
    lastPage: 2,
  })
})

test('a word hyphenated at a line end is joined', () => {
  expect(text.getRule('1.1.1').text).toContain('A competitor obeys')
})

test('a compound keeps its hyphen at a line end', () => {
  expect(text.getRule('1.1.1').text).toContain('A no-shoot is white.')
})

test('a rule lists its children', () => {
  expect(text.getRule('1.1.2').children.map(({ key }) => key)).toEqual(['1.1.2.1', '1.1.2.2'])
})

test('a rule has the text of its parent', () => {
  expect(text.getRule('1.1.2.1').parent.text).toBe('These are unsafe:')
})

test('unknown numbers and measurements are not references', () => {
  expect(getReferenceKeys(text.getRule('1.1.1'))).toEqual(['1.2.1'])
})

test('each number in a list of references is a reference', () => {
  expect(getReferenceKeys(text.getRule('1.2.1'))).toEqual(['1.1', '1.2'])
})

test('a reference resolves within its own part if the numbering restarts', async () => {
  const rules = '1.1\tBelts are worn.\n\n1.2\tHolsters are closed.\n\n1.3\tSee Rule 1.1.'
  const parts = await indexPages([`# Part A Pistol\n\n${rules}`, `# Part B Rifle\n\n\n${rules}`])
  const keys = ['1.3', '1.3#2'].flatMap((key) => getReferenceKeys(parts.getRule(key)))
  expect(keys).toEqual(['1.1', '1.1#2'])
})

test('getRule returns null for an unknown key', () => {
  expect(text.getRule('9.9.9')).toBeNull()
})

describe('any hit in a generated book', () => {
  let book, anyHit

  beforeAll(async () => {
    book = (await openBook(buildRulebook({ language: 'de', pageCount: 9 }))).text
    const hits = ['e', 'schütze', '1', ','].flatMap((query) =>
      book.findHits(query).map((hit) => ({ query, hit })),
    )
    anyHit = fc.nat(hits.length - 1).map((index) => hits[index])
  })

  test('has the query as the match of its snippet', () => {
    fc.assert(
      fc.property(anyHit, ({ query, hit }) => {
        expect(book.describeHit(hit).snippet.match.toLowerCase()).toBe(query)
      }),
    )
  })

  test("leaves its rule's text unchanged when it is flagged in it", () => {
    fc.assert(
      fc.property(anyHit, ({ hit }) => {
        const { rule } = book.describeHit(hit)
        fc.pre(rule !== null)
        const partTexts = book.getRule(rule.key, hit).parts.map((part) => part.text)
        expect(partTexts.join('')).toBe(book.getRule(rule.key).text)
      }),
    )
  })
})
