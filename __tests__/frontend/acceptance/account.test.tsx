import { screen } from '@testing-library/react-native';
import {
  expectServerDocuments,
  findHeading,
  renderAndPressSetting,
  selectOption,
  waitForHeadingRemoval,
} from '../../support/accountActions';
import { getAdminFirestore } from '../../support/adminClient';
import { fillField, openTab, pressControl, renderSignedInApp } from '../../support/renderApp';
import { writeCamps } from '../../support/seedCamps';
import { buildFargoCamp } from '../../support/syncScenario';

describe('acceptance check 9: delete child', () => {
  it('removes the plan column and the assignments, and keeps the saves', async () => {
    const camps = ['Rocket Lab', 'Clay Studio'].map(name => buildFargoCamp({ name }));
    await writeCamps(getAdminFirestore(), camps);
    const { account } = await renderSignedInApp({
      children: [
        { first_name: 'Ava', birth_year: 2016 },
        { first_name: 'Leo', birth_year: 2019 },
      ],
      assignments: camps.map(camp => ({ childIndex: 0, camp })),
    });
    await openTab('Plan');
    await findHeading(/^Ava/);

    await openTab('Family');
    await pressControl('Delete Ava');
    await screen.findByText(/This also removes 2 assignments/);
    await pressControl('Delete');
    await waitForHeadingRemoval('Delete Ava?');

    await openTab('Plan');
    expect(await findHeading(/^Leo/)).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /^Ava/ })).not.toBeOnTheScreen();
    await expectServerDocuments('children', account.uid, [{ first_name: 'Leo' }]);
    await expectServerDocuments('assignments', account.uid, []);
    await expectServerDocuments('saves', account.uid, [
      { camp_name: 'Rocket Lab' },
      { camp_name: 'Clay Studio' },
    ]);
  });
});

describe('acceptance check 11: birth year validation', () => {
  it('rejects the birth year 2000', async () => {
    await renderSignedInApp();
    await openTab('Family');
    await pressControl('Add child');

    await fillField('First name', 'Ava');
    await selectOption('Birth year', '2000');
    await pressControl('Save');

    expect(await screen.findByText('Children must be under 18')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: suggest a camp', () => {
  it('blocks an empty name, then stores the suggestion once it has one', async () => {
    const { account } = await renderAndPressSetting('Suggest a camp');
    await fillField('Town (optional)', 'Duluth');
    await pressControl('Send');
    expect(await screen.findByText("Enter the camp's name")).toBeOnTheScreen();

    await fillField('Camp name', 'Lakeside Sailing');
    await pressControl('Send');

    expect(await screen.findByText('Thanks — we read everything.')).toBeOnTheScreen();
    await expectServerDocuments('feedback', account.uid, [
      { kind: 'camp_suggestion', camp_name: 'Lakeside Sailing', camp_town: 'Duluth', message: '' },
    ]);
  });
});
