import fc from 'fast-check'
import { moveStatus, selectMatch } from '../../src/redux'
import { allowedStatuses, awaitsCompletion, STATUSES } from '../../src/season'
import { storeWithMatches } from '../support/plannerStore'

test.each([
  [undefined, 'Marker Pending Fix Completed'],
  ['Marker', 'Marker Pending'],
  ['Pending', 'Marker Pending Fix'],
  ['Fix', 'Marker Pending Fix Active'],
  ['Active', 'Marker Fix Active Completed'],
  ['Completed', 'Marker Completed'],
])('from %s a match may take %s', (current, allowed) => {
  expect(allowedStatuses(current).join(' ')).toBe(allowed)
})

test('any run of moves goes by single steps or to Marker, enters Active from Fix, and loses nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STATUSES), { size: 'medium' }), (targets) => {
      const {
        dispatch,
        getState,
        select,
        ids: [id],
      } = storeWithMatches([
        { team: [{ name: 'Jörg' }], log: [{ text: 'Rain' }], finances: [{ amount: 5 }] },
      ])
      const rows = { ...getState(), matches: null }
      for (const target of targets) {
        const before = select(selectMatch, id).status
        const isStep = Math.abs(STATUSES.indexOf(target) - STATUSES.indexOf(before)) === 1
        const allowed = target === 'Active' ? before === 'Fix' : isStep || target === 'Marker'
        dispatch(moveStatus(id, target))
        expect(select(selectMatch, id).status).toBe(allowed ? target : before)
      }
      expect({ ...getState(), matches: null }).toEqual(rows)
    }),
  )
})

test('Undo takes back a move that has no way back, but not after a later move', () => {
  const {
    dispatch,
    select,
    ids: [id],
  } = storeWithMatches([{ status: 'Active' }])
  const undo = dispatch(moveStatus(id, 'Completed'))
  undo()
  expect(select(selectMatch, id).status).toBe('Active')
  dispatch(moveStatus(id, 'Marker'))
  undo()
  expect(select(selectMatch, id).status).toBe('Marker')
})

test.each([
  ['Active', '2027-05-04', false],
  ['Active', '2027-05-05', true],
  ['Fix', '2027-05-05', false],
])(
  'a match that is %s and ends on 4 May awaits completion on %s: %s',
  (status, today, expected) => {
    expect(awaitsCompletion({ status, endDate: '2027-05-04' }, today)).toBe(expected)
  },
)
