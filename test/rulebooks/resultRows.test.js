import { listResultRows, searchBooks } from '../../src/screens/SearchAllScreen/resultRows'
import { indexPages } from '../support/books'

let books

beforeAll(async () => {
  const rules = [1, 2, 3, 4, 5].map((number) => `1.1.${number}\tThe holster is checked.`)
  books = [
    { id: 'briefing', text: await indexPages(['For the holster, see 1.1.2 of the rules.']) },
    { id: 'rules', text: await indexPages(['# Holster rules', rules.join('\n\n')]) },
  ]
})

/** Returns the index of each hit row of the book "rules", and the kind of its other rows. */
function summarizeRows(expandedIds) {
  return listResultRows(searchBooks(books, 'holster'), expandedIds)
    .filter(({ book }) => book.id === 'rules')
    .map(({ kind, index }) => index ?? kind)
}

test('the book that defines a rule precedes one that cites it', () => {
  expect(searchBooks(books, '1.1.2').map(({ id }) => id)).toEqual(['rules', 'briefing'])
})

test('the preview of a book skips the hits before its first rule', () => {
  expect(summarizeRows([])).toEqual(['heading', 1, 2, 3, 'more'])
})

test('an expanded book lists all its hits', () => {
  expect(summarizeRows(['rules'])).toEqual(['heading', 0, 1, 2, 3, 4, 5])
})
