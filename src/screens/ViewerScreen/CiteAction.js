import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, MenuDialog, NoteDialog, useAnnounce } from '../../components'
import { selectMatchesByStatus } from '../../redux'
import { joinPresent } from '../../text'

/** Starts a note that cites a rule, for the match that the book was opened from or any Active one. */
export const CiteAction = ({ rulebook: { title, version }, rule: { number }, matchId }) => {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const activeMatches = useSelector((state) => selectMatchesByStatus(state).Active)
  const [isChoosing, setIsChoosing] = useState(false)
  const [match, setMatch] = useState(null)
  if (activeMatches.length === 0) return null

  const obviousMatch =
    activeMatches.length === 1 ? activeMatches[0] : activeMatches.find(({ id }) => id === matchId)
  const citation = joinPresent([title, version, t('viewer.citedRule', { number })], ', ')

  return (
    <>
      <ActionButton
        icon="note-plus-outline"
        label={t('viewer.addToNotes')}
        onPress={() => (obviousMatch ? setMatch(obviousMatch) : setIsChoosing(true))}
      />
      {isChoosing && (
        <MenuDialog
          title={t('viewer.whichMatch')}
          items={activeMatches.map((active) => ({
            icon: 'play',
            title: active.name,
            onPress: () => setMatch(active),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {match && (
        <NoteDialog
          matchId={match.id}
          note={{ text: `${citation}: ` }}
          onSaved={() => announce(t('viewer.noteAdded', { name: match.name }))}
          onClose={() => setMatch(null)}
        />
      )}
    </>
  )
}
