import { configure } from '@testing-library/react-native'

// The default of 1 s is too short for a whole screen on a slow machine.
configure({ asyncUtilTimeout: 30_000 })

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]
  return { useLocales: () => locales }
})
