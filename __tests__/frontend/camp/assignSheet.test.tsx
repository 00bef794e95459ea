import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession } from '../../support/campBuilders';
import { pressControl } from '../../support/renderApp';
import { AVA, buildSavedCamp, LEO, renderSavedCamps } from '../../support/renderSavedCamps';

async function openAssignSheet(camp, options = {}) {
  await renderSavedCamps({ savedCamps: [camp], ...options });
  await pressControl(`Assign to child… ${camp.name}`);
}

it('marks each session as an open week or a clash before it is chosen', async () => {
  const sessions = [
    buildSession({ start_date: '2026-06-08', end_date: '2026-06-12' }),
    buildSession(),
  ];
  const assignments = [{ childIndex: 0, camp: buildSavedCamp({ name: 'Code Cabin' }) }];
  await openAssignSheet(buildSavedCamp({ sessions }), { assignments });

  expect(await screen.findByRole('radio', { name: /^Jul 6 – 10.*Clash$/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /^Jun 8 – 12.*Open week$/ })).toBeChecked();
});

it('explains a possible clash between a morning and an afternoon camp', async () => {
  const afternoonCamp = buildSavedCamp({
    name: 'Code Cabin',
    sessions: [buildSession({ hours_text: '3-5pm' })],
  });
  await openAssignSheet(buildSavedCamp(), {
    assignments: [{ childIndex: 0, camp: afternoonCamp }],
  });

  expect(
    await screen.findByText('Ava already has Code Cabin on Jul 6 – 10, at different hours.'),
  ).toBeOnTheScreen();
});

it('starts from the child whose age fits', async () => {
  await openAssignSheet(buildSavedCamp(), { children: [LEO, AVA] });

  expect(await screen.findByRole('radio', { name: 'Ava, 10' })).toBeChecked();
});

it('gives a mild warning for an age one year outside the range', async () => {
  await openAssignSheet(buildSavedCamp(), { children: [LEO] });

  expect(
    await screen.findByText('Leo turns 7 in 2026, an approx. fit for ages 8–12.'),
  ).toBeOnTheScreen();
});

it('makes one assignment from a double tap', async () => {
  await openAssignSheet(buildSavedCamp());
  const button = await screen.findByRole('button', { name: 'Assign to Ava' });

  fireEvent.press(button);
  fireEvent.press(button);
  await pressControl('View plan');

  expect(await screen.findAllByRole('button', { name: /^Ava, week of .*Rocket Lab/ })).toHaveLength(
    1,
  );
});

it('opens the child form when the family has no child', async () => {
  await openAssignSheet(buildSavedCamp(), { children: [] });

  await pressControl('Add a child');

  expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
});
