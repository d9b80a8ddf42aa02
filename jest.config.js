const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@material',
  'color',
  'immer',
  'pdfjs-dist',
  'react-redux',
  'standard-navigation',
]

const shared = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiledPackages.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
}

const phoneProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.js', `<rootDir>/test/screens/${platform}/*.test.js`],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
})

const logicProject = {
  ...shared,
  displayName: 'logic',
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  testPathIgnorePatterns: ['<rootDir>/test/screens/'],
  transform: { '\\.m?js$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/support/logicSetup.js'],
}

module.exports = {
  testTimeout: 180_000,
  projects: [logicProject, phoneProject('ios'), phoneProject('android')],
}
