import type { Browser, Locator, Page } from 'playwright-core';
import { LOOPBACK_HOST } from '../emulators/emulatorSettings';
import { TEST_PORTS } from '../emulators/testPorts';

const ACTION_TIMEOUT_MS = 30_000;

/** The first page load waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 300_000;

/** Console errors that do not come from the app's code. */
const IGNORED_ERROR_PATTERNS = [
  // Chromium and Firestore, while the network is deliberately unavailable.
  /^Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
  // react-native-web, when it renders react-native-modal or react-native-dialog.
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed in React 19/,
];

export const DEVICE_PROFILES = {
  standard: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 320, height: 568 }, textScale: 1 },
  large: { viewport: { width: 430, height: 932 }, textScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, textScale: 1.5 },
};

export type DeviceName = keyof typeof DEVICE_PROFILES;

/** The URL parameters of the preview. `email` and `password` sign in before the first render. */
export type PreviewParameters = Partial<
  Record<'current_date' | 'email' | 'password' | 'map' | 'missing_variable', string>
>;

type Role = Parameters<Page['getByRole']>[0];

/** The preview on the test ports, in a browser profile of its own. */
export class PreviewPage {
  /** Uncaught exceptions and the app's console errors. */
  readonly errorMessages: string[] = [];
  readonly page: Page;
  private readonly textScale: number;

  private constructor(page: Page, textScale: number) {
    this.page = page;
    this.textScale = textScale;
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
    page.on('pageerror', error => this.errorMessages.push(error.stack ?? error.message));
    page.on('console', message => {
      const isIgnored = IGNORED_ERROR_PATTERNS.some(pattern => pattern.test(message.text()));
      if (message.type() === 'error' && !isIgnored) {
        this.errorMessages.push(message.text());
      }
    });
  }

  static async createPage(
    browser: Browser,
    deviceName: DeviceName = 'standard',
  ): Promise<PreviewPage> {
    const { viewport, textScale } = DEVICE_PROFILES[deviceName];
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: 2,
      isMobile: true,
      reducedMotion: 'reduce',
    });
    return new PreviewPage(page, textScale);
  }

  async openApp(parameters: PreviewParameters): Promise<void> {
    const query = new URLSearchParams(parameters);
    await this.page.goto(`http://${LOOPBACK_HOST}:${TEST_PORTS.preview}/?${query}`);
    await this.page.addStyleTag({
      content: `html { text-size-adjust: ${this.textScale * 100}%; }`,
    });
  }

  /** A string `name` must match exactly. Of several matches, the last is in the topmost layer. */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByLabel(name, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async openTab(name: string): Promise<void> {
    await this.pressControl(name, 'tab');
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves requests whose URL matches `urlPattern` unanswered. */
  async stallRequests(urlPattern: RegExp): Promise<void> {
    await this.page.route(urlPattern, () => undefined);
  }

  async failRequests(urlPattern: RegExp): Promise<void> {
    await this.page.route(urlPattern, route => route.abort());
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
