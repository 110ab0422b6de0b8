const buildSettings = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [{ test: './index.js', plugins: [['transform-define', buildSettings]] }],
};
