import { configure } from '@testing-library/react-native';

// Queries wait for the emulators, whose first response includes a function's cold start.
configure({ asyncUtilTimeout: 20_000 });

// Real listeners and timers update the app at any moment, so not every update can be inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @react-navigation/stack and react-native-modal use this deprecated API in every test file.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};
