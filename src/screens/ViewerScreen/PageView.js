import { useRef, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'
import { ActionButton, EmptyState, useServices } from '../../components'
import { layout } from '../../theme'
import { LinkDialog } from './LinkDialog'
import { ZOOM_STEPS } from './pageControl'

const FIT_WIDTH = 0

export const PageView = ({ book, password, pages, onTap }) => {
  const { t } = useTranslation()
  const { Pdf } = useServices()
  const { colors } = useTheme()
  const load = useSyncExternalStore(pages.subscribe, () => pages.getState().load)
  const failed = useSyncExternalStore(pages.subscribe, () => pages.getState().failed)
  const [link, setLink] = useState(null)
  const widths = useRef({ now: null, atLoad: null })

  // After a rotation, iOS is back on the page that was last set.
  function keepPage({ nativeEvent }) {
    if (widths.current.now) pages.goTo(pages.getState().page)
    widths.current.now = nativeEvent.layout.width
  }

  function finishLoad() {
    widths.current.atLoad = widths.current.now
    pages.onLoaded()
  }

  // Android reports a page's width in relation to the width at which it was first drawn.
  function followPinch(scale) {
    const { now, atLoad } = widths.current
    pages.onPinched(Platform.OS === 'android' ? (scale * load.zoom * atLoad) / now : scale)
  }

  const spinner = (
    <ActivityIndicator size="large" aria-label={t('viewer.opening')} style={layout.fill} />
  )

  return (
    <View style={[layout.fill, { backgroundColor: colors.outlineVariant }]} onLayout={keepPage}>
      {!load && spinner}
      {failed && (
        <EmptyState
          icon="file-alert-outline"
          title={t('viewer.undrawnTitle')}
          text={t('viewer.undrawnText')}
        >
          <ActionButton mode="contained" label={t('common.retry')} onPress={pages.retry} />
        </EmptyState>
      )}
      {load && !failed && (
        <Pdf
          // Only a new view reports the end of its load on both platforms, whatever has changed.
          key={load.number}
          ref={(pdf) => pages.attach(pdf)}
          source={{ uri: load.uri }}
          page={load.page}
          scale={load.zoom}
          maxScale={ZOOM_STEPS.at(-1)}
          password={password}
          fitPolicy={FIT_WIDTH}
          enableDoubleTapZoom
          trustAllCerts={false}
          style={styles.pages}
          renderActivityIndicator={() => spinner}
          onLoadComplete={finishLoad}
          onError={() => pages.onFailed(book.uri)}
          onPageChanged={pages.onScrolled}
          onScaleChanged={followPinch}
          onPageSingleTap={onTap}
          onPressLink={setLink}
        />
      )}
      {link !== null && <LinkDialog address={link} onClose={() => setLink(null)} />}
    </View>
  )
}

// A colour of the theme here would load the document again when the phone turns dark.
const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } })
