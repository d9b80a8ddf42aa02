import { useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { ActionButton, IconAction } from '../../components'
import { parsePageNumber } from '../../season'
import { layout } from '../../theme'
import { findNextZoom } from './pdfController'
import { PromptDialog } from './PromptDialog'

/** Page, zoom, and the previous and next hit, within reach of one thumb. */
export const Toolbar = ({ pageCount, controller, hasHits, onStepHit, onGoToPage }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { page, zoom } = useSyncExternalStore(controller.subscribe, controller.getState)
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  if (!pageCount) return <View style={styles.bar} />

  const pageLabel = t('viewer.pageOf', { page, pageCount })
  const getZoomProps = (direction) => ({
    disabled: !findNextZoom(zoom, direction),
    onPress: () => controller.stepZoom(direction),
  })
  const getStepProps = (direction) => ({
    disabled: !hasHits,
    color: colors.onPrimary,
    containerColor: hasHits ? colors.primary : undefined,
    onPress: () => onStepHit(direction),
  })

  return (
    <View style={[layout.column, styles.bar]}>
      <View style={styles.page}>
        <ActionButton
          label={pageLabel}
          spokenLabel={t('viewer.goToPage')}
          accessibilityHint={pageLabel}
          onPress={() => setIsPromptOpen(true)}
        />
      </View>
      <IconAction icon="magnify-minus-outline" label={t('viewer.zoomOut')} {...getZoomProps(-1)} />
      <IconAction icon="magnify-plus-outline" label={t('viewer.zoomIn')} {...getZoomProps(1)} />
      <View style={styles.steps}>
        <IconAction icon="chevron-up" label={t('viewer.previousHit')} {...getStepProps(-1)} />
        <IconAction icon="chevron-down" label={t('viewer.nextHit')} {...getStepProps(1)} />
      </View>
      {isPromptOpen && (
        <PromptDialog
          title={t('viewer.goToPage')}
          label={t('viewer.pageNumber')}
          hint={t('viewer.pageHint', { page, pageCount })}
          inputMode="numeric"
          confirmLabel={t('viewer.go')}
          parseInput={(input) => parsePageNumber(input, pageCount)}
          onConfirm={(targetPage) => {
            setIsPromptOpen(false)
            onGoToPage(targetPage)
          }}
          onClose={() => setIsPromptOpen(false)}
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
