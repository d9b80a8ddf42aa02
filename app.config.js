const { version } = require('./package.json')

const PRIMARY = '#24498C'

const CALENDAR_USAGE = {
  en: 'RangeClear adds your match days to the calendar you pick, and finds them again to keep them up to date.',
  de: 'RangeClear trägt deine Matchtage in den Kalender deiner Wahl ein und sucht sie dort wieder, um sie aktuell zu halten.',
}

const usageTexts = (language) => ({
  ios: {
    NSCalendarsUsageDescription: CALENDAR_USAGE[language],
    NSCalendarsFullAccessUsageDescription: CALENDAR_USAGE[language],
  },
})

// Expo's template and the libraries ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
]

module.exports = {
  name: 'RangeClear',
  slug: 'rangeclear',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: usageTexts('en'), de: usageTexts('de') },
  ios: { bundleIdentifier: 'app.rangeclear', supportsTablet: true },
  android: {
    package: 'app.rangeclear',
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY,
    },
  },
  plugins: [
    '@react-native-vector-icons/material-design-icons',
    ['expo-calendar', { calendarPermission: CALENDAR_USAGE.en, remindersPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(CALENDAR_USAGE) }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: PRIMARY },
    ],
    './plugins/withStorageCapacity',
  ],
}
