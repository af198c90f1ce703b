import { test as baseTest, expect } from '@playwright/test';
import { AppDriver, type AppOptions } from './appDriver';
import { callApi } from './devServer';

export { expect, type AppOptions };

interface AppFixtures {
  app: AppDriver;
  /** A second phone, for a second user. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  hasBaseMap: [true, { option: true }],
  app: async ({ page, language, fontScale, hasBaseMap }, provide, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error =>
      pageErrors.push(error.stack ?? error.message),
    );
    page.on(
      'console',
      message =>
        /^(Type|Reference)?Error\b/.test(message.text()) &&
        console.error(message.text()),
    );
    await provide(
      new AppDriver(page, { language, fontScale, hasBaseMap }, testInfo),
    );
    await callApi('PUT', '/dev/clock', { offsetMs: 0 });
    expect(pageErrors).toEqual([]);
  },
  secondApp: async (
    { browser, language, fontScale, hasBaseMap },
    provide,
    testInfo,
  ) => {
    const page = await browser.newPage();
    await provide(
      new AppDriver(page, { language, fontScale, hasBaseMap }, testInfo),
    );
    await page.close();
  },
});
