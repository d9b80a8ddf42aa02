import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { buildTables } from '../../dev/samples/buildTables'
import { tablesReplaced } from '../../src/redux'
import { financeEntriesSlice } from '../../src/redux/FinanceEntriesSlice'
import { matchDaysSlice } from '../../src/redux/MatchDaysSlice'
import { matchesSlice } from '../../src/redux/MatchesSlice'
import { notesSlice } from '../../src/redux/NotesSlice'
import { teamMembersSlice } from '../../src/redux/TeamMembersSlice'

/** A store of the match tables alone, without storage, and the ids of its matches. */
export function storeWithMatches(matches) {
  const extraArgument = {
    now: () => new Date('2027-05-03T10:00:00Z'),
    newId: () => crypto.randomUUID(),
  }
  const store = configureStore({
    reducer: combineSlices(
      matchesSlice,
      matchDaysSlice,
      teamMembersSlice,
      notesSlice,
      financeEntriesSlice,
    ),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  })
  const tables = buildTables({ matches })
  store.dispatch(tablesReplaced(tables))
  return {
    ...store,
    select: (selector, argument) => selector(store.getState(), argument),
    ids: tables.matches.map(({ id }) => id),
  }
}
