import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { removeTeamMember, selectTeamMembers } from '../../redux'
import { joinPresent } from '../../text'
import { EditableList } from './EditableList'
import { TeamMemberDialog } from './TeamMemberDialog'

export const TeamList = ({ match }) => {
  const { t } = useTranslation()
  const team = useSelector((state) => selectTeamMembers(state, match.id))

  return (
    <EditableList
      items={team.map((row) => ({
        row,
        title: row.name,
        description: joinPresent([t(`functions.${row.function}`), row.note]),
      }))}
      addLabel={t('team.add')}
      deletedText={t('team.deleted')}
      remove={removeTeamMember}
      renderEditor={(member, close) => (
        <TeamMemberDialog matchId={match.id} team={team} member={member} onClose={close} />
      )}
    />
  )
}
