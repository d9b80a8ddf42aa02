import { matchesSaved } from './actions'
import { createMatchRowsSlice } from './matchRows'

export const matchDaysSlice = createMatchRowsSlice('matchDays', (builder) =>
  builder.addCase(matchesSaved, (state, { payload }) => {
    for (const { match, days } of payload) state[match.id] = days
  }),
)

export const { selectRows: selectMatchDays } = matchDaysSlice.selectors
