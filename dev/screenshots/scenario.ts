import type { Camp } from '@sunweeks/domain/camp';
import type { Firestore } from 'firebase-admin/firestore';
import type { DeviceName, PreviewPage, PreviewParameters } from '../browser/PreviewPage';
import type { AccountSeed } from '../seed/seedAccount';

export const SCREENSHOT_YEAR = 2027;
export const SCREENSHOT_DATE = `${SCREENSHOT_YEAR}-03-01`;

export interface ScenarioContext {
  preview: PreviewPage;
  firestore: Firestore;
  /** Opens the app signed out. */
  openApp(parameters?: PreviewParameters): Promise<void>;
  /** Opens the app in a new copy of the test login's account, changed by `overrides`. */
  openAccount(overrides?: Partial<AccountSeed>, parameters?: PreviewParameters): Promise<void>;
  /** Saves build/screenshots/SCENARIO-STATE[-DEVICE].png. */
  captureScreen(stateName: string): Promise<void>;
}

export interface Scenario {
  name: string;
  /** The scenario runs once on each. The default is `standard` alone. */
  deviceNames?: DeviceName[];
  /** Added to the catalog before any scenario runs. */
  camps?: Camp[];
  run(context: ScenarioContext): Promise<void>;
}
