// Rewrites imports from react-native-paper to the modules that are used, so that the others are never loaded.
const PAPER_OPTIONS = { plugins: ['react-native-paper/babel'] };

// Jest's counterpart of Metro's inlineRequires. It spares transforming the library modules that no test reaches.
const LAZY_LIBRARIES = { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] };

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  env: { production: PAPER_OPTIONS, test: PAPER_OPTIONS },
  overrides: api.env('test') ? [LAZY_LIBRARIES] : [],
});
