import { createMatchRowsSlice } from './matchRows'

export const teamMembersSlice = createMatchRowsSlice('teamMembers')

export const { selectRows: selectTeamMembers } = teamMembersSlice.selectors
