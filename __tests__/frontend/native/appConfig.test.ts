import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseAppConfig } from '../../../src/config/appConfig';

const COMPLETE_VARIABLES = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'sunweeks-test',
  FIREBASE_APP_ID: '1:123:web:abc',
  GOOGLE_WEB_CLIENT_ID: '123-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '123-ios.apps.googleusercontent.com',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.123-ios',
  APPLE_SERVICES_ID: 'com.sunweeks.signin',
  MAPBOX_ACCESS_TOKEN: 'pk.token',
};

const REQUIRED_VARIABLE_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_IOS_URL_SCHEME',
  'APPLE_SERVICES_ID',
];

describe('parseAppConfig', () => {
  it('groups the variables by service', () => {
    expect(parseAppConfig(COMPLETE_VARIABLES)).toEqual({
      isValid: true,
      config: {
        firebase: { apiKey: 'api-key', projectId: 'sunweeks-test', appId: '1:123:web:abc' },
        google: {
          webClientId: '123-web.apps.googleusercontent.com',
          iosClientId: '123-ios.apps.googleusercontent.com',
        },
        apple: {
          servicesId: 'com.sunweeks.signin',
          redirectUri: 'https://sunweeks-test.firebaseapp.com/__/auth/handler',
        },
        mapbox: { accessToken: 'pk.token' },
      },
    });
  });

  it('names every required variable once when there is no .env', () => {
    expect(parseAppConfig({})).toEqual({ isValid: false, variableNames: REQUIRED_VARIABLE_NAMES });
  });

  it.each([undefined, ''])('accepts %p as the Mapbox token', token => {
    const result = parseAppConfig({ ...COMPLETE_VARIABLES, MAPBOX_ACCESS_TOKEN: token });

    expect(result).toMatchObject({ isValid: true, config: { mapbox: { accessToken: null } } });
  });

  it.each([
    ['a blank value', 'FIREBASE_API_KEY', ' '],
    ['a secret Mapbox token', 'MAPBOX_ACCESS_TOKEN', 'sk.token'],
    ["another client's URL scheme", 'GOOGLE_IOS_URL_SCHEME', 'com.googleusercontent.apps.123-web'],
  ])('rejects %s', (_description, variableName, value) => {
    const result = parseAppConfig({ ...COMPLETE_VARIABLES, [variableName]: value });

    expect(result).toEqual({ isValid: false, variableNames: [variableName] });
  });
});

describe('.env.example', () => {
  it('declares every variable', () => {
    const exampleVariables = parseEnv(readFileSync(`${__dirname}/../../../.env.example`, 'utf8'));

    expect(Object.keys(exampleVariables)).toEqual(
      expect.arrayContaining(Object.keys(COMPLETE_VARIABLES)),
    );
  });
});
