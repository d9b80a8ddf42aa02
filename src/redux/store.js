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

export const rootReducer = combineSlices(
  matchesSlice,
  matchDaysSlice,
  teamMembersSlice,
  notesSlice,
  financeEntriesSlice,
  rulebooksSlice,
  settingsSlice,
  todaySlice,
)

// The engine takes and gives objects. With a timeout, a slow read would count as an empty one.
const PERSISTENCE = {
  key: 'root',
  blacklist: ['today'],
  serialize: false,
  deserialize: false,
  timeout: 0,
}

export function createStore(services, presetSettings) {
  const firstSettings = { ...DEFAULT_SETTINGS, ...presetSettings }
  let onRehydrated
  const extraArgument = {
    ...services,
    firstSettings,
    rehydrated: new Promise((resolve) => (onRehydrated = resolve)),
    flush: () => persistor.flush(),
  }

  const store = configureStore({
    reducer: persistReducer({ ...PERSISTENCE, storage: services.storage }, rootReducer),
    preloadedState: { settings: firstSettings },
    // The two development checks walk the whole state on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  })
  store.dispatch(readClock())
  const persistor = persistStore(store, null, onRehydrated)
  return { store, persistor }
}
