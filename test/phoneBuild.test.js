import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { packages } from '../package-lock.json'
import libraries from '../src/screens/AboutScreen/libraries.json'

let config, android, ios

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  )
  config = JSON.parse(json)
  android = config._internal.modResults.android
  ios = config._internal.modResults.ios
})

function permissionsOfLibraries() {
  return Object.keys(packages)
    .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name)
}

test('Android is asked for the network, its state and the calendar, and nothing else', () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $)
  const asked = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...permissionsOfLibraries(),
  ])
  for (const entry of declared)
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name'])

  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.READ_CALENDAR',
    'android.permission.WRITE_CALENDAR',
  ])
})

test('iOS is asked for the calendar alone, in both languages', () => {
  // The dev launcher's own build step strips its text from release builds.
  const asked = Object.keys(ios.infoPlist).filter(
    (key) =>
      key.endsWith('UsageDescription') && !ios.infoPlist[key].startsWith('Expo Dev Launcher'),
  )
  expect(asked.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ])
  for (const key of asked) {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key])
    expect(config.locales.de.ios[key]).toContain('Kalender')
  }
})

test("Android's cloud backup is off", () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false')
})

test("Android's database has room for the largest backup beside the state that it replaces", () => {
  const { value } = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')
  expect(Number(value)).toBeGreaterThan(3 * 50)
})

test('the About screen lists each library with its licence', () => {
  const licences = Object.keys(packages[''].dependencies).map((name) => [
    name,
    packages[`node_modules/${name}`].license,
  ])
  expect(libraries).toEqual(Object.fromEntries(licences))
})
