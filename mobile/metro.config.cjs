const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// React Native's own defaults. Expo's import transform adds a getter for each export, about 0.3 MB of bytecode in all.
// With `inlineRequires`, a module that is imported by name runs when it is first used. A default import runs at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// Without 'module', @hookform/resolvers/zod resolves to CommonJS and bundles a second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
