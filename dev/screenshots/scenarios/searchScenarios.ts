import type { PreviewPage } from '../../browser/PreviewPage';
import type { Scenario } from '../scenario';
import { TEN_CHILDREN, WORST_CONTENT_LOCATION } from '../worstContent';
import { mapScenarios } from './mapScenarios';
import { waitForResults } from './waitForResults';

const SEARCH_URL_PATTERN = /searchCamps/;

/** The list mounts its cards in batches, so its end moves until `footerText` has rendered. */
async function scrollToFooter(preview: PreviewPage, footerText: RegExp): Promise<void> {
  const list = preview.page.getByLabel('Search results');
  await preview.page.waitForFunction(
    element => {
      const previousOffset = element?.scrollTop;
      element?.scrollBy(0, element.clientHeight);
      return element?.scrollTop === previousOffset;
    },
    await list.elementHandle(),
    { polling: 400 },
  );
  await list.getByText(footerText).scrollIntoViewIfNeeded();
}

export const searchScenarios: Scenario[] = [
  {
    name: 'search',
    deviceNames: ['standard', 'small', 'large', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await waitForResults(preview);
      await preview.pressControl('Ava, 11', 'radio');
      await preview.waitForText(/camps for Ava/);
      await captureScreen('results');
      await preview.pressControl('Filters');
      await preview.pressControl('STEM', 'checkbox');
      await preview.pressControl('Outdoor', 'checkbox');
      await preview.waitForText(/Show \d+ camps/);
      await captureScreen('filters');
      await preview.pressControl('Week of Jul 12', 'radio');
      await preview.waitForText(/Show \d+ camps/);
      await captureScreen('filters-week');
      await preview.pressControl(/Show \d+ camps/);
      await preview.page.getByLabel('Updating results').waitFor({ state: 'hidden' });
      await captureScreen('filtered');
      await preview.fillField('Search camps', 'ballet');
      await preview.waitForText(/No camps match/);
      await captureScreen('no-match');
    },
  },
  {
    name: 'search-input',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ children: [] });
      await waitForResults(preview);
      await preview.fillField('Search camps', 'socer');
      await preview.waitForText('Showing close matches');
      await captureScreen('close-matches');
      await preview.pressControl('Week');
      await captureScreen('week');
      await preview.pressControl('Close');
      await preview.pressControl('Within 25 mi of 55401');
      await preview.pressControl('Another ZIP');
      await preview.fillField('ZIP code for this search', '00000');
      await preview.waitForText("We couldn't find that ZIP.");
      await captureScreen('unknown-zip');
      await preview.fillField('ZIP code for this search', '55082');
      await preview.waitForText(/Show \d+ camps/);
      await captureScreen('other-zip');
    },
  },
  {
    name: 'search-network',
    async run({ preview, openAccount, captureScreen }) {
      await preview.stallRequests(SEARCH_URL_PATTERN);
      await openAccount();
      await preview.getControl('Loading camps', 'progressbar').waitFor();
      await captureScreen('loading');
      await preview.waitForText('The search took too long');
      await captureScreen('timeout');
      await preview.restoreRequests();
      await preview.setOffline(true);
      await preview.waitForText('Search needs a connection');
      await captureScreen('offline-empty');
      await preview.setOffline(false);
      await waitForResults(preview);
      await preview.setOffline(true);
      await preview.page
        .getByRole('button', { name: /^Save / })
        .first()
        .click();
      await captureScreen('offline-pending');
      await preview.failRequests(SEARCH_URL_PATTERN);
      await preview.setOffline(false);
      await scrollToFooter(preview, /couldn't load more/);
      await captureScreen('page-failure');
      await preview.pressControl('Leo, 7', 'radio');
      await preview.waitForText("We couldn't load camps");
      await captureScreen('failure');
      await preview.stallRequests(SEARCH_URL_PATTERN);
      await preview.fillField('Search camps', 'robot');
      await preview.page.getByLabel('Updating results').waitFor();
      await captureScreen('updating');
    },
  },
  {
    name: 'search-worst',
    deviceNames: ['small', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ location: WORST_CONTENT_LOCATION, children: TEN_CHILDREN });
      await waitForResults(preview);
      await preview.pressControl('Filters');
      await preview.pressControl(/^Maximiliana/, 'checkbox');
      await preview.pressControl('José, 8', 'checkbox');
      await preview.waitForText(/Show \d+ camps/);
      await captureScreen('filters');
      await preview.pressControl(/Show \d+ camps/);
      await preview.waitForText('approx. for José');
      await captureScreen('results');
      await scrollToFooter(preview, /Suggest a camp/);
      await captureScreen('end');
      await preview.pressControl('Map');
      await preview.pressControl(/camps at one location/);
      await captureScreen('map');
    },
  },
  ...mapScenarios,
];
