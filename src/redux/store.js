import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'
import { DEFAULT_SETTINGS } from '../season'
import { financeEntriesSlice } from './FinanceEntriesSlice'
import { matchDaysSlice } from './MatchDaysSlice'
import { matchesSlice } from './MatchesSlice'
import { notesSlice } from './NotesSlice'
import { rulebooksSlice } from './RulebooksSlice'
import { settingsSlice } from './SettingsSlice'
import { teamMembersSlice } from './TeamMembersSlice'
import { readClock, todaySlice } from './TodaySlice'

const rootReducer = combineSlices(
  matchesSlice,
  matchDaysSlice,
  teamMembersSlice,
  notesSlice,
  financeEntriesSlice,
  rulebooksSlice,
  settingsSlice,
  todaySlice,
)

export function createStore(services, presetSettings) {
  const store = configureStore({
    reducer: persistReducer(
      { key: 'root', storage: services.storage, blacklist: ['today'], timeout: 0 },
      rootReducer,
    ),
    preloadedState: { settings: { ...DEFAULT_SETTINGS, ...presetSettings } },
    // The two development checks walk the whole state on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  })
  store.dispatch(readClock())
  return { store, persistor: persistStore(store) }
}
