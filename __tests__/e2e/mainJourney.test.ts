import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { launchChromium } from '../../dev/browser/launchChromium';
import { PreviewPage } from '../../dev/browser/PreviewPage';
import { buildCamp, buildSession } from '../support/campBuilders';
import { seedCamps } from '../support/seedCamps';

// The first page load waits for Metro to build the preview's bundle.
jest.setTimeout(420_000);

const LITTLE_ROCK = { town: 'Little Rock', state: 'AR', zip: '72201', lat: 34.7483, lng: -92.2819 };
const CREDENTIALS = { email: `${randomUUID()}@example.com`, password: 'test-password' };

let previewServer;
let browser;

beforeAll(async () => {
  previewServer = fork('dev/commands/startPreview.ts', ['--test-ports'], {
    execArgv: ['--import', 'tsx'],
  });
  await once(previewServer, 'message');
  browser = await launchChromium();
  await seedCamps([
    buildCamp({
      ...LITTLE_ROCK,
      name: 'Rocket Lab',
      sessions: [buildSession({ register_url: 'https://example.com/rockets' })],
    }),
    buildCamp({
      ...LITTLE_ROCK,
      name: 'Soccer Week',
      description: '',
      sessions: [buildSession({ start_date: '2026-06-08', end_date: '2026-06-12' })],
    }),
  ]);
});

afterAll(async () => {
  await browser?.close();
  previewServer.kill();
});

async function openEmailForm() {
  const preview = await PreviewPage.createPage(browser);
  await preview.openApp({ current_date: '2026-03-01' });
  await preview.pressControl('Continue with email');
  await preview.fillField('Email', CREDENTIALS.email);
  await preview.fillField('Password', CREDENTIALS.password);
  return preview;
}

async function createAccountWithAva() {
  const preview = await openEmailForm();
  await preview.pressControl('Create account', 'radio');
  await preview.pressControl('Create account');
  await preview.fillField('ZIP code', LITTLE_ROCK.zip);
  await preview.waitForText('Little Rock, AR');
  await preview.fillField('First name', 'Ava');
  await preview.page.getByLabel('Birth year').selectOption('2016');
  await preview.pressControl('Find camps');
  return preview;
}

/** Presses Register and returns the URL that it opens, without loading it. */
async function readRegistrationUrl(preview) {
  await preview.page.evaluate('window.open = url => { window.openedUrl = url; }; undefined');
  await preview.pressControl('Register');
  return preview.page.evaluate('window.openedUrl');
}

it('takes a new parent from sign-up to a plan that a second device shares', async () => {
  const firstDevice = await createAccountWithAva();
  await firstDevice.pressControl('Save Soccer Week');
  await firstDevice.fillField('Search camps', 'roket');
  await firstDevice.waitForText('Showing close matches');
  await firstDevice.pressControl(/^Rocket Lab,/);
  const registrationUrl = await readRegistrationUrl(firstDevice);
  await firstDevice.pressControl('Assign to child…');
  await firstDevice.pressControl('Assign to Ava');
  await firstDevice.pressControl('Back');

  await firstDevice.setOffline(true);
  await firstDevice.openTab('Plan');
  await firstDevice.pressControl('Ava, week of Jun 8: Open');
  await firstDevice.pressControl(/^Assign.*Soccer Week/);
  await firstDevice.getControl(/^Ava, week of Jun 8: Soccer Week.*Pending$/).waitFor();
  await firstDevice.setOffline(false);

  const secondDevice = await openEmailForm();
  await secondDevice.pressControl('Sign in');
  await secondDevice.openTab('Plan');
  await secondDevice.waitForText('$650');
  const plannedCells = await secondDevice.page
    .getByRole('button', { name: /^Ava, week of .*pm$/ })
    .all();

  expect(registrationUrl).toBe('https://example.com/rockets');
  expect(await Promise.all(plannedCells.map(cell => cell.getAttribute('aria-label')))).toEqual([
    'Ava, week of Jun 8: Soccer Week, 9 am – 3 pm',
    'Ava, week of Jul 6: Rocket Lab, 9 am – 3 pm',
  ]);
  expect([...firstDevice.errorMessages, ...secondDevice.errorMessages]).toEqual([]);
});
