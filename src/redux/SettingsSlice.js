import { createSlice } from '@reduxjs/toolkit'
import { DEFAULT_SETTINGS } from '../season'
import { tablesReplaced } from './actions'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsChanged: (state, { payload }) => Object.assign(state, payload) },
  extraReducers: (builder) => builder.addCase(tablesReplaced, (_, { payload }) => payload.settings),
})

export const { settingsChanged } = settingsSlice.actions

export const selectSettings = (state) => state.settings
