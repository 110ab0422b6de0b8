const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildSettings = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Without this, Metro would reuse an index.js that was transformed with other settings.
  cacheVersion: JSON.stringify(buildSettings),
  resolver: { blockList: ['server', '.cache'].map((directory) => new RegExp(`^${__dirname}/${directory}/`)) },
});
