import { test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';
import { TripDriver } from '../support/tripDriver';

const NAMES = {
  en: { destination: 'Bus Station', stop: 'Old Fortress' },
  ru: { destination: 'Автовокзал', stop: 'Старая крепость' },
};

test('planner', async ({ app, language }) => {
  const trip = new TripDriver(app);
  await app.launchSignedIn();
  await trip.openPlanner();
  await app.captureScreen('route-planner-empty');

  await app.tapButton(app.translate('route:waypoint.destination'));
  await trip.pickLocation(NAMES[language].destination);
  await app.captureScreen('route-planner');

  await app.tapButton(app.translate('route:planner.steps'));
  await app.captureScreen('route-steps');
  await app.tapButton(app.translate('close'));

  await app.tapButton(app.translate('route:avoid.title'));
  await app.captureScreen('route-avoid');
  await app.tapButton(app.translate('close'));

  await app.tapButton(app.translate('route:waypoint.add'));
  await trip.pickLocation(NAMES[language].stop);
  await trip.getModeButton('foot').click();
  await app.captureScreen('route-planner-stops');

  await app.setAirplaneMode(true);
  await trip.getModeButton('bicycle').click();
  await app.captureScreen('route-planner-outside-downloads');
});

test('planner without location or a voice', async ({ app, language }) => {
  await app.launchSignedIn({
    device: { locationPermission: 'blocked', voiceLanguages: [] },
  });
  await new TripDriver(app).planRouteTo(NAMES[language].destination);
  await app.captureScreen('route-planner-location-off');
});

test('navigation', async ({ app, language }) => {
  const trip = new TripDriver(app);
  await app.launchSignedIn();
  await trip.planRouteTo(NAMES[language].destination);
  await trip.start('car');
  await trip.drive(250);
  await new MapDriver(app.page).waitUntilIdle();
  await app.captureScreen('route-navigation');

  await app.tapButton(app.translate('route:navigation.overview'));
  await app.captureScreen('route-navigation-overview');
  await app.tapButton(app.translate('route:navigation.recenter'));

  await trip.drive(500);
  await app.captureScreen('route-navigation-later');

  await trip.drive();
  await app.captureScreen('route-arrival');
});

test('history', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await app.openLink('okolo://trips');
  await app.captureScreen('route-history');
});
