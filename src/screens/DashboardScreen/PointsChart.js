import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { G, Line, Rect, Svg, Text } from 'react-native-svg'
import { useSelector } from 'react-redux'
import { SectionTitle } from '../../components'
import { useFormats } from '../../i18n'
import { selectYearPointsByType } from '../../redux'
import { layout } from '../../theme'

const HEIGHT = 144
const BASELINE = 120
const MAX_BAR_HEIGHT = 100
const BAR_WIDTH_PERCENT = 10

const Bar = ({ centre, height, value, label }) => {
  const { colors, fonts } = useTheme()
  const text = { x: `${centre}%`, textAnchor: 'middle', fontFamily: fonts.bodyMedium.fontFamily }
  const top = BASELINE - height

  return (
    <G>
      {height > 0 && (
        <Rect
          x={`${centre - BAR_WIDTH_PERCENT / 2}%`}
          y={top}
          width={`${BAR_WIDTH_PERCENT}%`}
          height={height}
          rx={3}
          fill={colors.tertiary}
        />
      )}
      <Text
        {...text}
        y={top - 6}
        fontSize={14}
        fontWeight={height ? '700' : '400'}
        fill={height ? colors.onSurface : colors.onSurfaceVariant}
      >
        {value}
      </Text>
      <Text {...text} y={BASELINE + 18} fontSize={12} fill={colors.onSurfaceVariant}>
        {label}
      </Text>
    </G>
  )
}

export const PointsChart = ({ year }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formats = useFormats()
  const pointsByType = useSelector((state) => selectYearPointsByType(state, year))

  const bars = pointsByType.map(({ matchType, points }) => ({
    points,
    label: t(`matchTypes.${matchType}`),
    value: formats.number(points),
  }))
  const maxPoints = Math.max(1, ...bars.map(({ points }) => points))
  const barLabels = bars
    .filter(({ points }) => points > 0)
    .map(({ label, value }) => `${label}: ${value}`)
  const summary = t('dashboard.chartSummary', {
    year,
    bars: barLabels.join('; ') || t('dashboard.noPoints'),
  })

  return (
    <>
      <SectionTitle title={t('dashboard.chartTitle')} />
      <View accessible role="img" aria-label={summary} style={layout.inset}>
        <Svg width="100%" height={HEIGHT}>
          <Line x1="0" x2="100%" y1={BASELINE} y2={BASELINE} stroke={colors.outlineVariant} />
          {bars.map(({ points, ...bar }, index) => (
            <Bar
              key={bar.label}
              centre={((index + 0.5) * 100) / bars.length}
              height={Math.ceil((points / maxPoints) * MAX_BAR_HEIGHT)}
              {...bar}
            />
          ))}
        </Svg>
      </View>
    </>
  )
}
