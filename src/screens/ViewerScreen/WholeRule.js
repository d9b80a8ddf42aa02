import { StyleSheet, Text as Span, View } from 'react-native'
import { Divider, useTheme } from 'react-native-paper'
import { BookWords, MarkedWords } from '../../components/bookWords'
import { GUTTER } from '../../theme'
import { RuleRow } from './RuleRow'

/** A rule between the one that leads into it and those under it. Rule numbers can be tapped. */
export const WholeRule = ({ rule: { parent, parts, children }, onOpen }) => {
  const { colors } = useTheme()

  function renderPart({ text, ruleKey, isMatch }, index) {
    if (isMatch && !ruleKey) return <MarkedWords key={index}>{text}</MarkedWords>
    if (!ruleKey) return text
    return (
      <Span
        key={index}
        role="link"
        onPress={() => onOpen(ruleKey)}
        style={[styles.reference, { color: colors.primary }]}
      >
        {isMatch ? <MarkedWords>{text}</MarkedWords> : text}
      </Span>
    )
  }

  return (
    <>
      {parent && <RuleRow rule={parent} onPress={() => onOpen(parent.key)} />}
      {parent && <Divider />}
      <View style={styles.words}>
        <BookWords large>{parts.map(renderPart)}</BookWords>
      </View>
      {children.map((child) => (
        <View key={child.key}>
          <Divider />
          <RuleRow large rule={child} onPress={() => onOpen(child.key)} />
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  reference: { fontWeight: '700', textDecorationLine: 'underline' },
})
