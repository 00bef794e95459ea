// The entry point of debug builds: the native adapters with the emulators of `npm run dev`.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { Config } from 'react-native-config';
import { App } from '../App';
import { appleConfigSchema, googleConfigSchema, mapboxConfigSchema } from '../src/config/appConfig';
import type { DeviceServices } from '../src/services/deviceServices';
import { createAuthPersistence } from '../src/services/firebase/authPersistence';
import { createAppleSignInService } from '../src/services/native/appleSignInService';
import { createBaseNativeServices } from '../src/services/native/createNativeServices';
import { createGoogleSignInService } from '../src/services/native/googleSignInService';
import { registerRootElement } from '../src/services/native/registerRootElement';
import { createEmulatorServices } from './emulators/createEmulatorServices';
import { DEFAULT_EMULATOR_PORTS, LOOPBACK_HOST } from './emulators/emulatorSettings';
import { createFakePush } from './fakes/fakePush';
import { createFakeAppleSignIn, createFakeGoogleSignIn } from './fakes/fakeSignIn';

const appleConfig = appleConfigSchema.safeParse(Config).data;
const googleConfig = googleConfigSchema.safeParse(Config).data;

const deviceServices: DeviceServices = {
  ...createBaseNativeServices(mapboxConfigSchema.parse(Config)),
  appleSignIn: appleConfig ? createAppleSignInService(appleConfig) : createFakeAppleSignIn(),
  googleSignIn: googleConfig ? createGoogleSignInService(googleConfig) : createFakeGoogleSignIn(),
  push: createFakePush(),
};

const backendServices = createEmulatorServices({
  host: Config.EMULATOR_HOST || LOOPBACK_HOST,
  ports: DEFAULT_EMULATOR_PORTS,
  authPersistence: createAuthPersistence(deviceServices.secureStorage),
});

registerRootElement(createElement(App, { services: { ...deviceServices, ...backendServices } }));
