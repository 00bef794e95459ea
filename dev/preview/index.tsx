import './polyfills';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { ConfigurationErrorScreen } from '../../src/screens/startup/ConfigurationErrorScreen';
import { createPreviewServices } from './createPreviewServices';

const MAX_PHONE_WIDTH = 500;

/** Loads this page again in a phone-sized frame, so that modals and `Dimensions` use that size. */
function renderPhoneFrame(rootElement: Element): void {
  const frame = document.createElement('iframe');
  frame.title = 'Sunweeks';
  // A browser does not load a frame whose URL equals its parent's.
  frame.src = `/index.html${location.search}`;
  rootElement.replaceChildren(frame);
}

function renderRoot(rootElement: Element, element: ReactElement): void {
  AppRegistry.registerComponent('Sunweeks', () => () => element);
  AppRegistry.runApplication('Sunweeks', { rootTag: rootElement });
}

async function renderApp(rootElement: Element): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const variableNames = parameters.getAll('missing_variable');
  if (variableNames.length > 0) {
    renderRoot(rootElement, <ConfigurationErrorScreen variableNames={variableNames} />);
    return;
  }
  const portsResponse = await fetch('/emulator-ports.json');
  const services = createPreviewServices(await portsResponse.json(), parameters);
  const email = parameters.get('email');
  if (email !== null) {
    await services.auth.signInWithEmail({ email, password: parameters.get('password') ?? '' });
  }
  renderRoot(rootElement, <App services={services} />);
}

const rootElement = document.querySelector('#root') ?? document.body;
if (window.innerWidth > MAX_PHONE_WIDTH) {
  renderPhoneFrame(rootElement);
} else {
  void renderApp(rootElement);
}
