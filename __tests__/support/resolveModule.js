const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves Firebase Auth to its React Native build, so that tests cover the phone's persistence. */
module.exports = function resolveModule(request, options) {
  const conditions =
    request === '@firebase/auth' ? ['react-native', 'require', 'default'] : options.conditions;
  return resolveWithReanimated(request, { ...options, conditions });
};
