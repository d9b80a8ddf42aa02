import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'
import { darkColors, darkMark } from './dark'
import { lightColors, lightMark } from './light'
import { buildMarks } from './marks'
import { tones, translucent } from './tones'

function withDerivedRoles(colors) {
  const raisedLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.raisedSurface])
  return {
    ...colors,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    background: colors.surface,
    onBackground: colors.onSurface,
    surfaceDisabled: translucent(colors.onSurface, 0.12),
    onSurfaceDisabled: translucent(colors.onSurface, 0.45),
    backdrop: translucent(tones.neutral(4), 0.6),
    elevation: { level0: 'transparent', ...Object.fromEntries(raisedLevels) },
  }
}

function buildTheme(paper, navigation, colors, markColors) {
  return {
    ...paper,
    ...buildMarks(markColors),
    colors: { ...paper.colors, ...withDerivedRoles(colors) },
    navigation: {
      ...navigation,
      colors: {
        primary: colors.primary,
        background: colors.surface,
        card: colors.raisedSurface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  }
}

export const lightTheme = buildTheme(MD3LightTheme, DefaultTheme, lightColors, lightMark)
export const darkTheme = buildTheme(MD3DarkTheme, DarkTheme, darkColors, darkMark)
