const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment plus the `node` condition, so that Firestore can reach the emulator. */
module.exports = class ReactNativeEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];
};
