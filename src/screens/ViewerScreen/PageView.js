import { useRef, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'
import { ActionButton, EmptyState, useServices } from '../../components'
import { layout } from '../../theme'
import { LinkDialog } from './LinkDialog'
import { MAX_ZOOM } from './pdfController'

const FIT_WIDTH = 0

export const PageView = ({ book, password, controller, onTap }) => {
  const { t } = useTranslation()
  const { Pdf } = useServices()
  const { colors } = useTheme()
  const { subscribe, getState } = controller
  const load = useSyncExternalStore(subscribe, () => getState().load)
  const hasFailed = useSyncExternalStore(subscribe, () => getState().hasFailed)
  const [linkUrl, setLinkUrl] = useState(null)
  const width = useRef(null)
  const widthAtLoad = useRef(null)

  // After a rotation, iOS jumps to the page that was last set, not the one scrolled to.
  function handleLayout({ nativeEvent }) {
    if (width.current) controller.goToPage(getState().page)
    width.current = nativeEvent.layout.width
  }

  function handleLoadComplete() {
    widthAtLoad.current = width.current
    controller.handleLoadComplete()
  }

  // Android's `scale` is relative to the page width at the first draw; iOS reports the zoom itself.
  function handleScaleChange(scale) {
    const baseZoom =
      Platform.OS === 'android' ? (load.zoom * widthAtLoad.current) / width.current : 1
    controller.handleZoomChange(scale * baseZoom)
  }

  const spinner = (
    <ActivityIndicator size="large" aria-label={t('viewer.opening')} style={layout.fill} />
  )

  return (
    <View style={[layout.fill, { backgroundColor: colors.outlineVariant }]} onLayout={handleLayout}>
      {!load && spinner}
      {hasFailed && (
        <EmptyState
          icon="file-alert-outline"
          title={t('viewer.undrawnTitle')}
          text={t('viewer.undrawnText')}
        >
          <ActionButton mode="contained" label={t('common.retry')} onPress={controller.retryLoad} />
        </EmptyState>
      )}
      {load && !hasFailed && (
        <Pdf
          // Only a new view calls onLoadComplete on both platforms, whichever prop has changed.
          key={load.id}
          ref={(view) => controller.attachView(view)}
          source={{ uri: load.uri }}
          page={load.page}
          scale={load.zoom}
          maxScale={MAX_ZOOM}
          password={password}
          fitPolicy={FIT_WIDTH}
          enableDoubleTapZoom
          trustAllCerts={false}
          style={styles.pages}
          renderActivityIndicator={() => spinner}
          onLoadComplete={handleLoadComplete}
          onError={() => controller.handleLoadError(book.uri)}
          onPageChanged={controller.handlePageChange}
          onScaleChanged={handleScaleChange}
          onPageSingleTap={onTap}
          onPressLink={setLinkUrl}
        />
      )}
      {linkUrl !== null && <LinkDialog url={linkUrl} onClose={() => setLinkUrl(null)} />}
    </View>
  )
}

// A theme colour here would reload the document when the colour scheme changes.
const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } })
