import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, useTheme } from 'react-native-paper'
import { layout, RADIUS } from '../theme'
import { ActionButton } from './buttons'
import { Caption } from './Caption'

/** How far the one-time reading of a book's text has come. */
export const IndexProgress = ({ title, pagesDone, pageCount, onCancel }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[layout.row, styles.block, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.text}>
        <Caption variant="titleSmall" tone="onPrimaryContainer" numberOfLines={2}>
          {title}
        </Caption>
        <View>
          <ProgressBar
            aria-label={title}
            animatedValue={pagesDone / pageCount}
            style={{ backgroundColor: colors.surface }}
          />
        </View>
        <Caption variant="bodySmall" tone="onPrimaryContainer">
          {t('viewer.pagesRead', { pagesDone, pageCount })}
        </Caption>
      </View>
      <ActionButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  block: { padding: 12, paddingRight: 4, borderRadius: RADIUS },
  text: { flex: 1, gap: 4 },
})
