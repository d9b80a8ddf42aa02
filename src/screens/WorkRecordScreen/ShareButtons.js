import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { ActionButton, ButtonBar, useDataTask, useServices } from '../../components'
import { buildWorkRecordReport, buildWorkRecordSheet } from '../../formats'
import { useFormats } from '../../i18n'
import { selectSettings } from '../../redux'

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
    <ButtonBar>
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
    </ButtonBar>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
})
