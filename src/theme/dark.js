import { blend, tones } from './tones'

const { primary, accent, neutral, error, amber } = tones
const surface = neutral(9)

// Pure light tones glare on a dark ground, and pure dark ones look muddy.
const softened = (tone) => blend(tone(68), neutral(80), 0.3)
const tinted = (tone) => blend(tone(45), surface, 0.78)

export const darkMark = (tone) => ({
  color: softened(tone),
  container: tinted(tone),
  onColor: surface,
})

export const darkColors = {
  primary: primary(78),
  onPrimary: primary(14),
  primaryContainer: primary(22),
  onPrimaryContainer: primary(92),
  tertiary: softened(accent),
  onTertiary: accent(8),
  tertiaryContainer: tinted(accent),
  onTertiaryContainer: accent(90),
  error: error(78),
  onError: error(14),
  errorContainer: tinted(error),
  onErrorContainer: error(92),
  surface,
  onSurface: neutral(93),
  surfaceVariant: neutral(16),
  onSurfaceVariant: neutral(75),
  outline: neutral(55),
  outlineVariant: neutral(23),
  inverseSurface: neutral(90),
  inverseOnSurface: neutral(12),
  inversePrimary: primary(32),
  raisedSurface: neutral(14),

  appBar: primary(19),
  onAppBar: neutral(100),
  highlight: amber(66),
  onHighlight: neutral(8),
  warning: softened(amber),
  warningContainer: tinted(amber),
  onWarningContainer: amber(88),
}
