import { StyleSheet, Text as Span } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

/** A rulebook's own words. `large` is the size for reading at arm's length. */
export const BookWords = ({ large, ...text }) => (
  <Text variant="bodyLarge" style={large ? styles.large : styles.small} {...text} />
)

export const MarkedWords = (span) => {
  const { colors } = useTheme()
  const pen = { backgroundColor: colors.highlight, color: colors.onHighlight }
  return <Span style={[styles.marked, pen]} {...span} />
}

/** A hit among the words around it. */
export const Excerpt = ({ excerpt: { before, match, after }, ...words }) => (
  <BookWords {...words}>
    {before}
    <MarkedWords>{match}</MarkedWords>
    {after}
  </BookWords>
)

const styles = StyleSheet.create({
  large: { fontSize: 18, lineHeight: 26, letterSpacing: 0 },
  small: { fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  marked: { fontWeight: '500' },
})
