import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderSignedInApp } from '../../support/renderApp';
import { AVA, buildSavedCamp, LEO, renderSavedCamps } from '../../support/renderSavedCamps';

const EMPTY_TEXT = 'Tap the heart on any camp to save it.';

async function renderCampAssignedToBoth() {
  const camp = buildSavedCamp();
  const assignments = [0, 1].map(childIndex => ({ childIndex, camp }));
  await renderSavedCamps({ children: [AVA, LEO], assignments });
  return screen.findByRole('button', { name: /^Rocket Lab,.*Leo/ });
}

it('shows the empty state with no save', async () => {
  await renderSavedCamps({});

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('shows the children assigned to a camp', async () => {
  const card = await renderCampAssignedToBoth();

  expect(card).toHaveTextContent(/Ava · Jul 6 – 10Leo · Jul 6 – 10/);
});

it("lists only one child's camps under that child's filter", async () => {
  const assignments = ['Rocket Lab', 'Code Cabin'].map((name, childIndex) => ({
    childIndex,
    camp: buildSavedCamp({ name }),
  }));
  await renderSavedCamps({ children: [AVA, LEO], assignments });

  await pressControl('Leo', 'radio');

  expect(await screen.findByRole('button', { name: /^Unsave/ })).toHaveAccessibleName(
    'Unsave Code Cabin',
  );
});

it('removes an unassigned save with the swipe button', async () => {
  await renderSavedCamps({ savedCamps: [buildSavedCamp()] });
  const button = await screen.findByLabelText('Remove Rocket Lab', { includeHiddenElements: true });

  await act(async () => button.props.onClick({}));

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('restores a removed save with Undo', async () => {
  await renderSavedCamps({ savedCamps: [buildSavedCamp()] });
  await screen.findByRole('button', { name: /^Rocket Lab,/ });

  await pressControl('Unsave Rocket Lab');
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Rocket Lab,/ })).toBeOnTheScreen();
});

describe('removing a save that has assignments', () => {
  it('asks first and names the children, also from the accessibility action', async () => {
    const card = await renderCampAssignedToBoth();

    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });

    expect(
      await screen.findByText(
        'Rocket Lab is in the plan for Ava and Leo. Removing it also removes 2 assignments.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the save on Cancel', async () => {
    const card = await renderCampAssignedToBoth();

    await pressControl('Unsave Rocket Lab');
    await pressControl('Cancel');

    expect(card).toBeOnTheScreen();
  });

  it('opens the week in the plan on Remove', async () => {
    await renderCampAssignedToBoth();

    await pressControl('Unsave Rocket Lab');
    await pressControl('Remove');
    await openTab('Plan');

    expect(
      await screen.findByRole('button', { name: 'Ava, week of Jul 6: Open' }),
    ).toBeOnTheScreen();
  });
});

it('marks a saved camp that the catalog has deleted', async () => {
  await renderSignedInApp({
    location: { zip: '89049', lat: 38.07, lng: -117.23 },
    savedCamps: [buildSavedCamp()],
  });

  await openTab('Saved');

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});
