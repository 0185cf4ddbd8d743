const shared = {modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/data/']};

const onNode = (displayName, testMatch, globals = {}) => ({
  ...shared,
  displayName,
  testMatch,
  globals,
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
      },
    ],
  },
  // These ship only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!.*(uuid|marked|stemmer|yaml|p-map|p-limit|yocto-queue|htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities)/)',
  ],
});

const onPhone = platform => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}', '!**/unit/**'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // Metro ships this library's source, which behaves differently from its build.
  moduleNameMapper: {'^react-native-render-html$': 'react-native-render-html/src/index.ts'},
  transform: {'\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')},
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@native-html|@react-navigation|@sentry|uuid|marked|stemmer|yaml|standard-navigation))',
  ],
});

const apiTests = [
  '<rootDir>/server/__tests__/**/*.test.ts',
  '!**/unit/**',
  '!**/snmp/**',
  '!**/cluster/**',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('unit', [
      '<rootDir>/common/__tests__/**/*.test.ts',
      '<rootDir>/**/__tests__/unit/**/*.test.ts',
    ]),
    onNode('sqlite', apiTests, {TEST_DATABASE: 'sqlite'}),
    onNode('mysql', apiTests, {TEST_DATABASE: 'mysql'}),
    onNode('snmp', ['<rootDir>/server/__tests__/snmp/*.test.ts'], {TEST_DATABASE: 'sqlite'}),
    onNode('cluster', ['<rootDir>/server/__tests__/cluster/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
