import type { Scenario } from '../scenario';
import { familyScenarios } from './familyScenarios';
import { settingsScenarios } from './settingsScenarios';
import { signInScenarios } from './signInScenarios';

export const accountScenarios: Scenario[] = [
  ...signInScenarios,
  ...familyScenarios,
  ...settingsScenarios,
];
