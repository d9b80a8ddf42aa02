import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { ActionButton, NoteDialog, RulebookButton, useAnnounce } from '../../components'
import { selectActiveOrNextMatch } from '../../redux'
import { GUTTER, RADIUS } from '../../theme'
import { NextMatchSummary } from './NextMatchSummary'

/** The card of the Active or next match. */
export const NextMatchCard = () => {
  const { t } = useTranslation()
  const { statusMarks } = useTheme()
  const announce = useAnnounce()
  const match = useSelector(selectActiveOrNextMatch)
  // Separate from `match`, which can change at midnight while the note dialog is open.
  const [noteMatchId, setNoteMatchId] = useState(null)

  return (
    <>
      {match && (
        <View
          role="region"
          aria-label={t('nextMatch.region')}
          style={[styles.card, { borderColor: statusMarks[match.status].color }]}
        >
          <NextMatchSummary match={match} />
          <Divider />
          <View style={styles.buttons}>
            <RulebookButton match={match} label={t('nextMatch.rulebook')} style={styles.button} />
            <ActionButton
              icon="note-plus-outline"
              label={t('nextMatch.newNote')}
              onPress={() => setNoteMatchId(match.id)}
              style={styles.button}
            />
          </View>
        </View>
      )}
      {noteMatchId && (
        <NoteDialog
          matchId={noteMatchId}
          onSaved={() => announce(t('nextMatch.noteSaved'))}
          onClose={() => setNoteMatchId(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginTop: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, borderRadius: 0, paddingHorizontal: 8 },
})
