import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/test/**'];

/** Refuses imports whose path passes through one of `folders`. */
const notFrom = (folders, ...more) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(\\.\\./|@botam/)(.*/)?(${folders.join('|')})(/|$)`,
          message: 'Imports point one way: see docs/architecture.md.',
        },
        ...more,
      ],
    },
  ],
});

const UNSHIPPED = ['dev', 'dev-app', 'test', 'bench'];
const OUTSIDE_THE_APP = [...UNSHIPPED, 'server', 'console', 'platform'];
const NO_REACT = { regex: '^(react|react-native|expo)(-|$)', message: 'This layer also runs in plain Node.' };

const banned = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

const NOT_IN_HERMES = banned(
  'Hermes lacks this, or takes it from phone data that often lacks Kazakh.',
  'MemberExpression[object.name="Intl"]',
  'MemberExpression[property.name=/^(toSorted|groupBy|localeCompare|toLocale(Date|Time)?String)$/]',
);
const OWN_CLOCK = banned(
  'Use the clock that is handed in.',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
);
const SCREEN_RULES = [
  ...banned('Colours live in the theme.', 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]'),
  ...banned('Use Touchable, which has a spoken label.', 'JSXOpeningElement[name.name=/^(Pressable|Touchable.+)$/]'),
  ...banned(
    'A control needs a spoken label.',
    'JSXOpeningElement[name.name=/^(Touchable|Button|IconButton|Chip)$/]:not(:has(JSXAttribute[name.name="label"], JSXSpreadAttribute))',
  ),
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'test-results/', 'data/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    plugins: { import: imports },
    languageOptions: { globals: globals['shared-node-browser'], parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '/\\.expo/'] }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['{server,dev,test,bench}/**', '**/*.config.{js,cjs}', 'mobile/plugins/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['{console,dev/app,test,bench}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**'],
    languageOptions: {
      globals: { ErrorUtils: 'readonly', requestIdleCallback: 'readonly', cancelIdleCallback: 'readonly' },
    },
  },
  { files: ['mobile/src/navigation/routes/**'], languageOptions: { globals: { require: 'readonly' } } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{mobile,console,dev/app}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': hooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-danger': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },

  { files: ['server/**'], ignores: TESTS, rules: notFrom([...UNSHIPPED, 'mobile']) },
  { files: ['console/**'], ignores: TESTS, rules: notFrom([...UNSHIPPED, 'mobile', 'server']) },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: notFrom([...UNSHIPPED, 'mobile', 'server', 'console'], NO_REACT, {
      regex: '^node:',
      message: 'The domain does no I/O.',
    }),
  },
  { files: ['mobile/**'], ignores: TESTS, rules: notFrom([...UNSHIPPED, 'server', 'console']) },
  { files: ['mobile/src/**'], rules: notFrom(OUTSIDE_THE_APP) },
  { files: ['mobile/src/screens/**'], rules: notFrom([...OUTSIDE_THE_APP, 'navigation']) },
  {
    files: ['mobile/src/{components,hooks,context}/**'],
    rules: notFrom([...OUTSIDE_THE_APP, 'navigation', 'screens']),
  },
  {
    files: ['mobile/src/{store,services,i18n}/**'],
    rules: notFrom([...OUTSIDE_THE_APP, 'navigation', 'screens', 'components', 'hooks', 'context'], NO_REACT),
  },
  {
    files: ['mobile/src/api/**'],
    rules: notFrom([...OUTSIDE_THE_APP, 'navigation', 'screens', 'components', 'hooks', 'store', 'services'], NO_REACT),
  },

  {
    files: ['domain/**', 'mobile/src/**'],
    ignores: TESTS,
    rules: { 'no-console': 'error', 'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...OWN_CLOCK] },
  },
  {
    files: ['mobile/src/{screens,components,navigation}/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...OWN_CLOCK, ...SCREEN_RULES] },
  },
];
