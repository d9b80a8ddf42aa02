import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { MenuDialog, NoteDialog, useAnnounce } from '../../components'
import { selectMatchesByStatus } from '../../redux'
import { joinPresent } from '../../text'

/**
 * `startNote()` opens a note that cites `rule`, for the match `matchId` or another Active one.
 * The caller renders `noteDialog`.
 */
export function useRuleNote({ rulebook: { title, version }, rule, matchId }) {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const activeMatches = useSelector((state) => selectMatchesByStatus(state).Active)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [targetMatch, setTargetMatch] = useState(null)

  function startNote() {
    const match =
      activeMatches.length === 1 ? activeMatches[0] : activeMatches.find(({ id }) => id === matchId)
    if (match) setTargetMatch(match)
    else setIsMenuOpen(true)
  }

  function renderDialog() {
    if (isMenuOpen) {
      const items = activeMatches.map((match) => ({
        icon: 'play',
        title: match.name,
        onPress: () => setTargetMatch(match),
      }))
      return (
        <MenuDialog
          title={t('viewer.whichMatch')}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )
    }
    if (!targetMatch) return null
    const citation = joinPresent(
      [title, version, t('viewer.citedRule', { number: rule.number })],
      ', ',
    )
    return (
      <NoteDialog
        matchId={targetMatch.id}
        note={{ text: `${citation}: ` }}
        onSaved={() => announce(t('viewer.noteAdded', { name: targetMatch.name }))}
        onClose={() => setTargetMatch(null)}
      />
    )
  }

  return { canAddNote: activeMatches.length > 0, startNote, noteDialog: renderDialog() }
}
