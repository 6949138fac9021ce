const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// A module then runs when it is first used, so that opening Today does not wait for the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
