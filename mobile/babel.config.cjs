// Rewrites imports from react-native-paper to the modules that are used, so that the others are never loaded.
const PAPER_OPTIONS = { plugins: ['react-native-paper/babel'] };

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: PAPER_OPTIONS, test: PAPER_OPTIONS },
};
