const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Returns a pattern that matches every file under the project's `directoryName`. */
function buildDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName) + path.sep;
  return new RegExp(`^${directoryPath.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['build', '.emulator-data', 'server/dist'].map(buildDirectoryPattern) },
});
