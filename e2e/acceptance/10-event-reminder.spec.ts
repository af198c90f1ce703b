import { createTestUser } from '../support/devServer';
import { listReminderTimes } from '../support/events';
import { expect, test } from '../support/fixtures';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
// Reykjavik keeps UTC all year.
const location = { lat: 64.14, lng: -21.9 };

const formatWallClock = (timeMs: number) =>
  new Date(timeMs).toISOString().slice(0, 16);

test.use({ hasBaseMap: false });

test('Going on an event in 3 hours brings a reminder 2 hours before it', async ({
  app,
  page,
}) => {
  const startTimeMs =
    Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS + 3 * HOUR_MS;
  const host = await createTestUser();
  const event = await host.callApi('POST', '/events', {
    title: 'Harbour concert',
    category: 'concert',
    address: 'Old harbour',
    location,
    localStartsAt: formatWallClock(startTimeMs),
    localEndsAt: formatWallClock(startTimeMs + HOUR_MS),
  });
  await app.launchSignedIn({ device: { location } });
  await app.openTab('explore');
  await app.tapButton('Harbour concert');
  await app.tapButton('Going');
  await expect(app.getText('2 h before')).toBeVisible();
  await expect
    .poll(() => listReminderTimes(app))
    .toEqual([new Date(startTimeMs - 2 * HOUR_MS).toISOString()]);
  await app.goBack();

  await app.advanceClock(55 * MINUTE_MS);
  expect(await app.listDeviceEvents('notification')).toEqual([]);
  await app.advanceClock(6 * MINUTE_MS);
  await expect
    .poll(() => app.listDeviceEvents('notification'))
    .toEqual([expect.stringMatching(/^Harbour concert\n.+Old harbour$/)]);

  const url = await page.evaluate(
    () => window.simulatedDevice.getState().events.at(-1).url,
  );
  expect(url).toBe(`okolo://event/${event.id}`);
  await app.openLink(url);
  await expect(app.getButton("You're going")).toBeVisible();
});
