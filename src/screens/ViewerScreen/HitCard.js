import { useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, Caption, Excerpt, IconAction } from '../../components'
import { joinPresent } from '../../text'
import { GUTTER, layout, RADIUS, TOUCH_SIZE } from '../../theme'
import { StarAction } from './StarAction'
import { useRuleNote } from './useRuleNote'
import { WholeRule } from './WholeRule'

/** The current hit at reading size: in its sentence, in its whole rule, or collapsed. */
export const HitCard = ({ rulebook, text, search, matchId, isLandscape }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { hit, cardMode, origin, setCardMode } = search
  const scrollView = useRef(null)

  const { sentence, section, rule } = useMemo(() => {
    const description = text.describeHit(hit)
    return { ...description, rule: description.rule && text.getRule(description.rule.key, hit) }
  }, [text, hit])
  const { canAddNote, startNote, noteDialog } = useRuleNote({ rulebook, rule, matchId })

  const pageLabel = t('viewer.page', { page: hit.page })
  const showPageProps = {
    icon: 'file-document-outline',
    label: t('viewer.showPage'),
    onPress: () => setCardMode('collapsed'),
  }

  const ruleActions = cardMode === 'rule' && (
    <>
      <StarAction rulebook={rulebook} rule={rule} />
      {canAddNote && (
        <ActionButton icon="note-plus-outline" label={t('viewer.addToNotes')} onPress={startNote} />
      )}
      <ActionButton {...showPageProps} />
    </>
  )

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
    <View style={styles.overlay}>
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
          {isLandscape && ruleActions}
        </View>
        {cardMode !== 'collapsed' && (
          <ScrollView
            key={`${hit.start} ${cardMode}`}
            ref={scrollView}
            tabIndex={0}
            persistentScrollbar
            style={styles.scrollView}
            contentContainerStyle={styles.body}
          >
            {Boolean(section ?? rule) && (
              <Caption numberOfLines={cardMode === 'rule' ? 2 : 1} style={layout.inset}>
                {joinPresent([rule && pageLabel, section])}
              </Caption>
            )}
            {cardMode === 'rule' ? (
              <WholeRule
                rule={rule}
                onOpen={(key) => search.openRule(text.getRule(key), rule)}
                onHitLayout={({ nativeEvent }) =>
                  scrollView.current?.scrollTo({ y: nativeEvent.layout.y })
                }
              />
            ) : (
              <View style={styles.sentence}>
                <Excerpt large excerpt={sentence} />
              </View>
            )}
          </ScrollView>
        )}
        {/* A long rule pushes the header out of the thumb's reach, so its actions are down here. */}
        {ruleActions && !isLandscape && (
          <View style={[styles.footer, { backgroundColor: colors.surfaceVariant }]}>
            {ruleActions}
          </View>
        )}
      </View>
      {noteDialog}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: {
    ...layout.column,
    maxHeight: '100%',
    borderWidth: 1.5,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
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
