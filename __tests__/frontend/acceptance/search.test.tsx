import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { renderSignedOutApp, selectOption, submitEmailForm } from '../../support/accountActions';
import { fillField, pressControl, renderSignedInApp } from '../../support/renderApp';
import { seedCamps } from '../../support/seedCamps';
import { buildNearbyCamp, expectCardNames } from '../search/searchFixtures';

const MINNEAPOLIS = { zip: '55401', lat: 44.9835, lng: -93.2683 };

beforeAll(() =>
  seedCamps([
    buildNearbyCamp(MINNEAPOLIS, 'Astronomy Nights', 24, { format: 'overnight' }),
    buildNearbyCamp(MINNEAPOLIS, 'Birch Hollow', 8, {
      format: 'overnight',
      activities: ['outdoor'],
    }),
    buildNearbyCamp(MINNEAPOLIS, 'Code Cabin', 3, {
      format: 'overnight',
      activities: ['outdoor', 'STEM'],
    }),
    buildNearbyCamp(MINNEAPOLIS, 'Distant Robotics', 26, { format: 'overnight' }),
    buildNearbyCamp(MINNEAPOLIS, 'Rocket Lab', 1),
  ]),
);

describe('acceptance check 1: new account', () => {
  it('opens Search with the camps sorted by distance', async () => {
    await renderSignedOutApp();

    await submitEmailForm(
      { email: `${randomUUID()}@example.com`, password: 'test-password' },
      'Create account',
    );
    await fillField('ZIP code', '55401');
    await fillField('First name', 'Ava');
    await selectOption('Birth year', '2016');
    await pressControl('Find camps');

    await expectCardNames(['Rocket Lab', 'Code Cabin', 'Birch Hollow', 'Astronomy Nights']);
    expect(screen.getByRole('radio', { name: 'Ava, 10' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2: search filters', () => {
  it('lists only the overnight STEM camps within 25 miles', async () => {
    await renderSignedInApp({ location: MINNEAPOLIS });

    await pressControl('Filters');
    await pressControl('STEM', 'checkbox');
    await pressControl('Overnight', 'radio');
    await pressControl('25 mi', 'radio');
    await pressControl('Show 2 camps');

    await expectCardNames(['Code Cabin', 'Astronomy Nights']);
  });
});
