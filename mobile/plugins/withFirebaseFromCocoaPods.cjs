const { withPodfile } = require('expo/config-plugins');

const DISABLE_SPM = '$RNFirebaseDisableSPM = true';

/**
 * Firebase through Swift Package Manager needs dynamic frameworks, and the Google Maps pod is static. Firebase's own
 * plugin has this option too, but cannot run in a build that has no Firebase configuration files.
 */
module.exports = function withFirebaseFromCocoaPods(config) {
  return withPodfile(config, (podfileConfig) => {
    const podfile = podfileConfig.modResults;
    if (!podfile.contents.includes(DISABLE_SPM)) podfile.contents = `${DISABLE_SPM}\n${podfile.contents}`;
    return podfileConfig;
  });
};
