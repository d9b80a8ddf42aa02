import fc from 'fast-check'
import { createFormats } from '../../src/i18n/formats'
import { readDate } from '../../src/season'
import { isCalendarDate } from '../../src/time'
import { dateWithin } from '../support/plannerArbitraries'

test.each([
  '2027-05-03',
  '2027/5/3',
  '03.05.2027',
  '3.5.27',
  ' 3. 5. 2027 ',
  '3,5,2027',
  'Mo., 03.05.2027',
  'Montag, 3. Mai 2027',
  '3 MAY 2027',
  '3rd May 2027',
  '03-May-27',
  'Mon, May 3, 2027',
])('%j is 3 May 2027 in every region', (text) => {
  for (const dayFirst of [true, false, undefined])
    expect(readDate(text, dayFirst)).toEqual({ value: '2027-05-03' })
})

test('slashes follow the region unless the numbers settle the order', () => {
  expect(readDate('03/05/2027', true).value).toBe('2027-05-03')
  expect(readDate('03/05/2027', false).value).toBe('2027-03-05')
  expect(readDate('13/05/2027').value).toBe('2027-05-13')
  expect(readDate('05/13/2027').value).toBe('2027-05-13')
})

test.each([
  ['', 'required'],
  ['30.02.2027', 'dateDoesNotExist'],
  ['29.2.2027', 'dateDoesNotExist'],
  ['5.13.2027', 'dateDoesNotExist'],
  ['3.5.', 'dateNeedsYear'],
  ['3. März', 'dateNeedsYear'],
  ['03/05/2027', 'dateAmbiguous'],
  ['3.5.0227', 'yearOutOfRange'],
  ['3.5.202', 'notADate'],
  ['3 Foo 2027', 'notADate'],
])('%j is refused as %s', (text, code) => {
  expect(readDate(text).problem.code).toBe(code)
})

test('whatever the app prints as a date, it reads back', () => {
  const region = fc.constantFrom(
    'DE',
    'AT',
    'CH',
    'GB',
    'US',
    'CA',
    'ZA',
    'SE',
    'DK',
    'NL',
    'CZ',
    null,
  )
  fc.assert(
    fc.property(
      dateWithin('2020-01-01', 5000),
      fc.constantFrom('en', 'de'),
      region,
      (date, language, regionCode) => {
        const formats = createFormats(language, regionCode)
        expect(readDate(formats.numericDate(date), formats.dayFirst).value).toBe(date)
        expect(readDate(formats.date(date), formats.dayFirst).value).toBe(date)
      },
    ),
    { numRuns: 400 },
  )
})

test('any text gives a real date or a problem', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9./ mai-]{0,12}$/), (text) => {
      const { value, problem } = readDate(text)
      expect(isCalendarDate(value)).toBe(!problem)
    }),
  )
})
