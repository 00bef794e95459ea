import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';

/** Registers `element` under the module name that the iOS and Android projects start. */
export function registerRootElement(element: ReactElement): void {
  function Root(): ReactElement {
    return element;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
