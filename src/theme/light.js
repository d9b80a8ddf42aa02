import { blend, tones } from './tones'

const { primary, accent, neutral, error, amber } = tones
const white = neutral(100)

export const lightMark = (tone) => ({
  color: tone(),
  container: blend(tone(), white, 0.89),
  onColor: white,
})

export const lightColors = {
  primary: primary(),
  onPrimary: white,
  primaryContainer: primary(93),
  onPrimaryContainer: primary(18),
  tertiary: accent(),
  onTertiary: white,
  tertiaryContainer: lightMark(accent).container,
  onTertiaryContainer: accent(13),
  error: error(),
  onError: white,
  errorContainer: error(94),
  onErrorContainer: error(20),
  surface: primary(99),
  onSurface: neutral(12),
  surfaceVariant: primary(95),
  onSurfaceVariant: neutral(34),
  outline: neutral(52),
  outlineVariant: neutral(87),
  inverseSurface: neutral(18),
  inverseOnSurface: neutral(96),
  inversePrimary: primary(82),
  raisedSurface: primary(98),

  appBar: primary(),
  onAppBar: white,
  highlight: amber(76),
  onHighlight: neutral(8),
  warning: amber(25),
  warningContainer: amber(91),
  onWarningContainer: amber(14),
}
