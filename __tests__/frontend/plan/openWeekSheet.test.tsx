import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/serviceError';
import { deleteChild } from '../../../src/store/thunks/childThunks';
import { saveCamp } from '../../../src/store/thunks/planThunks';
import { expectServerDocuments } from '../../support/accountActions';
import { pressControl, setDeviceOnline } from '../../support/renderApp';
import { FARGO } from '../../support/syncScenario';
import { startSignedInDevice } from '../../support/testDevice';
import { buildPlanCamp, renderPlan } from './renderPlan';

const OPEN_WEEK_LABEL = 'Ava, week of Jul 6: Open';

async function openSheet(options = { savedCamps: [buildPlanCamp('Code Cabin')] }) {
  const scenario = await renderPlan(options);
  await pressControl(OPEN_WEEK_LABEL);
  return { ...scenario, rows: await screen.findAllByLabelText(/^Assign /) };
}

describe('the open week sheet', () => {
  it('assigns a saved camp with one press, pending until the device is online', async () => {
    const { account, device } = await openSheet();
    await setDeviceOnline(device, false);

    await pressControl(/^Assign Code Cabin/);

    expect(
      await screen.findByLabelText('Ava, week of Jul 6: Code Cabin, 9 am – 3 pm, Pending'),
    ).toBeOnTheScreen();
    await setDeviceOnline(device, true);
    await expectServerDocuments('assignments', account.uid, [{ camp_name: 'Code Cabin' }]);
  });

  it('distinguishes camps with the same name by their distance', async () => {
    const { rows } = await openSheet({
      location: { ...FARGO, lat: FARGO.lat + 1 },
      savedCamps: [0, 0.1].map(offset =>
        buildPlanCamp('Code Cabin', {}, { lat: FARGO.lat + offset }),
      ),
    });

    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'Assign Code Cabin, Jul 6 – 10, 9 am – 3 pm, 62 mi, $325',
      'Assign Code Cabin, Jul 6 – 10, 9 am – 3 pm, 69 mi, $325',
    ]);
  });

  it('ignores a press on another camp while it closes', async () => {
    const { rows } = await openSheet({
      savedCamps: [buildPlanCamp('Clay Club'), buildPlanCamp('Code Cabin')],
    });

    rows.forEach(row => fireEvent.press(row));

    expect(await screen.findByLabelText(/^Ava, week of Jul 6/)).toHaveAccessibleName(/Code Cabin/);
  });

  it('opens the week again on Undo', async () => {
    await openSheet();
    await pressControl(/^Assign Code Cabin/);

    await pressControl('Undo');

    expect(await screen.findByLabelText(OPEN_WEEK_LABEL)).toBeOnTheScreen();
  });

  it('warns of an approximate age and of a clash in a later week', async () => {
    const assignedCamp = buildPlanCamp('Clay Club', {
      start_date: '2026-07-13',
      end_date: '2026-07-17',
    });

    const { rows } = await openSheet({
      savedCamps: [buildPlanCamp('Sailing School', { end_date: '2026-07-17' }, { min_age: 11 })],
      assignments: [{ childIndex: 0, camp: assignedCamp }],
    });

    expect(rows[0]).toHaveAccessibleName(
      /Ages 11–12, approx., Clashes with Clay Club, Jul 13 – 17$/,
    );
  });

  it('shows 20 sessions at a time', async () => {
    const savedCamps = Array.from({ length: 21 }, () => buildPlanCamp('Code Cabin'));
    const { rows } = await openSheet({ savedCamps });

    fireEvent.press(screen.getByLabelText('Show more'));

    expect(rows).toHaveLength(20);
    expect(screen.getAllByLabelText(/^Assign /)).toHaveLength(21);
  });

  it("counts the saved camps that haven't loaded", async () => {
    const { account, device } = await renderPlan();
    jest
      .spyOn(device.services.catalog, 'fetchCamps')
      .mockRejectedValue(new ServiceError('network', 'fetchCamps failed'));
    const otherDevice = await startSignedInDevice(account);
    otherDevice.dispatch(saveCamp(buildPlanCamp('Code Cabin')));

    await pressControl(OPEN_WEEK_LABEL);

    expect(await screen.findByText("1 saved camp hasn't loaded yet.")).toBeOnTheScreen();
  });

  it('closes when another device deletes the child', async () => {
    const { account } = await openSheet();
    const otherDevice = await startSignedInDevice(account);

    otherDevice.dispatch(deleteChild(account.childIds[0]));

    await waitFor(() => expect(screen.queryAllByText('Search this week').length).toBe(0));
  });

  it('disables its search while the device is offline', async () => {
    const { device } = await openSheet();

    await setDeviceOnline(device, false);

    expect(screen.getByRole('button', { name: 'Search needs a connection' })).toBeDisabled();
  });

  it("searches with the child's age and the week", async () => {
    const { device } = await renderPlan();
    const searchCamps = jest.spyOn(device.services.catalog, 'searchCamps');
    await pressControl('Leo, week of Jul 13: Open');

    await pressControl('Search this week');

    await waitFor(() =>
      expect(searchCamps.mock.lastCall?.[0]).toMatchObject({
        child_ages: [8],
        week_start: '2026-07-13',
      }),
    );
  });
});
