import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, Caption, IconAction } from '../../components'
import { Excerpt } from '../../components/bookWords'
import { joinPresent } from '../../text'
import { GUTTER, layout, RADIUS } from '../../theme'
import { CiteAction } from './CiteAction'
import { StarAction } from './StarAction'
import { WholeRule } from './WholeRule'

/** The current hit at reading size: in its sentence, in its whole rule, or folded away. */
export const HitCard = ({ rulebook, text, search, matchId, isWide }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { hit, view, origin, setView } = search

  const { sentence, section, rule } = useMemo(() => {
    const described = text.describe(hit)
    return { ...described, rule: described.rule && text.rule(described.rule.key, hit) }
  }, [text, hit])

  const page = t('viewer.page', { page: hit.page })
  const fold = { label: t('viewer.showPage'), onPress: () => setView('folded') }

  const actions = {
    folded: <ActionButton icon="text" label={t('viewer.showText')} onPress={() => setView(null)} />,
    sentence: (
      <>
        {rule && (
          <ActionButton
            icon="arrow-expand"
            label={t('viewer.wholeRule')}
            onPress={() => setView('rule')}
          />
        )}
        <IconAction icon="arrow-collapse-down" color={colors.primary} {...fold} />
      </>
    ),
    rule: rule && (
      <>
        <StarAction rulebook={rulebook} rule={rule} />
        <ActionButton icon="arrow-collapse-down" {...fold} />
      </>
    ),
  }

  return (
    <View style={[styles.space, isWide && styles.beside]}>
      <View
        role="region"
        aria-label={t('viewer.currentHit')}
        style={[
          styles.card,
          { backgroundColor: colors.raisedSurface, borderColor: colors.primary },
        ]}
      >
        <View style={styles.header}>
          <Caption
            role="heading"
            aria-level={2}
            variant="titleLarge"
            tone="primary"
            numberOfLines={2}
            style={[layout.fill, layout.figure]}
          >
            {rule?.number ?? page}
          </Caption>
          {actions[view]}
        </View>
        {view !== 'folded' && (
          <ScrollView
            key={`${hit.start} ${view}`}
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            {Boolean(section ?? rule) && (
              <Caption numberOfLines={2} style={layout.inset}>
                {joinPresent([rule && page, section])}
              </Caption>
            )}
            {view === 'rule' ? (
              <WholeRule rule={rule} onOpen={(key) => search.openRule(text.rule(key), rule)} />
            ) : (
              <View style={styles.sentence}>
                <Excerpt large excerpt={sentence} />
              </View>
            )}
          </ScrollView>
        )}
        {view === 'rule' && (
          <View style={[layout.wrap, styles.footer, { backgroundColor: colors.surfaceVariant }]}>
            {origin && (
              <ActionButton
                icon="arrow-u-left-top"
                label={t('viewer.backTo', { number: origin.number })}
                onPress={search.goBack}
              />
            )}
            <CiteAction rulebook={rulebook} rule={rule} matchId={matchId} />
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  space: { position: 'absolute', inset: 8, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  beside: { left: '48%' },
  card: {
    ...layout.column,
    maxHeight: '100%',
    borderWidth: 1.5,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 2 },
  scroller: { flexGrow: 0 },
  body: { paddingBottom: 4 },
  sentence: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  footer: { justifyContent: 'space-between', paddingHorizontal: 2 },
})
