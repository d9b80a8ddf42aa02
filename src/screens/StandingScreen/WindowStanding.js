import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Caption, summarizeWindow, TargetProgress } from '../../components'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { layout } from '../../theme'
import { StandingSection } from './StandingSection'

const YearCell = ({ progress: { year, result, earned, planned } }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const backgroundColor = useTheme().colors.surface
  const isUnknown = result === 'unknown'
  const earnedText = !isUnknown && formats.number(earned.total)
  const detail = isUnknown
    ? t('standing.unknown')
    : planned.total > 0 && t('standing.planned', { points: formats.number(planned.total) })

  return (
    <View
      accessible
      role="group"
      aria-label={`${year}: ${joinPresent([earnedText, detail], ', ')}`}
      style={[styles.year, { backgroundColor }]}
    >
      <Caption variant="labelMedium">{year}</Caption>
      <Caption
        variant="titleLarge"
        tone={earned.total > 0 ? 'tertiary' : 'onSurfaceVariant'}
        style={layout.figure}
      >
        {isUnknown ? '?' : earnedText}
      </Caption>
      {detail && (
        <Caption variant="bodySmall" maxFontSizeMultiplier={1.1} style={styles.detail}>
          {detail}
        </Caption>
      )}
    </View>
  )
}

export const WindowStanding = ({ progress }) => {
  const { t } = useTranslation()
  const formats = useFormats()

  return (
    <StandingSection title={t('standing.window')} hint={t('standing.windowHint')}>
      <View style={styles.years}>
        {progress.years.map((yearProgress) => (
          <YearCell key={yearProgress.year} progress={yearProgress} />
        ))}
      </View>
      <Caption variant="titleSmall" tone={progress.result === 'lapsed' ? 'warning' : 'onSurface'}>
        {summarizeWindow(progress, { t, formats })}
      </Caption>
      {progress.result !== 'unknown' && <TargetProgress progress={progress} />}
    </StandingSection>
  )
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', gap: 6 },
  year: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: 8 },
  detail: { textAlign: 'center', letterSpacing: 0 },
})
