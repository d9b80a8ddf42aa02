import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit'
import { rulebookDeleted, tablesReplaced } from './actions'

const adapter = createEntityAdapter()

export const rulebooksSlice = createSlice({
  name: 'rulebooks',
  initialState: adapter.getInitialState(),
  reducers: {
    rulebookAdded: adapter.addOne,
    rulebookChanged: adapter.updateOne,
    starToggled(state, { payload: { id, ruleKey } }) {
      const { starredRules } = state.entities[id]
      state.entities[id].starredRules = starredRules.includes(ruleKey)
        ? starredRules.filter((key) => key !== ruleKey)
        : [...starredRules, ruleKey]
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(rulebookDeleted, adapter.removeOne)
      .addCase(tablesReplaced, (state, { payload }) => adapter.setAll(state, payload.rulebooks)),
})

export const { rulebookAdded, rulebookChanged, starToggled } = rulebooksSlice.actions

export const { selectAll: selectRulebooks, selectById: selectRulebook } = adapter.getSelectors(
  (state) => state.rulebooks,
)

export const selectRulebooksByTitle = createSelector([selectRulebooks], (rulebooks) =>
  [...rulebooks].sort((a, b) => a.title.localeCompare(b.title)),
)
