import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { API_URL } from './environment';

const CHUNK_URL_PATTERN = `${API_URL}/offline/chunks/*`;

/** Operates the offline maps screens. */
export class OfflineDriver {
  constructor(private readonly app: AppDriver) {}

  getText(key: string, values?: object) {
    return this.app.getText(this.app.translate(`offline:${key}`, values));
  }

  tapButton(key: string, values?: object) {
    return this.app.tapButton(this.app.translate(`offline:${key}`, values));
  }

  get downloadButton() {
    const name = this.app.translate('offline:picker.download', { size: '' });
    return this.app.page
      .getByRole('button', { name: name.trim() })
      .filter({ visible: true });
  }

  async openList() {
    await this.app.openLink('okolo://offline-maps');
    await this.getText('actions.add').waitFor();
  }

  /** From the list, opens the picker and chooses the first result for `query`. */
  async chooseLocality(query: string) {
    await this.tapButton('actions.add');
    await this.tapButton('picker.search');
    await this.app.page
      .getByPlaceholder(this.app.translate('offline:picker.search'))
      .fill(query);
    await this.app.page
      .getByRole('dialog')
      .getByRole('button', { name: query })
      .first()
      .click();
  }

  async waitUntilInstalled() {
    await expect(this.getText('sections.areas')).toBeVisible();
    await expect(this.getText('sections.downloading')).toBeHidden();
  }

  /** Downloads the sample town, and returns to the screen that was open before. */
  async downloadSampleTown() {
    await this.openList();
    await this.chooseLocality('Mziani');
    await this.downloadButton.click();
    await this.waitUntilInstalled();
    await this.app.goBack();
  }

  waitForChunkRequests(expectedCount: number) {
    let requestCount = 0;
    return this.app.page.waitForRequest(
      request =>
        request.url().includes('/offline/chunks/') &&
        ++requestCount === expectedCount,
    );
  }

  /** Leaves the requests for chunks after the first `passedCount` unanswered, until the returned function is called. */
  async holdChunks(passedCount: number) {
    let requestCount = 0;
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    await this.app.page.route(CHUNK_URL_PATTERN, async route => {
      if (++requestCount > passedCount) {
        await released;
      }
      await route.fallback();
    });
    return release;
  }
}
