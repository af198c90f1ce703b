import { expect, test } from './support/fixtures';
import { OfflineDriver } from './support/offlineDriver';
import { TripDriver } from './support/tripDriver';

test('reroutes offline, and sends the trip once when the connection returns', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  const trip = new TripDriver(app);
  await new OfflineDriver(app).downloadSampleTown();
  await app.setAirplaneMode(true);
  await trip.planRouteTo('Bus Station');
  await trip.start('car');
  await expect(app.getText(/^Offline$/)).toBeVisible();

  await trip.drive(150);
  await trip.takeWrongTurn();
  await trip.drive(Infinity, 10);

  await expect(app.getText('Saved on this phone')).toBeVisible();
  expect(await app.listDeviceEvents('speech')).toContainEqual(
    expect.stringMatching(/^Route updated\. /),
  );

  await app.restart();
  await app.setAirplaneMode(false);
  await expect
    .poll(async () => (await user.callApi('GET', '/trips')).items)
    .toMatchObject([{ outcome: 'arrived', awardedPoints: 10 }]);
  expect((await user.callApi('GET', '/account')).points).toBe(15);
});

test('resumes a trip after a restart, and awards nothing for Stop', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  const trip = new TripDriver(app);
  await trip.planRouteTo('Bus Station');
  await trip.start('car');
  await trip.drive(600);

  await app.restart();
  await app.tapButton('Resume');
  await trip.drive(600);
  await app.tapButton('Stop');
  await app.tapButton('End trip');

  await expect(app.getText('Trip ended')).toBeVisible();
  expect(await trip.countBackgroundWatchers()).toBe(0);
  await expect
    .poll(async () => (await user.callApi('GET', '/trips')).items)
    .toMatchObject([
      {
        outcome: 'stopped',
        distanceM: expect.closeTo(1200, -2),
        awardedPoints: 0,
      },
    ]);
});

test('swaps the ends, and reorders a stop by dragging', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  const trip = new TripDriver(app);
  await trip.planRouteTo('Bus Station');
  await app.tapButton('Swap start and destination');
  await app.tapButton('Add stop');
  await trip.pickLocation('Old Fortress');

  const handle = app.getButton('Reorder Old Fortress');
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await expect(handle).toHaveCSS('opacity', '0.6');
  await page.mouse.move(x + 22, y + 70, { steps: 10 });
  await page.mouse.up();

  await expect(app.getButton('To: Old Fortress')).toBeVisible();
  await expect(app.getButton('Stop 1: My location')).toBeVisible();
  await expect(app.getButton('From: Bus Station')).toBeVisible();
});
