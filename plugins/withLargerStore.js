const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, which about 37,000 answers would fill.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '100',
    );
    return gradle;
  });
