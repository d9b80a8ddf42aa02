import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { layout } from '../../theme'
import { Caption } from '../Caption'

/** Earned points fill the bar, and planned points continue it as an outline. */
const PointsBar = ({ earned, planned, target }) => {
  const { colors } = useTheme()
  const getWidth = (points) => `${Math.min(1, points / target) * 100}%`
  const earnedStyle = { width: getWidth(earned), backgroundColor: colors.tertiary }
  const plannedStyle = {
    width: getWidth(earned + planned),
    borderColor: colors.tertiary,
    backgroundColor: colors.tertiaryContainer,
  }

  return (
    <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      {planned > 0 && <View style={[styles.segment, styles.outlined, plannedStyle]} />}
      <View style={[styles.segment, earnedStyle]} />
    </View>
  )
}

/** `tallyKey` is 'total' or 'national'. Renders nothing for a target of 0. */
const PointsMeter = ({ label, progress, tallyKey }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const earned = progress.earned[tallyKey]
  const planned = progress.planned[tallyKey]
  const target = progress.target[tallyKey]
  if (target === 0) return null

  const earnedText = t('standing.earnedOfTarget', {
    earned: formats.number(earned),
    target: formats.number(target),
  })
  const plannedText = planned > 0 && t('standing.planned', { points: formats.number(planned) })

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinPresent([earnedText, plannedText], ', ')}`}
      style={styles.meter}
    >
      <Caption variant="labelMedium">{label}</Caption>
      <PointsBar earned={earned} planned={planned} target={target} />
      <View style={layout.wrap}>
        <Text variant="bodyMedium" style={layout.figure}>
          {earnedText}
        </Text>
        {plannedText && <Caption variant="bodySmall">{plannedText}</Caption>}
      </View>
    </View>
  )
}

/** The `progress` of a year or of the window toward its total and its national target. */
export const TargetProgress = ({ progress }) => {
  const { t } = useTranslation()
  return (
    <View style={layout.pair}>
      <PointsMeter label={t('standing.points')} progress={progress} tallyKey="total" />
      <PointsMeter label={t('standing.nationalPoints')} progress={progress} tallyKey="national" />
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flex: 1, gap: 4 },
  track: { height: 10, borderRadius: 5 },
  segment: { position: 'absolute', height: '100%', borderRadius: 5 },
  outlined: { borderWidth: 1.5 },
})
