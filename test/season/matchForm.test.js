import { checkMatchForm } from '../../src/season'

const form = {
  name: 'Heide-Cup',
  matchType: 'Level2',
  location: '',
  startDate: '3.5.2027',
  endDate: '4.5.2027',
  status: 'Fix',
  roPoints: '2',
}
const check = (typed, currentStatus) => checkMatchForm({ ...form, ...typed }, { currentStatus })

test('typed values become a clean match', () => {
  expect(check({ name: ' Heide-Cup ', location: '  ', roPoints: '2,5' }).value).toMatchObject({
    name: 'Heide-Cup',
    location: null,
    startDate: '2027-05-03',
    endDate: '2027-05-04',
    roPoints: 2.5,
    abroad: false,
  })
})

test.each([
  { name: 'x'.repeat(120) },
  { name: '🎯'.repeat(120) },
  { endDate: '16.5.2027' },
  { roPoints: '0' },
  { roPoints: '99' },
  { status: 'Completed' },
])('a value at its limit is taken (%#)', (typed) => {
  expect(check(typed).problems).toBeUndefined()
})

test.each([
  ['name', 'required', '  '],
  ['name', 'tooLong', 'x'.repeat(121)],
  ['startDate', 'dateDoesNotExist', '30.2.2027'],
  ['endDate', 'endBeforeStart', '2.5.2027'],
  ['endDate', 'tooManyDays', '17.5.2027'],
  ['roPoints', 'pointsStep', '2.3'],
  ['roPoints', 'pointsOutOfRange', '100'],
  ['roPoints', 'pointsOutOfRange', '-1'],
  ['roPoints', 'required', ''],
  ['status', 'statusMove', 'Active'],
])('only %s is at fault, as %s', (field, code, text) => {
  expect(check({ [field]: text }).problems).toEqual({ [field]: expect.objectContaining({ code }) })
})

test('editing allows the moves of the stepper', () => {
  expect(check({ status: 'Active' }, 'Fix').value.status).toBe('Active')
  expect(check({ status: 'Completed' }, 'Fix').problems.status.code).toBe('statusMove')
})
