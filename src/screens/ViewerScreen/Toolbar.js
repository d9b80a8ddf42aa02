import { useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, IconAction } from '../../components'
import { readPageNumber } from '../../season/rulebookInput'
import { layout } from '../../theme'
import { nextZoom } from './pageControl'
import { PromptDialog } from './PromptDialog'

/** Page, zoom, and the previous and next hit, within reach of one thumb. */
export const Toolbar = ({ book, pages, canStep, onStep, onGoTo }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { page, zoom } = useSyncExternalStore(pages.subscribe, pages.getState)
  const [isAsking, setIsAsking] = useState(false)
  if (!book) return <View style={styles.bar} />

  const { pageCount } = book
  const zoomAction = (direction) => ({
    disabled: !nextZoom(zoom, direction),
    onPress: () => pages.stepZoom(direction),
  })
  const stepAction = (direction) => ({
    disabled: !canStep,
    color: colors.onPrimary,
    containerColor: canStep ? colors.primary : undefined,
    onPress: () => onStep(direction),
  })

  return (
    <View style={[layout.column, styles.bar]}>
      <View style={styles.page}>
        <ActionButton
          label={t('viewer.pageOf', { page, pageCount })}
          spokenLabel={t('viewer.goToPage')}
          onPress={() => setIsAsking(true)}
        />
      </View>
      <IconAction icon="magnify-minus-outline" label={t('viewer.zoomOut')} {...zoomAction(-1)} />
      <IconAction icon="magnify-plus-outline" label={t('viewer.zoomIn')} {...zoomAction(1)} />
      <View style={styles.steps}>
        <IconAction icon="chevron-up" label={t('viewer.previousHit')} {...stepAction(-1)} />
        <IconAction icon="chevron-down" label={t('viewer.nextHit')} {...stepAction(1)} />
      </View>
      {isAsking && (
        <PromptDialog
          title={t('viewer.goToPage')}
          label={t('viewer.pageNumber')}
          hint={t('viewer.pageHint', { page, pageCount })}
          inputMode="numeric"
          confirmLabel={t('viewer.go')}
          read={(typed) => readPageNumber(typed, pageCount)}
          onConfirm={(wanted) => {
            setIsAsking(false)
            onGoTo(wanted)
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  page: { flex: 1, alignItems: 'flex-start' },
  steps: { flexDirection: 'row', gap: 6, marginHorizontal: 4 },
})
