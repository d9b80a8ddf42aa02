import { createEntityAdapter, createSlice, original } from '@reduxjs/toolkit'
import { matchDeleted, matchesSaved, rulebookDeleted, tablesReplaced } from './actions'

const adapter = createEntityAdapter()

export const matchesSlice = createSlice({
  name: 'matches',
  initialState: adapter.getInitialState(),
  reducers: { matchChanged: adapter.updateOne },
  extraReducers: (builder) =>
    builder
      .addCase(matchesSaved, (state, { payload }) =>
        adapter.setMany(
          state,
          payload.map(({ match }) => match),
        ),
      )
      .addCase(matchDeleted, adapter.removeOne)
      .addCase(rulebookDeleted, (state, { payload: deletedId }) => {
        for (const { id, rulebookId } of Object.values(original(state).entities)) {
          if (rulebookId === deletedId) state.entities[id].rulebookId = null
        }
      })
      .addCase(tablesReplaced, (state, { payload }) => adapter.setAll(state, payload.matches)),
})

export const { matchChanged } = matchesSlice.actions

export const { selectAll: selectMatches, selectById: selectMatch } = adapter.getSelectors(
  (state) => state.matches,
)
