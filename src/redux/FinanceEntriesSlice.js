import { createMatchRowsSlice } from './matchRows'

export const financeEntriesSlice = createMatchRowsSlice('financeEntries')

export const { selectRows: selectFinanceEntries } = financeEntriesSlice.selectors
