const {fixupConfigRules} = require('@eslint/compat');
const reactNative = require('@react-native/eslint-config/flat');
const parser = require('@typescript-eslint/parser');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');
const globals = require('globals');
const {zones} = require('./scripts/layers');

const NEEDS_WEB_SIBLING = [
  '@react-native-community/netinfo',
  '@sentry/*',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
];

const forbid = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});

const climbToCommon = {regex: '^\\.+/(.*/)?common/', message: 'Reach it as #common/….'};
const routeSchemas = {
  regex: '^#common/(appRoutes|routes/)',
  allowTypeImports: true,
  message: 'The app takes only the types of routes.',
};
const nativeLibraries = {group: NEEDS_WEB_SIBLING, message: 'Use it through a file in src/device.'};
const apiClient = {
  group: ['axios', '**/api/client'],
  message: 'Screens call hooks; hooks call the API.',
};

const extensions = ['.ts', '.tsx', '.js'];

module.exports = [
  {ignores: ['dist', 'data', 'android', 'ios', 'test-results']},
  // Some of its plugins were written for the rule API of ESLint 9.
  ...fixupConfigRules(reactNative),
  {
    files: ['**/*.{js,jsx,mjs,ts,tsx,mts}'],
    languageOptions: {parser, globals: globals.node},
    plugins: {import: importX},
    settings: {
      'import-x/extensions': extensions,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({extensions: [...extensions, '.json']})],
    },
    rules: {
      // The two rules after it pass over an import that they cannot find.
      'import/no-unresolved': ['error', {ignore: ['^[^.#]']}],
      'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      ...forbid(climbToCommon),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports', disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['{src,server,common,bench,testing}/**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'never',
          pathGroups: [
            {
              pattern: '#common/**',
              patternOptions: {nocomment: true},
              group: 'parent',
              position: 'before',
            },
          ],
        },
      ],
    },
  },
  {files: ['bench/browser/stopwatch.js'], languageOptions: {globals: globals.browser}},
  {files: ['src/device/**'], rules: forbid(climbToCommon, routeSchemas)},
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/device/**'],
    rules: forbid(climbToCommon, routeSchemas, nativeLibraries),
  },
  {
    files: ['src/screens/**/*.tsx', 'src/components/**'],
    rules: forbid(climbToCommon, routeSchemas, nativeLibraries, apiClient),
  },
  {
    files: ['**/__tests__/**/*.{ts,tsx}', '{testing,e2e}/**/*.ts'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-explicit-any': 'off'},
  },
];
