import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  dragResultMap,
  getResultRows,
  getSearchField,
  openSearch,
} from './support/searchDriver';

test.beforeEach(async ({ app }) => {
  await app.launchSignedIn();
});

test('a result opens on the map and is offered again after a restart', async ({
  app,
}) => {
  await openSearch(app, 'магнолия отел');
  await app.tapButton('Magnolia Hotel (სასტუმრო მაგნოლია)');
  await expect(getSearchField(app)).toBeHidden();
  await expect(app.getText('სასტუმრო მაგნოლია')).toBeVisible();

  await app.restart();
  await openSearch(app);
  await expect(
    app.getButton('Remove Magnolia Hotel from recent searches'),
  ).toBeVisible();
});

test('a late response does not replace a newer one', async ({ app }) => {
  const { promise: isReleased, resolve: release } = createDeferred();
  await app.page.route('**/search?query=magnolia*', async route => {
    await isReleased;
    await route.continue();
  });
  const slowRequest = app.page.waitForRequest('**/search?query=magnolia*');
  await openSearch(app, 'magnolia');
  await slowRequest;
  await getSearchField(app).fill('old fortress');
  await expect(getResultRows(app).first()).toContainText('Old Fortress');

  release();
  await app.page.unrouteAll({ behavior: 'wait' });
  await expect(getResultRows(app).first()).toContainText('Old Fortress');
});

test('"Search this area" limits a category to the moved map', async ({
  app,
}) => {
  await openSearch(app);
  await app.tapButton('Pharmacy');
  await expect(getResultRows(app).first()).toContainText('Pharmacy');

  await dragResultMap(app);
  const request = app.page.waitForRequest(/\/search\?.*bbox=/);
  await app.tapButton('Search this area');
  await request;
  await expect(
    app.page.getByRole('checkbox', { name: 'In this area' }),
  ).toBeChecked();
});

test('Home is set with the location picker and found by typing', async ({
  app,
}) => {
  await openSearch(app);
  await app.tapButton('Home, Add');
  await getSearchField(app).fill('wave cafe');
  await getResultRows(app).first().click();
  await expect(app.getButton('Home, Wave Cafe')).toBeVisible();

  await getSearchField(app).fill('home');
  await expect(app.getButton('Home (Wave Cafe)')).toBeVisible();
});

test('a point chosen on the map is named by reverse geocoding', async ({
  app,
}) => {
  await openSearch(app);
  await app.tapButton('Work, Add');
  await app.tapButton('Choose on the map');
  await app.tapButton('Choose this point');
  await expect(app.getButton('Work')).toContainText('Rustaveli');
});

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>(callback => (resolve = callback));
  return { promise, resolve };
}
