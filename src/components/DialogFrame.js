import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, layout } from '../theme'
import { ActionButton } from './buttons'
import { useKeyboardHeight } from './useKeyboardHeight'

/**
 * A dialog that shows while it is mounted, scrolls, and stays above the keyboard.
 * It always has a button that closes it. `flush` is for content made of rows.
 */
export const DialogFrame = ({
  title,
  onClose,
  closeLabel,
  actions,
  flush,
  scrollsItself,
  children,
}) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const keyboardHeight = useKeyboardHeight()
  const marginBottom = Math.max(keyboardHeight, useSafeAreaInsets().bottom)

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.closeDialog')}
        style={[styles.space, { marginBottom }]}
        contentContainerStyle={[styles.sheet, { backgroundColor: colors.raisedSurface }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={layout.shrink}>
          <Text
            role="heading"
            aria-level={2}
            variant="titleLarge"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          {scrollsItself ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={flush ? styles.rows : styles.content}
            >
              {children}
            </ScrollView>
          )}
          <View style={[layout.wrap, styles.actions]}>
            <ActionButton label={closeLabel ?? t('common.cancel')} onPress={onClose} />
            {actions}
          </View>
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  space: { padding: GUTTER },
  sheet: { width: '100%', maxWidth: 480, maxHeight: '100%', alignSelf: 'center', borderRadius: 20 },
  title: { margin: 20, marginBottom: 12 },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: 20, paddingBottom: 4, gap: 12 },
  rows: { paddingHorizontal: 4 },
  actions: { justifyContent: 'flex-end', padding: 12 },
})
