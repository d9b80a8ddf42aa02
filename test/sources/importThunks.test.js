import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { matchDaysSlice } from '../../src/redux/MatchDaysSlice'
import { matchesSlice, selectMatches } from '../../src/redux/MatchesSlice'
import { importMatches } from '../../src/redux/onlineImportThunks'
import { settingsSlice } from '../../src/redux/SettingsSlice'
import { readFixture, readMatchList } from '../support/sources'

const { matches: sourceMatches } = readMatchList(readFixture('feeds/plain.json'))

function createTestStore() {
  const extraArgument = { now: () => new Date(), newId: () => crypto.randomUUID() }
  return configureStore({
    reducer: combineSlices(matchesSlice, matchDaysSlice, settingsSlice),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument } }),
  })
}

test('several matches are imported in one action', () => {
  const store = createTestStore()
  const listener = jest.fn()
  store.subscribe(listener)
  expect(store.dispatch(importMatches(sourceMatches, 'club.example'))).toBe(2)
  expect(listener).toHaveBeenCalledTimes(1)
})

test.each([
  ['the same host', 2, 'club.example'],
  ['another host', 4, 'other.example'],
])('a second import from %s leaves %i matches', (_, expectedCount, secondHost) => {
  const store = createTestStore()
  store.dispatch(importMatches(sourceMatches, 'club.example'))
  store.dispatch(importMatches(sourceMatches, secondHost))
  expect(selectMatches(store.getState())).toHaveLength(expectedCount)
})
