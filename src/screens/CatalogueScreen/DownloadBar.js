import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text, useTheme } from 'react-native-paper'
import { BottomBar, Caption, DelayedButton } from '../../components'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { GUTTER } from '../../theme'

/** `totalBytes` is -1 while the size of the download is unknown. */
export const DownloadBar = ({ title, position, itemCount, bytesWritten, totalBytes, onCancel }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formats = useFormats()
  const isSizeKnown = totalBytes > 0
  const byteCounts = isSizeKnown ? [bytesWritten, totalBytes] : [bytesWritten]
  const sizeText = byteCounts.map(formats.fileSize).join(' / ')

  return (
    <BottomBar
      action={<DelayedButton mode="outlined" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={styles.status}>
        <Text variant="titleSmall" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.track}>
          <ProgressBar
            aria-label={t('catalogue.downloading', { title })}
            indeterminate={!isSizeKnown}
            progress={isSizeKnown ? bytesWritten / totalBytes : 0}
            style={[styles.track, { backgroundColor: colors.outlineVariant }]}
          />
        </View>
        <Caption variant="bodySmall">
          {joinPresent([t('catalogue.progress', { position, itemCount }), sizeText])}
        </Caption>
      </View>
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  status: { gap: 4, paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 5 },
  track: { height: 6, borderRadius: 3 },
})
