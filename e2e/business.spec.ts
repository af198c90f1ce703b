import { expect, test } from './support/fixtures';

test.use({ hasBaseMap: false });

test('an owner creates a business, prices an item, accepts points and posts news', async ({
  app,
  page,
}) => {
  const owner = await app.launchSignedIn();
  await app.openLink('okolo://businesses');
  await app.tapButton('Create a business page');
  await app.getField('Name').fill('Fig Tree');
  await app.tapButton('Category');
  await app.getField('Search').fill('bakery');
  await app.tapButton('Bakery');
  await page.getByRole('switch', { name: 'Opening hours' }).click();
  await app.tapButton('Save');

  await page.getByRole('switch', { name: 'Accept points' }).click();
  await app.tapButton('Menu');
  await app.tapButton('Add an item');
  await app.getField('Name').fill('Wedding cake');
  await app.getField('Price').fill('1,200');
  await app.tapButton('Save');
  await expect(app.getText('Thousands or decimals?')).toBeVisible();
  await app.getField('Price').fill('1 200,50');
  await app.tapButton('Currency');
  await app.tapButton('Euro');
  await app.tapButton('Save');
  await expect(app.getText('€1,200.50')).toBeVisible();

  await app.goBack();
  await app.tapButton('Post news');
  await app.getField('What’s new?').fill('We open on Monday');
  await app.tapButton('Publish');
  await expect(app.getText('News · just now · accepts points')).toBeVisible();
  const [{ id }] = (await owner.callApi('GET', '/account/businesses')).items;
  expect(
    (await owner.callApi('GET', `/businesses/${id}`)).weeklyHours[6],
  ).toEqual({ opensAtMinute: 540, closesAtMinute: 1080 });
});
