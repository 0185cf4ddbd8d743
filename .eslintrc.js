const NEEDS_WEB_SIBLING = [
  '@react-native-community/netinfo',
  '@sentry/*',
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

const border = (target, from, message) => ({target, from, message});
const forbid = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});

const nativeLibraries = {group: NEEDS_WEB_SIBLING, message: 'Use it through a file in src/device.'};
const apiClient = {
  group: ['axios', '**/api/client'],
  message: 'Screens call hooks; hooks call the API.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist', 'data', 'android', 'ios', 'test-results'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          border('./common', ['./src', './server'], 'common imports neither side.'),
          border('./src', './server', 'The app reaches the server only over HTTP.'),
          border('./server', './src', 'What both sides need belongs in common.'),
          border(
            ['./server/src/*.ts', './server/src/!(cli|sandbox)/**/*'],
            './server/src/sandbox',
            'Only the CLI starts the sandbox.',
          ),
        ],
      },
    ],
  },
  overrides: [
    {files: ['*.ts', '*.tsx'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
    {
      files: ['{server,common,bench,testing}/**'],
      rules: {
        'import/order': ['error', {alphabetize: {order: 'asc'}, 'newlines-between': 'never'}],
      },
    },
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {files: ['App.tsx', 'src/**'], excludedFiles: 'src/device/**', rules: forbid(nativeLibraries)},
    {
      files: ['src/screens/**/*.tsx', 'src/components/**'],
      rules: forbid(nativeLibraries, apiClient),
    },
    {
      files: ['**/__tests__/**', 'testing/**', 'e2e/**'],
      env: {jest: true, node: true},
      rules: {'@typescript-eslint/no-explicit-any': 'off'},
    },
  ],
};
