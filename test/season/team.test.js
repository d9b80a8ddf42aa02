import { listColleagues, suggestColleagues } from '../../src/season'

const colleagues = listColleagues([
  [
    { name: 'Katrin', function: 'RM' },
    { name: 'jörg', function: 'RO' },
  ],
  [
    { name: 'Jörg', function: 'CRO' },
    { name: 'Jonas', function: 'RO' },
  ],
])
const suggest = (typed, team = []) =>
  suggestColleagues(colleagues, typed, team).map((person) => `${person.name} ${person.function}`)

test('each person comes once, most frequent first, with their latest function', () => {
  expect(suggest('')).toEqual(['Jörg CRO', 'Katrin RM', 'Jonas RO'])
})

test('typing narrows the names, and those in the team are left out', () => {
  expect(suggest('joe')).toEqual(['Jörg CRO'])
  expect(suggest('jo', [{ name: 'JÖRG' }])).toEqual(['Jonas RO'])
})
