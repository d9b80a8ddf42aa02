import Color from 'color'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'
import { darkTheme, lightTheme } from '../../src/theme'

describe.each([
  ['light', lightTheme, MD3LightTheme],
  ['dark', darkTheme, MD3DarkTheme],
])('the %s theme', (_, { colors, statusMarks, roleMarks }, stock) => {
  test('gives all text a contrast of 4.5 or more', () => {
    const inks = ['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error', 'warning']
    const grounds = ['surface', 'surfaceVariant', 'raisedSurface']
    const inkOn = (ground) => colors[`on${ground[0].toUpperCase()}${ground.slice(1)}`]
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [colors[ink], colors[ground]])),
      ...Object.keys(colors)
        .filter((ground) => inkOn(ground) && ground !== 'surfaceDisabled')
        .map((ground) => [inkOn(ground), colors[ground]]),
      ...Object.values({ ...statusMarks, ...roleMarks }).flatMap(({ color, container, onColor }) =>
        [container, onColor, colors.surface].map((other) => [color, other]),
      ),
    ]
    expect(pairs.filter(([ink, ground]) => Color(ink).contrast(Color(ground)) < 4.5)).toEqual([])
  })

  test("keeps none of Paper's tinted colours", () => {
    const kept = Object.keys(stock.colors).filter((role) => colors[role] === stock.colors[role])
    expect(kept.sort()).toEqual(['scrim', 'shadow'])
  })
})
