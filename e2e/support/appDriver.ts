import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';
import { createInstance } from 'i18next';
import type { DeviceEvent, DeviceSettings } from '../../dev/simulatedDevice';
import * as en from '../../src/i18n/en';
import * as ru from '../../src/i18n/ru';
import { callApi, createTestUser, type TestUserOptions } from './devServer';
import { API_URL } from './environment';

export interface AppOptions {
  language: 'en' | 'ru';
  fontScale: number;
  /** False serves empty tiles. Pins still work, and software rendering takes far less time. */
  hasBaseMap: boolean;
}

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'button-name',
  'color-contrast',
  'label',
];
const NETWORK_IDLE_MS = 600;

const translations = createInstance();
translations.init({
  resources: { en: { ...en }, ru: { ...ru } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Operates the preview as a user, and the simulated phone around it. */
export class AppDriver {
  private pendingRequestCount = 0;
  private lastRequestTimeMs = 0;

  constructor(
    readonly page: Page,
    readonly options: AppOptions,
    private readonly testInfo: TestInfo,
  ) {
    const countRequest = (change: number) => (request: { url(): string }) => {
      if (!request.url().includes('/socket.io/')) {
        this.pendingRequestCount += change;
        this.lastRequestTimeMs = Date.now();
      }
    };
    page
      .on('request', countRequest(1))
      .on('requestfinished', countRequest(-1))
      .on('requestfailed', countRequest(-1));
  }

  /** The text of `namespace:key` in this run's language. */
  translate(key: string, values?: object): string {
    return translations.t(key, { ...values, lng: this.options.language });
  }

  /** Starts the app signed out. */
  async launch(
    device: Partial<DeviceSettings> = {},
    storedValues: Record<string, unknown> = {},
  ) {
    const values = {
      simulatedDevice: device,
      'storage/device/settings': {
        state: { language: this.options.language },
        version: 0,
      },
      ...storedValues,
    };
    await this.page.addInitScript(
      ([entries, fontScale]) => {
        if (window === window.top && !localStorage.getItem('simulatedDevice')) {
          for (const [key, value] of Object.entries(entries)) {
            localStorage.setItem(
              key,
              typeof value === 'string' ? value : JSON.stringify(value),
            );
          }
        }
        addEventListener('DOMContentLoaded', () =>
          document.body.style.setProperty(
            'text-size-adjust',
            `${fontScale * 100}%`,
          ),
        );
      },
      [values, this.options.fontScale] as const,
    );
    if (!this.options.hasBaseMap) {
      await this.page.route(`${API_URL}/tiles/**`, route =>
        route.fulfill({
          status: 204,
          headers: { 'Access-Control-Allow-Origin': '*' },
        }),
      );
    }
    await this.page.goto('/phone.html');
  }

  /** Starts the app signed in, on the Map tab. Without `username` the user is new. */
  async launchSignedIn({
    device,
    ...userOptions
  }: TestUserOptions & { device?: Partial<DeviceSettings> } = {}) {
    const user = await createTestUser(userOptions);
    await this.launch(device, {
      'secure/app.okolo.sessionToken': user.token,
      'storage/device/account': {
        state: { account: user.account },
        version: 0,
      },
    });
    await this.page.getByRole('tablist').waitFor();
    return user;
  }

  /** A cold start that keeps the phone's storage. */
  async restart() {
    await this.page.reload();
  }

  /** The button whose label is, or starts with, `label`. */
  getButton(label: string) {
    const pattern = new RegExp(
      `^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[,.:] )`,
    );
    return this.page.getByRole('button', { name: pattern }).last();
  }

  tapButton(label: string) {
    return this.getButton(label).click();
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Visible text only: screens below the current one stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  openTab(tab: 'map' | 'feed' | 'explore' | 'messages' | 'profile') {
    return this.page
      .getByRole('tab', { name: this.translate(`tabs.${tab}`), exact: true })
      .click();
  }

  goBack() {
    return this.tapButton(this.translate('back'));
  }

  openLink(url: string) {
    return this.page.evaluate(
      incomingLink => window.simulatedDevice.setState({ incomingLink }),
      { url },
    );
  }

  updateDevice(settings: Partial<DeviceSettings>) {
    return this.page.evaluate(
      values => window.simulatedDevice.setState(values),
      settings,
    );
  }

  async listDeviceEvents(kind: DeviceEvent['kind']) {
    const events = await this.page.evaluate(
      () => window.simulatedDevice.getState().events,
    );
    return events.filter(event => event.kind === kind).map(event => event.text);
  }

  /** The browser blocks every request to the server, whatever the phone reports. */
  async setServerReachable(isReachable: boolean) {
    const context = this.page.context();
    await (isReachable
      ? context.unroute(`${API_URL}/**`)
      : context.route(`${API_URL}/**`, route => route.abort()));
  }

  async setAirplaneMode(isAirplaneMode: boolean) {
    await this.setServerReachable(!isAirplaneMode);
    await this.updateDevice({ isAirplaneMode });
  }

  /** Advances the phone's and the server's clock. The fixture resets the server's after the test. */
  async advanceClock(durationMs: number) {
    const clockOffsetMs =
      durationMs +
      (await this.page.evaluate(
        () => window.simulatedDevice.getState().clockOffsetMs,
      ));
    await callApi('PUT', '/dev/clock', { offsetMs: clockOffsetMs });
    await this.updateDevice({ clockOffsetMs });
  }

  /** Waits at most 5 s, because a loading state is captured with its request still pending. */
  private async waitForNetworkIdle() {
    const deadlineMs = Date.now() + 5000;
    do {
      await this.page.waitForTimeout(NETWORK_IDLE_MS / 2);
    } while (
      Date.now() < deadlineMs &&
      (this.pendingRequestCount > 0 ||
        Date.now() - this.lastRequestTimeMs < NETWORK_IDLE_MS)
    );
  }

  /** Saves build/screenshots/<variant>/<name>.png, and checks labels and contrast. */
  async captureScreen(name: string) {
    await this.waitForNetworkIdle();
    const variant = this.testInfo.project.name.replace('screenshots-', '');
    await this.page.screenshot({
      path: `build/screenshots/${variant}/${name}.png`,
      animations: 'disabled',
    });
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      // The code field's input is invisible; its cells show the digits.
      .exclude('input[autocomplete=sms-otp]')
      .withRules(ACCESSIBILITY_RULES)
      .analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html.slice(-160)}`),
        ),
        `accessibility of ${name}`,
      )
      .toEqual([]);
  }
}
