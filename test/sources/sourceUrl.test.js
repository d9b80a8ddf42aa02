import { checkSourceUrlForm } from '../../src/season/sourceSettings'
import { getSourceHost } from '../../src/season/sourceUrl'

test.each([
  ['  club.example/matches.json ', 'https://club.example/matches.json'],
  ['club.example:8443', 'https://club.example:8443/'],
  ['HTTPS://Club.Example/Termine 2027.ics#top', 'https://club.example/Termine%202027.ics'],
  ['webcal://club.example/a.ics', 'https://club.example/a.ics'],
  ['http://localhost:8787/matches', 'http://localhost:8787/matches'],
  ['http://127.0.0.1/matches', 'http://127.0.0.1/matches'],
  ['http://[::1]/matches', 'http://[::1]/matches'],
  [' ', null],
])('the input %j is saved as %s', (input, expectedUrl) => {
  expect(checkSourceUrlForm({ url: input })).toEqual({ value: { url: expectedUrl } })
})

test.each([
  ['http://club.example', 'urlNotSecure'],
  ['http://localhost.club.example', 'urlNotSecure'],
  ['http://127.0.0.1@club.example', 'urlNotSecure'],
  ['ftp://club.example/a', 'urlInvalid'],
  ['file:///matches.json', 'urlInvalid'],
  ['my club', 'urlInvalid'],
  ['club,example', 'urlInvalid'],
  ['https://', 'urlInvalid'],
  ['info@club.example', 'urlHasCredentials'],
])('the input %j is rejected with %s', (input, expectedCode) => {
  expect(checkSourceUrlForm({ url: input }).problems).toEqual({ url: { code: expectedCode } })
})

test('a URL of more than 2,000 characters is rejected', () => {
  const url = `club.example/${'a'.repeat(2000)}`
  expect(checkSourceUrlForm({ url }).problems).toEqual({ url: { code: 'tooLong', limit: 2000 } })
})

test('a leading www is not part of the source host', () => {
  expect(getSourceHost('https://www.club.example/a')).toBe('club.example')
})
