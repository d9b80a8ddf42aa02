const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const mayImport = {
  season: [],
  rulebookText: [],
  theme: [],
  i18n: [],
  formats: ['season'],
  services: ['season', 'formats', 'rulebookText'],
  redux: ['season', 'formats'],
  components: ['season', 'theme', 'i18n', 'redux'],
}

const layerZones = Object.entries(mayImport).map(([folder, others]) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...others, 'time.js', 'text.js'].map((name) => `./${name}`),
}))

const ownFrontDoorZones = Object.keys(mayImport).map((folder) => ({
  target: `./src/${folder}`,
  from: `./src/${folder}/index.js`,
}))

const screenZones = require('node:fs')
  .readdirSync(`${__dirname}/src/screens`)
  .filter((name) => name !== 'index.js')
  .map((name) => ({
    target: `./src/screens/${name}`,
    from: './src/screens',
    except: [`./${name}`],
  }))

const zones = [
  ...layerZones,
  ...ownFrontDoorZones,
  ...screenZones,
  { target: ['./src', './App.js'], from: './src/device.js' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
]

const nativeOnlyModules = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-calendar',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-print',
  'expo-sharing',
  'expo-splash-screen',
  'react-native-blob-util',
  'react-native-pdf',
]

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    ignores: ['src/device.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: nativeOnlyModules, message: 'Take it from `device`.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{bench,e2e,plugins,scripts,test}/**', 'dev/server/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // fast-check documents `import fc from 'fast-check'`.
    rules: { 'import/no-named-as-default-member': 'off' },
  },
])
