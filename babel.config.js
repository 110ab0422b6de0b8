const buildSettings = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [{ test: './index.js', plugins: [['transform-define', buildSettings]] }],
};
