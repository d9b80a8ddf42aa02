import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useFormats } from '../../i18n'
import { getOverallResult } from '../../season'
import { layout } from '../../theme'
import { Caption } from '../Caption'
import { Glyph } from '../Glyph'
import { summarizeYear } from './summaries'
import { TargetProgress } from './TargetProgress'

const ICONS_BY_RESULT = {
  met: { name: 'check-decagram', tone: 'tertiary' },
  open: { name: 'progress-clock', tone: 'primary' },
  missed: { name: 'alert-outline', tone: 'warning' },
  unknown: { name: 'information-outline', tone: 'primary' },
}

export const YearStanding = ({ standing }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const { colors } = useTheme()
  const { headline, detail } = summarizeYear(standing, { t, formats })
  const icon = ICONS_BY_RESULT[getOverallResult(standing)]
  const { yearProgress } = standing

  return (
    <>
      <View style={styles.summary}>
        <Glyph name={icon.name} color={colors[icon.tone]} />
        <View aria-live="polite" style={layout.fill}>
          <Text variant="titleMedium">{headline}</Text>
          {detail && <Caption>{detail}</Caption>}
        </View>
      </View>
      {yearProgress.result !== 'unknown' && <TargetProgress progress={yearProgress} />}
    </>
  )
}

const styles = StyleSheet.create({ summary: { flexDirection: 'row', gap: 8 } })
