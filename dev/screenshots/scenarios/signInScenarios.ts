import { randomUUID } from 'node:crypto';
import type { Scenario } from '../scenario';

const AUTH_URL_PATTERN = /identitytoolkit/;

export const signInScenarios: Scenario[] = [
  {
    name: 'welcome',
    deviceNames: ['standard', 'small', 'large', 'large-text'],
    async run({ preview, openApp, captureScreen }) {
      await openApp();
      await preview.waitForText('Continue with Apple');
      await captureScreen('default');
      await preview.failRequests(AUTH_URL_PATTERN);
      await preview.pressControl('Continue with Google');
      await preview.waitForText("Can't reach sign-in");
      await captureScreen('error');
      await preview.stallRequests(AUTH_URL_PATTERN);
      await preview.pressControl('Continue with Apple');
      await captureScreen('busy');
      await preview.pressControl('Privacy');
      await captureScreen('privacy');
      await preview.page.getByText('permanently erases').scrollIntoViewIfNeeded();
      await captureScreen('privacy-end');
    },
  },
  {
    name: 'email',
    deviceNames: ['standard', 'small'],
    async run({ preview, openApp, captureScreen }) {
      await openApp();
      await preview.pressControl('Continue with email');
      await captureScreen('sign-in');
      await preview.fillField('Email', 'parent@example');
      await preview.pressControl('Sign in');
      await captureScreen('inline-errors');
      await preview.fillField('Email', 'parent@example.com');
      await preview.fillField('Password', 'wrong-password');
      await preview.pressControl('Sign in');
      await preview.waitForText('Wrong email or password');
      await captureScreen('wrong-password');

      await preview.pressControl('Forgot password?');
      await captureScreen('reset');
      await preview.pressControl('Send reset link');
      await preview.waitForText('Check your email');
      await captureScreen('reset-sent');
      await preview.pressControl('Back to sign in');

      await preview.pressControl('Create account', 'radio');
      await preview.pressControl('Show password');
      await preview.stallRequests(AUTH_URL_PATTERN);
      await preview.pressControl('Create account');
      await captureScreen('create-account-busy');
    },
  },
  {
    name: 'onboarding',
    deviceNames: ['standard', 'small', 'large-text'],
    async run({ preview, openApp, captureScreen }) {
      await openApp();
      await preview.pressControl('Continue with email');
      await preview.pressControl('Create account', 'radio');
      await preview.fillField('Email', `${randomUUID()}@example.com`);
      await preview.fillField('Password', 'test-password');
      await preview.pressControl('Create account');
      await preview.waitForText('Your first child');
      await captureScreen('empty');

      await preview.fillField('ZIP code', '00000');
      await preview.fillField('First name', 'Ava 2');
      await preview.pressControl('Find camps');
      await preview.waitForText("We couldn't find that ZIP.");
      await captureScreen('inline-errors');

      await preview.fillField('First name', 'Ava');
      await preview.getControl('Birth year', 'combobox').selectOption('2016');
      await preview.fillField('ZIP code', '55401');
      await preview.waitForText('Minneapolis, MN');
      await captureScreen('filled');

      await preview.failRequests(/resolveZip/);
      await preview.fillField('ZIP code', '58102');
      await preview.waitForText('Check your connection');
      await captureScreen('lookup-failed');
      await preview.stallRequests(/resolveZip/);
      await preview.pressControl('Find camps');
      await captureScreen('busy');
    },
  },
  {
    name: 'startup',
    async run({ preview, openAccount, captureScreen }) {
      await preview.stallRequests(/google\.firestore/);
      await openAccount();
      await preview.getControl('Loading Sunweeks', 'progressbar').waitFor();
      await captureScreen('splash');
      await preview.setOffline(true);
      await preview.waitForText("We couldn't load your account");
      await captureScreen('profile-unavailable');
    },
  },
];
