import type { Scenario } from '../scenario';

export const planScenarios: Scenario[] = [];
