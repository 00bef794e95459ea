import type { Camp } from '@sunweeks/domain/camp';
import type { PreviewPage } from '../../browser/PreviewPage';
import type { AccountSeed } from '../../seed/seedAccount';
import type { Scenario } from '../scenario';
import { MAXIMAL_CAMP, MINIMAL_CAMP, TEN_CHILDREN, WORST_CONTENT_LOCATION } from '../worstContent';
import { campLoadingScenarios } from './campLoadingScenarios';

const INACTIVE_CAMP: Camp = {
  ...MAXIMAL_CAMP,
  id: 'inactive-camp',
  name: 'Lakeside Strings',
  activities: ['music'],
  description: '',
  active: false,
};
const DELETED_CAMP = { id: 'deleted-camp', name: 'Prairie Chess Club' };

const WORST_ACCOUNT: Partial<AccountSeed> = {
  location: WORST_CONTENT_LOCATION,
  savedCamps: [MINIMAL_CAMP, MAXIMAL_CAMP],
  children: TEN_CHILDREN.map((child, index) => ({
    ...child,
    assignments: MAXIMAL_CAMP.sessions
      .slice(index + 1, 4)
      .map(session => ({ camp: MAXIMAL_CAMP, session })),
  })),
};

async function swipeLeft(preview: PreviewPage, controlName: RegExp): Promise<void> {
  await preview.getControl(controlName).hover();
  const box = await preview.getControl(controlName).boundingBox();
  await preview.page.mouse.down();
  await preview.page.mouse.move(40, box === null ? 0 : box.y + box.height / 2, { steps: 10 });
  await preview.page.mouse.up();
}

export const campScenarios: Scenario[] = [
  ...campLoadingScenarios,
  {
    name: 'saved',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Saved');
      await preview.getControl(/^Assign to child… Garage/).waitFor();
      await captureScreen('list');
      await swipeLeft(preview, /^North Loop Art Studio/);
      await captureScreen('swipe');
      await preview.page.getByLabel('Remove North Loop Art Studio').click();
      await captureScreen('confirmation');
      await preview.pressControl('Cancel');
      await preview.setOffline(true);
      await preview.pressControl('Unsave Garage Band Week');
      await captureScreen('undo');
      await preview.pressControl('Undo');
      await captureScreen('offline-pending');
      await preview.pressControl('Leo', 'radio');
      await captureScreen('child');
    },
  },
  {
    name: 'saved-empty',
    deviceNames: ['standard', 'small'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ savedCamps: [DELETED_CAMP], children: TEN_CHILDREN.slice(1, 3) });
      await preview.openTab('Saved');
      await preview.pressControl('Leo', 'radio');
      await captureScreen('child');
      await preview.pressControl('Show all saved camps');
      await preview.pressControl(`Unsave ${DELETED_CAMP.name}`);
      await captureScreen('all');
    },
  },
  {
    name: 'camp',
    deviceNames: ['standard', 'small', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Saved');
      await preview.pressControl(/^Riverfront Rocket Lab.*Ava · Jun/);
      await captureScreen('detail');
      await preview.getControl('Report a problem').scrollIntoViewIfNeeded();
      await captureScreen('detail-scrolled');
      await preview.pressControl('Assign to child…');
      await captureScreen('assign-assigned');
      await preview.pressControl(/^Jun 14/, 'radio');
      await captureScreen('assign');
      await preview.pressControl(/^Leo/, 'radio');
      await captureScreen('assign-clash');
      await preview.setOffline(true);
      await preview.pressControl('Assign anyway');
      await preview.getControl('Riverfront Rocket Lab', 'heading').scrollIntoViewIfNeeded();
      await captureScreen('detail-offline-pending');
    },
  },
  {
    name: 'camp-worst',
    deviceNames: ['standard', 'small', 'large', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount(WORST_ACCOUNT, { map: 'unavailable' });
      await preview.openTab('Saved');
      await preview.getControl(/^Advanced Engineering.*3 sessions/).waitFor();
      await captureScreen('saved');
      await preview.pressControl(/^Harbor Hoops/);
      await captureScreen('minimal');
      await preview.pressControl('Back');
      await preview.pressControl(/^Advanced Engineering/);
      await captureScreen('maximal');
      await preview.pressControl(/^Jun 7 – 11, Mon–Fri · 8 am/, 'radio');
      await captureScreen('sessions');
      await preview.pressControl('Assign to child…');
      await captureScreen('assign');
      await preview.pressControl(/^Bo/, 'radio');
      await captureScreen('assign-age-warning');
    },
  },
  {
    name: 'camp-withdrawn',
    camps: [INACTIVE_CAMP],
    async run({ preview, openAccount, captureScreen }) {
      const assignments = MAXIMAL_CAMP.sessions
        .slice(0, 1)
        .flatMap(session => [INACTIVE_CAMP, DELETED_CAMP].map(camp => ({ camp, session })));
      await openAccount({
        location: WORST_CONTENT_LOCATION,
        savedCamps: [],
        children: [{ first_name: 'Ava', birth_year: 2016, assignments }],
      });
      await preview.openTab('Saved');
      await preview.waitForText('No longer listed');
      await captureScreen('saved');
      await preview.pressControl(/^Lakeside Strings/);
      await captureScreen('inactive');
      await preview.pressControl('Back');
      await preview.openTab('Plan');
      await preview.pressControl(new RegExp(`^Ava, .*${DELETED_CAMP.name}`));
      await preview.getControl('Find another camp').waitFor();
      await captureScreen('deleted');
    },
  },
  {
    name: 'camp-midsummer',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ children: [] }, { current_date: '2027-07-21' });
      await preview.openTab('Saved');
      await preview.pressControl(/^Garage Band Week/);
      await captureScreen('ended-sessions');
      await preview.pressControl('Assign to child…');
      await captureScreen('assign-no-child');
    },
  },
];
