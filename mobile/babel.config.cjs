module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the Paper components that are not used out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
