import { useTranslation } from 'react-i18next'
import { StyleSheet, Text as Span, View } from 'react-native'
import { Divider, useTheme } from 'react-native-paper'
import { BookWords, MarkedWords } from '../../components'
import { GUTTER } from '../../theme'
import { RuleRow } from './RuleRow'

/** Splits `parts` at line breaks. Returns one array of parts per paragraph. */
function splitParagraphs(parts) {
  const paragraphs = [[]]
  for (const part of parts) {
    const [firstLine, ...otherLines] = part.text.split('\n')
    paragraphs.at(-1).push({ ...part, text: firstLine })
    paragraphs.push(...otherLines.map((text) => [{ ...part, text }]))
  }
  return paragraphs
}

/**
 * A rule's text with its cross-references as links, then its child rules and its parent rule.
 * `onHitLayout` gets the layout event of the paragraph with the hit, unless that is the first.
 */
export const WholeRule = ({ rule: { section, parent, parts, children }, onOpen, onHitLayout }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const paragraphs = splitParagraphs(parts)
  const hitParagraph = paragraphs.find((paragraph) => paragraph.some(({ isMatch }) => isMatch))
  // A parent that is only a heading is already on the card as `section`.
  const showsParent = parent && !section?.endsWith(parent.text)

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
      {paragraphs.map((paragraph, index) => (
        <View
          key={index}
          style={styles.paragraph}
          onLayout={index > 0 && paragraph === hitParagraph ? onHitLayout : undefined}
        >
          <BookWords large>{paragraph.map(renderPart)}</BookWords>
        </View>
      ))}
      {children.map((child) => (
        <View key={child.key}>
          <Divider />
          <RuleRow large rule={child} onPress={() => onOpen(child.key)} />
        </View>
      ))}
      {showsParent && (
        <>
          <Divider />
          <RuleRow
            rule={parent}
            label={t('viewer.partOf', { number: parent.number })}
            onPress={() => onOpen(parent.key)}
          />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 8 },
  reference: { fontWeight: '700', textDecorationLine: 'underline' },
})
