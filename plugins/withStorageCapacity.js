const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

// Android's default is 6 MB. While a 50 MB backup is imported, the old and the new state are both stored.
const DATABASE_MEGABYTES = 256

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MEGABYTES),
    )
    return gradle
  })
