module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // render-html imports all of Ramda for one function.
    'ramda',
    ...(api.env('test')
      ? ['@babel/plugin-transform-dynamic-import']
      : ['react-native-paper/babel']),
    // Must stay last.
    'react-native-worklets/plugin',
  ],
});
