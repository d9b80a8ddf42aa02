import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { ActionButton, useDataTask, useServices } from '../../components'
import { buildWorkRecordReport, buildWorkRecordSheet } from '../../formats'
import { useFormats } from '../../i18n'
import { selectSettings } from '../../redux'
import { layout } from '../../theme'

export const ShareButtons = ({ year, matches }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { reports } = useServices()
  const officer = useSelector(selectSettings)
  const workRecord = { year, matches, officer }

  const [sharePdf, isSharingPdf] = useDataTask(() =>
    reports.sharePdf(buildWorkRecordReport(workRecord, { t, formats })),
  )
  const [shareCsv, isSharingCsv] = useDataTask(() =>
    reports.shareCsv(buildWorkRecordSheet(workRecord, t), formats.region),
  )
  // Android rejects a share request while another one is pending.
  const isSharing = isSharingPdf || isSharingCsv

  return (
    <>
      <Divider />
      <View style={[layout.column, layout.wrap, layout.inset, styles.bar]}>
        <ActionButton
          mode="outlined"
          label={t('reports.shareCsv')}
          disabled={isSharing}
          onPress={shareCsv}
          style={styles.button}
        />
        <ActionButton
          mode="contained"
          label={isSharingPdf ? t('reports.preparing') : t('reports.sharePdf')}
          disabled={isSharing}
          onPress={sharePdf}
          style={styles.button}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 10, rowGap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
})
