// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { Config } from 'react-native-config';
import { App } from './App';
import { parseAppConfig } from './src/config/appConfig';
import { ConfigurationErrorScreen } from './src/screens/startup/ConfigurationErrorScreen';
import { createAuthPersistence } from './src/services/firebase/authPersistence';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerRootElement } from './src/services/native/registerRootElement';

function createServices(config) {
  const deviceServices = createNativeServices(config);
  const backendServices = createFirebaseServices({
    firebaseOptions: config.firebase,
    authPersistence: createAuthPersistence(deviceServices.secureStorage),
  });
  return { ...deviceServices, ...backendServices };
}

const configResult = parseAppConfig(Config);

if (configResult.isValid) {
  registerRootElement(createElement(App, { services: createServices(configResult.config) }));
} else {
  const { variableNames } = configResult;
  console.error(`Missing or invalid .env variables: ${variableNames.join(', ')}`);
  registerRootElement(createElement(ConfigurationErrorScreen, { variableNames }));
}
