// These packages ship ES modules or JSX, so Jest must transform them.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@formatjs',
  'marked',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/globalSetup.mjs',
  // The first render in a worker also transforms the app's modules.
  testTimeout: 120_000,
  forceExit: true,
};
