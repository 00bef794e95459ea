import { screen } from '@testing-library/react-native';
import { getAdminFirestore } from '../../support/adminClient';
import { buildSession } from '../../support/campBuilders';
import { openTab, renderSignedInApp } from '../../support/renderApp';
import { writeCamps } from '../../support/seedCamps';
import { buildFargoCamp } from '../../support/syncScenario';
import type { TestAccountOptions } from '../../support/testAccount';

/** Builds a camp with one session, by default on July 6 to 10 for $325. */
export function buildPlanCamp(name, sessionFields = {}, campFields = {}) {
  return buildFargoCamp({ name, sessions: [buildSession(sessionFields)], ...campFields });
}

/** Opens a three-week plan for Ava, 10, and Leo, 8, and waits for the assigned camps. */
export async function renderPlan(options: TestAccountOptions = {}) {
  const { savedCamps = [], assignments = [] } = options;
  await writeCamps(getAdminFirestore(), [...savedCamps, ...assignments.map(({ camp }) => camp)]);
  const scenario = await renderSignedInApp({
    summer: { start_date: '2026-07-06', end_date: '2026-07-26' },
    children: [
      { first_name: 'Ava', birth_year: 2016 },
      { first_name: 'Leo', birth_year: 2018 },
    ],
    ...options,
  });
  await openTab('Plan');
  await screen.findByText(/^Jul 6 – 26(?!.*not loaded)/);
  return scenario;
}
