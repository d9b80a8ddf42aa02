import { selectFinanceEntries, selectNotes, selectTeamMembers } from '../../redux'
import { FinanceList } from './FinanceList'
import { NoteList } from './NoteList'
import { TeamList } from './TeamList'

/** The three lists of a match: open in the Active panel, folded in every other status. */
export const MATCH_LISTS = [
  {
    titleKey: 'team.title',
    icon: 'account-group-outline',
    selectRows: selectTeamMembers,
    List: TeamList,
  },
  { titleKey: 'notes.title', icon: 'note-text-outline', selectRows: selectNotes, List: NoteList },
  {
    titleKey: 'finances.title',
    icon: 'wallet-outline',
    selectRows: selectFinanceEntries,
    List: FinanceList,
  },
]
