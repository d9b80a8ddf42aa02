import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, TouchableRipple, useTheme } from 'react-native-paper'
import { GUTTER, layout } from '../theme'
import { BookWords, Excerpt } from './bookWords'
import { Caption } from './Caption'

/** A hit with its rule, section and page. With `hit.isRule` it shows the rule's text. */
export const HitRow = ({ text, hit, isCurrent, onPress }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { snippet, rule, section } = useMemo(() => text.describeHit(hit), [text, hit])
  const ruleText = hit.isRule && text.getRule(rule.key).text

  return (
    <>
      <TouchableRipple
        role="button"
        aria-current={isCurrent}
        onPress={onPress}
        style={isCurrent && { backgroundColor: colors.surfaceVariant }}
      >
        <View style={styles.row}>
          <View style={layout.row}>
            {rule && (
              <Caption
                variant={ruleText ? 'titleLarge' : 'titleSmall'}
                tone="primary"
                style={[layout.figure, styles.number]}
              >
                {rule.number}
              </Caption>
            )}
            <Caption numberOfLines={1} style={layout.fill}>
              {section}
            </Caption>
            <Caption variant="labelMedium">{t('viewer.page', { page: hit.page })}</Caption>
          </View>
          {ruleText ? (
            <BookWords large numberOfLines={10}>
              {ruleText}
            </BookWords>
          ) : (
            <Excerpt excerpt={snippet} numberOfLines={3} />
          )}
        </View>
      </TouchableRipple>
      <Divider />
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 4 },
  number: { maxWidth: '60%' },
})
