import { RefreshControl } from 'react-native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { PlanScreen } from '../../../src/screens/plan/PlanScreen';
import { expectServerDocuments } from '../../support/accountActions';
import { getAdminFirestore } from '../../support/adminClient';
import { buildSession } from '../../support/campBuilders';
import { openTab, pressControl, renderSignedInApp } from '../../support/renderApp';
import { writeCamps } from '../../support/seedCamps';
import { buildPlanCamp, renderPlan } from './renderPlan';

const AVA_BLOCK_LABEL = 'Ava, week of Jul 6: Code Cabin, 9 am – 3 pm';

function renderFamilyPlan(avaCamp = buildPlanCamp('Code Cabin')) {
  return renderPlan({
    assignments: [
      { childIndex: 0, camp: avaCamp },
      { childIndex: 1, camp: buildPlanCamp('Clay Club', { price_text: '$100' }) },
    ],
  });
}

function renderAvaPlan(...camps) {
  return renderPlan({ assignments: camps.map(camp => ({ childIndex: 0, camp })) });
}

describe('the plan grid', () => {
  it('asks for a child when the family has none', async () => {
    await renderSignedInApp();

    await openTab('Plan');

    expect(await screen.findByText('Add a child to start planning.')).toBeOnTheScreen();
  });

  it('keeps a multi-week session as one amber block around a possible clash', async () => {
    await renderAvaPlan(
      buildPlanCamp('Swim Team', { end_date: '2026-07-24', hours_text: '7-9am' }),
      buildPlanCamp('Clay Club', { start_date: '2026-07-13', end_date: '2026-07-17' }),
    );

    expect(
      screen.getByLabelText(
        'Ava, weeks of Jul 6 to Jul 20: Swim Team, Jul 6 – 24, 7 am – 9 am, Possible clash (different hours)',
      ),
    ).toHaveStyle({ backgroundColor: '#FEF3C7' });
    expect(screen.getByText('1 possible clash')).toBeOnTheScreen();
  });

  it('offers to fill the week of a withdrawn session without calling it open', async () => {
    await renderPlan({
      assignments: [{ childIndex: 0, camp: buildPlanCamp('Code Cabin'), session: buildSession() }],
    });

    const blocks = screen.getAllByLabelText(/^Ava, week of Jul 6/);

    expect(blocks).toHaveLength(2);
    expect(blocks[0]).toHaveAccessibleName(/Code Cabin, Session no longer listed$/);
    expect(blocks[1]).toHaveAccessibleName(/Add camp$/);
  });

  it("lists an earlier summer's session with its year", async () => {
    await renderAvaPlan(
      buildPlanCamp('Farm Days', { start_date: '2025-07-07', end_date: '2025-07-11' }),
    );

    expect(
      screen.getByLabelText(/^Ava, outside your summer: Farm Days, Jul 7 – 11, 2025/),
    ).toBeOnTheScreen();
  });

  it('opens the camp with the assigned one of two sessions in the week', async () => {
    const sessions = [buildSession(), buildSession({ register_url: 'https://example.com/second' })];
    const camp = buildPlanCamp('Code Cabin', {}, { sessions });
    const { device } = await renderPlan({
      assignments: [{ childIndex: 0, camp, session: sessions[1] }],
    });

    await pressControl(AVA_BLOCK_LABEL);
    await pressControl('Register');

    expect(device.services.browser.openedUrls).toEqual(['https://example.com/second']);
  });

  it('limits the columns and the cost to the selected child', async () => {
    await renderFamilyPlan();

    await pressControl('Leo', 'radio');

    expect(screen.getByLabelText(/open weeks$/)).toHaveAccessibleName('Leo, 2 open weeks');
    expect(screen.getByText('Jul 6 – 26 · About $100')).toBeOnTheScreen();
  });

  it('moves a session to its changed dates on pull to refresh', async () => {
    const camp = buildPlanCamp('Code Cabin');
    await renderFamilyPlan(camp);
    const sessions = [{ ...camp.sessions[0], start_date: '2026-07-15', end_date: '2026-07-17' }];
    await writeCamps(getAdminFirestore(), [{ ...camp, sessions }]);

    const planScreen = within(screen.UNSAFE_getByType(PlanScreen));
    await act(async () => fireEvent(planScreen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(
      await screen.findByLabelText(
        'Ava, week of Jul 13: Code Cabin, Jul 15 – 17, Wed–Fri only, 9 am – 3 pm, Dates changed',
      ),
    ).toBeOnTheScreen();
  });
});

describe('removing an assignment', () => {
  it.each(['longPress', 'accessibilityAction'])(
    'opens the week and keeps the save after %s',
    async eventName => {
      const { account } = await renderAvaPlan(buildPlanCamp('Code Cabin'));

      fireEvent(screen.getByLabelText(AVA_BLOCK_LABEL), eventName, {
        nativeEvent: { actionName: 'remove' },
      });
      await pressControl('Remove assignment');

      expect(await screen.findByLabelText('Ava, week of Jul 6: Open')).toBeOnTheScreen();
      await expectServerDocuments('assignments', account.uid, []);
      await expectServerDocuments('saves', account.uid, [{ camp_name: 'Code Cabin' }]);
    },
  );
});

describe('sharing', () => {
  it.each([
    ['All kids', 'Summer 2026 for Ava and Leo'],
    ['Leo', 'Summer 2026 for Leo'],
  ])('shares the plan of the selection "%s"', async (chipLabel, expectedTitle) => {
    const { device } = await renderFamilyPlan();
    await pressControl(chipLabel, 'radio');

    await pressControl('Share plan');

    expect(device.services.share.sharedContents).toEqual([
      {
        title: expectedTitle,
        message: expect.stringContaining('• Jul 6 – 10: Clay Club · 9 am – 3 pm · $100'),
      },
    ]);
  });

  it('reports a share sheet that fails to open', async () => {
    const { device } = await renderPlan();
    jest
      .spyOn(device.services.share, 'shareText')
      .mockRejectedValue(new Error('No activity found'));

    await pressControl('Share plan');

    expect(await screen.findByText("We couldn't share your plan.")).toBeOnTheScreen();
  });
});
