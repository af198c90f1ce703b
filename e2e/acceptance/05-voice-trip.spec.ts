import { expect, test } from '../support/fixtures';
import { TripDriver } from '../support/tripDriver';

test('speaks a car route and saves the trip with 10 points on arrival', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  const trip = new TripDriver(app);
  await trip.planRouteTo('Bus Station');
  await trip.start('car');
  expect(await trip.countBackgroundWatchers()).toBe(1);

  await trip.drive();

  await expect(app.getText('You have arrived')).toBeVisible();
  await expect(app.getText('+10 points')).toBeVisible();
  const phrases = await app.listDeviceEvents('speech');
  expect(phrases[0]).toMatch(/^Head \S+ on Rustaveli Avenue/);
  expect(phrases).toContainEqual(expect.stringMatching(/^In \d+ metres, /));
  expect(phrases.at(-1)).toBe('You have arrived');
  expect(await trip.countBackgroundWatchers()).toBe(0);
  expect((await user.callApi('GET', '/trips')).items).toMatchObject([
    {
      mode: 'car',
      outcome: 'arrived',
      destinationName: 'Bus Station',
      awardedPoints: 10,
    },
  ]);
  expect((await user.callApi('GET', '/account')).points).toBe(15);
});
