import type { Camp } from '@sunweeks/domain/camp';
import { MAX_PIN_COUNT, type SearchResponse } from '@sunweeks/domain/search';
import type { PreviewPage } from '../../browser/PreviewPage';
import type { Scenario } from '../scenario';
import { MINIMAL_CAMP } from '../worstContent';
import { waitForResults } from './waitForResults';

const VENUE_LOCATION = { zip: '57701', lat: 44.1415, lng: -103.2052 };
const VENUE_CAMP_COUNT = 88;

function listVenueCamps(): Camp[] {
  return Array.from({ length: VENUE_CAMP_COUNT }, (_value, index) => ({
    ...MINIMAL_CAMP,
    ...VENUE_LOCATION,
    id: `venue-camp-${String(index).padStart(2, '0')}`,
    name: `Recreation Center Camp ${index + 1}`,
  }));
}

/** The screenshots' catalog has fewer camps than the map's limit of pins. */
async function overrideTotalCount({ page }: PreviewPage, totalCount: number): Promise<void> {
  await page.route(/searchCamps/, async route => {
    const response = await route.fetch();
    const { result } = (await response.json()) as { result: SearchResponse };
    await route.fulfill({ response, json: { result: { ...result, total_count: totalCount } } });
  });
}

export const mapScenarios: Scenario[] = [
  {
    name: 'search-map',
    deviceNames: ['standard', 'small'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await waitForResults(preview);
      await preview.pressControl('Map');
      await preview.getControl(/^Zoom in on/).waitFor();
      await captureScreen('clusters');
      await preview.fillField('Search camps', 'rocket');
      await preview.page.getByText(/^\d{1,2} camps$/).waitFor({ state: 'attached' });
      await captureScreen('keyword');
      await preview.fillField('Search camps', 'riverfront rocket');
      await preview.page.getByText(/^\d camps?$/).waitFor({ state: 'attached' });
      await preview.pressControl('STEM camp, 0.6 mi');
      await captureScreen('card');
      await overrideTotalCount(preview, MAX_PIN_COUNT + 340);
      await preview.pressControl('Clear search');
      await preview.waitForText(/^Showing the nearest/);
      await captureScreen('pin-limit');
    },
  },
  {
    name: 'search-venue',
    camps: listVenueCamps(),
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ location: VENUE_LOCATION });
      await waitForResults(preview);
      await preview.stallRequests(/searchCamps/);
      await preview.pressControl('Map');
      await captureScreen('pins-loading');
      await preview.waitForText("We couldn't load the pins.");
      await captureScreen('pins-failure');
      await preview.restoreRequests();
      await preview.pressControl('Try again');
      await preview.pressControl(new RegExp(`^${VENUE_CAMP_COUNT} camps at one location`));
      await captureScreen('carousel');
      await preview.stallRequests(/google\.firestore/);
      await preview.page
        .getByLabel('Camps at this location')
        .evaluate(element => element.scrollBy(element.scrollWidth / 2, 0));
      await preview.getControl('Loading camp', 'progressbar').waitFor();
      await captureScreen('card-loading');
      await preview.setOffline(true);
      await captureScreen('card-offline');
    },
  },
  {
    name: 'search-map-no-token',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({}, { map: 'unavailable' });
      await waitForResults(preview);
      await preview.pressControl('Map');
      await preview.waitForText("The map isn't available right now");
      await captureScreen('unavailable');
    },
  },
];
