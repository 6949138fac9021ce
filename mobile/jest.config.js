// These packages ship ES modules or JSX, so Jest must transform them, except for their CommonJS builds.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@formatjs',
  'marked',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  clearMocks: true,
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`, '/lib/commonjs/.*[.]js$'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  // One worker for each platform. By default Jest would use a single one on two cores.
  maxWorkers: 2,
  globalSetup: '<rootDir>/test/support/globalSetup.mjs',
  // The first render also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
