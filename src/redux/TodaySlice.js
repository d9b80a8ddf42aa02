import { createSlice } from '@reduxjs/toolkit'
import { localDateOf } from '../time'

/** The phone's date. It is never stored. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: null,
  reducers: { dateRead: (_, { payload }) => payload },
})

export const readClock =
  () =>
  (dispatch, _, { now }) =>
    dispatch(todaySlice.actions.dateRead(localDateOf(now())))

export const selectToday = (state) => state.today
