const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's database limit on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const properties = gradleConfig.modResults;
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(properties, 'AsyncStorage_db_size_in_MB', `${megabytes}`);
    return gradleConfig;
  });
};
