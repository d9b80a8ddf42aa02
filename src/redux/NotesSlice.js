import { createMatchRowsSlice } from './matchRows'

export const notesSlice = createMatchRowsSlice('notes')

export const { selectRows: selectNotes } = notesSlice.selectors
