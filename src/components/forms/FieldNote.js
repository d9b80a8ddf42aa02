import { StyleSheet } from 'react-native'
import { useProblemText } from '../../i18n'
import { Caption } from '../Caption'

/** The line under a field: its problem if it has one, or else its hint. */
export const FieldNote = ({ problem, hint }) => {
  const problemText = useProblemText()
  if (problem) {
    return (
      <Caption role="alert" tone="error" variant="bodySmall" style={styles.note}>
        {problemText(problem)}
      </Caption>
    )
  }
  return hint ? (
    <Caption variant="bodySmall" style={styles.note}>
      {hint}
    </Caption>
  ) : null
}

const styles = StyleSheet.create({
  note: { marginTop: 4, marginHorizontal: 4, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
})
