import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, Caption, IconAction } from '../../components'
import { Excerpt } from '../../components/bookWords'
import { joinPresent } from '../../text'
import { GUTTER, layout, RADIUS, TOUCH_SIZE } from '../../theme'
import { CiteAction } from './CiteAction'
import { StarAction } from './StarAction'
import { WholeRule } from './WholeRule'

/** The current hit at reading size: in its sentence, in its whole rule, or collapsed. */
export const HitCard = ({ rulebook, text, search, matchId, isLandscape }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { hit, cardMode, origin, setCardMode } = search

  const { sentence, section, rule } = useMemo(() => {
    const description = text.describeHit(hit)
    return { ...description, rule: description.rule && text.getRule(description.rule.key, hit) }
  }, [text, hit])

  const pageLabel = t('viewer.page', { page: hit.page })
  const showPageProps = {
    icon: 'arrow-collapse-down',
    label: t('viewer.showPage'),
    onPress: () => setCardMode('collapsed'),
  }

  const headerActions = {
    collapsed: (
      <ActionButton icon="text" label={t('viewer.showText')} onPress={() => setCardMode(null)} />
    ),
    sentence: (
      <>
        {rule && (
          <ActionButton
            icon="arrow-expand"
            label={t('viewer.wholeRule')}
            onPress={() => setCardMode('rule')}
          />
        )}
        <IconAction color={colors.primary} {...showPageProps} />
      </>
    ),
    rule: origin && (
      <ActionButton
        icon="arrow-u-left-top"
        label={t('viewer.backTo', { number: origin.number })}
        onPress={search.returnToOrigin}
        style={styles.backButton}
      />
    ),
  }

  return (
    <View style={[styles.overlay, isLandscape && styles.landscapeOverlay]}>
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
            {rule?.number ?? pageLabel}
          </Caption>
          {headerActions[cardMode]}
        </View>
        {cardMode !== 'collapsed' && (
          <ScrollView
            key={`${hit.start} ${cardMode}`}
            tabIndex={0}
            persistentScrollbar
            style={styles.scrollView}
            contentContainerStyle={styles.body}
          >
            {Boolean(section ?? rule) && (
              <Caption numberOfLines={2} style={layout.inset}>
                {joinPresent([rule && pageLabel, section])}
              </Caption>
            )}
            {cardMode === 'rule' ? (
              <WholeRule rule={rule} onOpen={(key) => search.openRule(text.getRule(key), rule)} />
            ) : (
              <View style={styles.sentence}>
                <Excerpt large excerpt={sentence} />
              </View>
            )}
          </ScrollView>
        )}
        {/* A long rule pushes the header out of the thumb's reach, so its actions are down here. */}
        {cardMode === 'rule' && (
          <View style={[styles.footer, { backgroundColor: colors.surfaceVariant }]}>
            <StarAction rulebook={rulebook} rule={rule} />
            <CiteAction rulebook={rulebook} rule={rule} matchId={matchId} />
            <ActionButton {...showPageProps} />
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 8,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  landscapeOverlay: { left: '42%' },
  card: {
    ...layout.column,
    maxHeight: '100%',
    borderWidth: 1.5,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  header: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 2,
  },
  backButton: { maxWidth: '60%' },
  scrollView: { flexGrow: 0 },
  body: { paddingBottom: 4 },
  sentence: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  footer: { ...layout.wrap, columnGap: 0, justifyContent: 'space-between', paddingHorizontal: 2 },
})
